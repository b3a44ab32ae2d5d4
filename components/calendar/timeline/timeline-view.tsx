import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { LABEL_GUTTER_WIDTH, MINUTE_HEIGHT } from '@/constants/timeline';
import { useCalendarDays, usePersonalEvents } from '@/hooks/calendar/use-calendar-days';
import { useFormatter } from '@/hooks/use-formatter';
import { createStyles } from '@/hooks/use-theme';
import type { CalendarRange } from '@/lib/calendar/calendar-days';
import { buildTimelineColumns } from '@/lib/calendar/timeline-layout';

import { AllDayRow } from './all-day-row';
import { TimelineGrid } from './timeline-grid';

function TimelineSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      role="progressbar"
      aria-label={t('common.loading')}
      gap="xl"
      style={useStyles().skeleton}
    >
      {[30, 60, 90].map((durationMin) => (
        <Skeleton key={durationMin} width="100%" height={durationMin * MINUTE_HEIGHT} />
      ))}
    </Column>
  );
}

function EmptyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="center" style={useStyles().emptyNotice}>
      <Icon name="gesture-tap" size={18} color="primary" />
      <Text variant="caption" color="secondaryText">
        {t('calendar.empty')}
      </Text>
    </Row>
  );
}

/** The body of the Day and Week views: one column per day of `range`. */
export function TimelineView({ range }: { range: CalendarRange }): ReactElement {
  const styles = useStyles();
  const { timeZone } = useFormatter();
  const query = useCalendarDays(range);
  const columns = buildTimelineColumns(query.data ?? [], usePersonalEvents(range), timeZone);
  const hasAppointments = columns.some(({ blocks }) =>
    blocks.some((block) => 'appointment' in block),
  );
  return (
    <View style={styles.timeline}>
      <QueryView query={query} skeleton={<TimelineSkeleton />}>
        {() => (
          <>
            <AllDayRow columns={columns} />
            {!hasAppointments && <EmptyNotice />}
            <TimelineGrid columns={columns} />
          </>
        )}
      </QueryView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeline: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  skeleton: { padding: SPACING.lg, paddingLeft: LABEL_GUTTER_WIDTH },
  emptyNotice: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceVariant,
  },
}));
