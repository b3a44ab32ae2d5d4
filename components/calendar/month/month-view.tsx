import { keyBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarScrollView } from '@/components/calendar/calendar-scroll-view';
import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCalendarDays, usePersonalEvents } from '@/hooks/calendar/use-calendar-days';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import type { CalendarRange } from '@/lib/calendar/calendar-days';
import { buildMonthGrid, listMonthDates, listWeekDates } from '@/lib/calendar/periods';
import { addMonths, getMonthStart, type PlainDate } from '@/lib/time/plain-date';

import { DayAgenda } from './day-agenda';
import { MonthCell } from './month-cell';

interface MonthViewProps {
  date: PlainDate;
  scheduleId?: string;
  onSelect: (date: PlainDate) => void;
  /** Called by a tap on the date that is already selected. */
  onOpenDay: (date: PlainDate) => void;
}

function getMonthRange(date: PlainDate, scheduleId?: string): CalendarRange {
  return { startDate: getMonthStart(date), dayCount: listMonthDates(date).length, scheduleId };
}

/** Keeps the adjacent months in the query cache, so that a swipe needs one render and no query. */
function AdjacentMonthLoader({
  date,
  scheduleId,
}: Pick<MonthViewProps, 'date' | 'scheduleId'>): null {
  useCalendarDays(getMonthRange(addMonths(date, -1), scheduleId));
  useCalendarDays(getMonthRange(addMonths(date, 1), scheduleId));
  return null;
}

export function MonthView({ date, scheduleId, onSelect, onOpenDay }: MonthViewProps): ReactElement {
  const { firstWeekday, formatDate } = useFormatter();
  const today = useToday();
  const range = getMonthRange(date, scheduleId);
  const { data: days = [], error, refetch } = useCalendarDays(range);
  const events = usePersonalEvents(range);
  const daysByDate = keyBy(days, (day) => day.date);
  const selectedDay = daysByDate[date];

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <CalendarScrollView>
      <Card style={styles.grid}>
        <Row style={styles.weekdays}>
          {listWeekDates(date, firstWeekday).map((weekDate) => (
            <Column key={weekDate} fill>
              <Text variant="caption" color="secondaryText" align="center" numberOfLines={1}>
                {formatDate(weekDate, 'weekday')}
              </Text>
            </Column>
          ))}
        </Row>
        {buildMonthGrid(date, firstWeekday).map((week, weekIndex) => (
          <Row key={weekIndex}>
            {week.map((cellDate, index) => (
              <Column key={index} fill>
                {cellDate ? (
                  <MonthCell
                    date={cellDate}
                    day={daysByDate[cellDate]}
                    events={events}
                    isSelected={cellDate === date}
                    isToday={cellDate === today}
                    onPress={cellDate === date ? onOpenDay : onSelect}
                  />
                ) : null}
              </Column>
            ))}
          </Row>
        ))}
      </Card>
      {selectedDay ? (
        <DayAgenda day={selectedDay} events={events} />
      ) : (
        <Skeleton width="100%" height={96} radius={RADIUS.card} />
      )}
      {selectedDay && <AdjacentMonthLoader date={date} scheduleId={scheduleId} />}
    </CalendarScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0, padding: SPACING.xs },
  weekdays: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
