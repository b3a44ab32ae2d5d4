import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarHeaderActions } from '@/components/calendar/calendar-header-actions';
import { DayTimeline } from '@/components/calendar/day-timeline';
import { WeekStrip } from '@/components/calendar/week-strip';
import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const [date, setDate] = useState(useToday());
  return (
    <Screen
      kind="tab"
      title={formatDate(date, 'monthYear')}
      actions={<CalendarHeaderActions />}
      toolbar={<WeekStrip selectedDate={date} onSelect={setDate} />}
    >
      <DayTimeline date={date} />
      <FloatingButton
        accessibilityLabel={t('appointments.newTitle')}
        onPress={() => navigation.navigate('AppointmentEditor', { date })}
      />
    </Screen>
  );
}
