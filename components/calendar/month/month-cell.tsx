import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayNumber } from '@/components/calendar/day-number';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import { getAppointmentColor } from '@/lib/appointments/summary-text';
import type { CalendarDay } from '@/lib/calendar/calendar-days';
import type { PersonalEvent } from '@/lib/personal-calendars/personal-events';
import { hasOverlap } from '@/lib/time/intervals';
import type { PlainDate } from '@/lib/time/plain-date';

const MAX_MARK_COUNT = 5;

interface MonthCellProps {
  date: PlainDate;
  /** Undefined while the month loads. */
  day: CalendarDay | undefined;
  events: PersonalEvent[];
  isSelected: boolean;
  isToday: boolean;
  onPress: (date: PlainDate) => void;
}

export function MonthCell({
  date,
  day,
  events,
  isSelected,
  isToday,
  onPress,
}: MonthCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors, getTint } = useTheme();
  const { formatDate } = useFormatter();
  const appointments = day?.appointments.filter(({ status }) => status !== 'cancelled') ?? [];
  const appointmentMarks = appointments.map((appointment) => {
    const color = getAppointmentColor(appointment);
    return appointment.status === 'pending_online'
      ? { borderWidth: 1, borderColor: color }
      : { backgroundColor: color };
  });
  const eventMarks = events
    .filter((event) => day && hasOverlap(event, day))
    .map(() => ({ backgroundColor: getTint(colors.secondaryText, 0.5) }));
  const countText = t('calendar.appointmentCount', { count: appointments.length });

  return (
    <Touchable
      accessibilityLabel={`${formatDate(date, 'full')}, ${countText}`}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <DayNumber
        date={date}
        isSelected={isSelected}
        isToday={isToday}
        isMuted={day?.workingIntervals.length === 0}
      />
      <View style={styles.marks}>
        {[...appointmentMarks, ...eventMarks].slice(0, MAX_MARK_COUNT).map((markStyle, index) => (
          <View key={index} style={[styles.mark, markStyle]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { height: SIZES.touchTarget, alignItems: 'center', gap: 3 },
  marks: { flexDirection: 'row', gap: 2 },
  mark: { width: 5, height: 5, borderRadius: RADIUS.full },
});
