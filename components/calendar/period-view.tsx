import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { LABEL_GUTTER_WIDTH } from '@/constants/timeline';
import { useAppointmentCounts } from '@/hooks/calendar/use-calendar-days';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { addPeriods, type CalendarView } from '@/lib/calendar/periods';
import { getWeekStart, getYear, type PlainDate } from '@/lib/time/plain-date';

import { MonthView } from './month/month-view';
import { SwipeArea } from './swipe-area';
import { TimelineView } from './timeline/timeline-view';
import { WeekStrip } from './week-strip';
import { YearView } from './year/year-view';

interface PeriodViewProps {
  view: CalendarView;
  date: PlainDate;
  scheduleId?: string;
  onNavigate: (date: PlainDate, view: CalendarView) => void;
}

function DayViewHeader({ date, scheduleId, onNavigate }: PeriodViewProps): ReactElement {
  const startDate = getWeekStart(date, useFormatter().firstWeekday);
  const { data: counts } = useAppointmentCounts({ startDate, dayCount: 7, scheduleId });
  return (
    <SwipeArea onSwipe={(weekCount) => onNavigate(addPeriods(date, 'week', weekCount), 'day')}>
      <View style={styles.dayHeader}>
        <WeekStrip
          weekDate={date}
          selectedDate={date}
          appointmentCounts={counts}
          onSelect={(newDate) => onNavigate(newDate, 'day')}
        />
      </View>
    </SwipeArea>
  );
}

function PeriodContent({ view, date, scheduleId, onNavigate }: PeriodViewProps): ReactElement {
  const today = useToday();
  const weekStart = getWeekStart(date, useFormatter().firstWeekday);
  const openDay = (newDate: PlainDate): void => onNavigate(newDate, 'day');
  const openMonth = (newDate: PlainDate): void => onNavigate(newDate, 'month');
  switch (view) {
    case 'day':
      return <TimelineView range={{ startDate: date, dayCount: 1, scheduleId }} />;
    case 'week':
      return (
        <>
          <View style={styles.weekHeader}>
            <WeekStrip weekDate={date} selectedDate={today} onSelect={openDay} />
          </View>
          <TimelineView range={{ startDate: weekStart, dayCount: 7, scheduleId }} />
        </>
      );
    case 'month':
      return (
        <MonthView date={date} scheduleId={scheduleId} onSelect={openMonth} onOpenDay={openDay} />
      );
    case 'year':
      return <YearView year={getYear(date)} scheduleId={scheduleId} onOpenMonth={openMonth} />;
  }
}

/** The period of `view` that contains `date`. A swipe moves to the next or the previous one. */
export function PeriodView(props: PeriodViewProps): ReactElement {
  const { view, date, onNavigate } = props;
  return (
    <>
      {view === 'day' && <DayViewHeader {...props} />}
      <SwipeArea
        fill
        onSwipe={(periodCount) => onNavigate(addPeriods(date, view, periodCount), view)}
      >
        <PeriodContent key={view} {...props} />
      </SwipeArea>
    </>
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingHorizontal: SPACING.md },
  weekHeader: { paddingLeft: LABEL_GUTTER_WIDTH },
});
