import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarHeaderActions } from '@/components/calendar/calendar-header-actions';
import { CalendarToolbar } from '@/components/calendar/calendar-toolbar';
import { PeriodControls } from '@/components/calendar/period-controls';
import { PeriodView } from '@/components/calendar/period-view';
import { ScheduleSelector } from '@/components/calendar/schedule-selector';
import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { usePeriodTitle } from '@/hooks/calendar/use-period-title';
import { useScheduleFilter } from '@/hooks/calendar/use-schedule-filter';
import { useToday } from '@/hooks/use-now';
import type { CalendarView } from '@/lib/calendar/periods';
import type { PlainDate } from '@/lib/time/plain-date';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const scheduleId = useScheduleFilter().selectedSchedule?.id;
  const [view, setView] = useState<CalendarView>('day');
  // Null follows today, so an app left open overnight shows the new day.
  const [chosenDate, setChosenDate] = useState<PlainDate | null>(null);
  // A new key mounts the view again, which scrolls a timeline to the current time.
  const [viewKey, setViewKey] = useState(0);
  const date = chosenDate ?? today;
  const title = usePeriodTitle(view, date);

  function showDate(newDate: PlainDate, newView: CalendarView): void {
    setChosenDate(newDate === today ? null : newDate);
    setView(newView);
  }

  function showToday(): void {
    setChosenDate(null);
    setViewKey(viewKey + 1);
  }

  return (
    <Screen
      kind="tab"
      title={title}
      subtitle={<ScheduleSelector />}
      actions={<CalendarHeaderActions />}
      toolbar={<CalendarToolbar view={view} onViewChange={setView} />}
    >
      <PeriodView
        key={viewKey}
        view={view}
        date={date}
        scheduleId={scheduleId}
        onNavigate={showDate}
      />
      <PeriodControls
        view={view}
        date={date}
        onChange={(newDate) => showDate(newDate, view)}
        onToday={showToday}
      />
      <FloatingButton
        accessibilityLabel={t('appointments.newTitle')}
        onPress={() => navigation.navigate('AppointmentEditor', { date, scheduleId })}
      />
    </Screen>
  );
}
