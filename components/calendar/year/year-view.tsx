import { chunk, sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarScrollView } from '@/components/calendar/calendar-scroll-view';
import { ErrorState } from '@/components/ui/error-state';
import { Skeleton } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppointmentCounts } from '@/hooks/calendar/use-calendar-days';
import { useTheme } from '@/hooks/use-theme';
import { formatLoadLevel, getLoadLevel, getLoadThresholds } from '@/lib/calendar/load-levels';
import { listMonthDates, listMonthStarts } from '@/lib/calendar/periods';
import type { PlainDate } from '@/lib/time/plain-date';

import { MonthHeatMap } from './month-heat-map';

interface YearViewProps {
  year: string;
  scheduleId?: string;
  onOpenMonth: (date: PlainDate) => void;
}

export function YearView({ year, scheduleId, onOpenMonth }: YearViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors, getTint, isDark } = useTheme();
  const monthStarts = listMonthStarts(year);
  const dayCount = monthStarts.flatMap(listMonthDates).length;
  const {
    data: counts,
    error,
    refetch,
  } = useAppointmentCounts({ startDate: `${year}-01-01`, dayCount, scheduleId });
  const dailyCounts = Object.values(counts ?? {});
  const thresholds = getLoadThresholds(dailyCounts);
  const shades = [
    colors.border,
    getTint(colors.primary, 0.4),
    getTint(colors.primary, 0.7),
    isDark ? colors.accent : colors.primary,
  ];

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <CalendarScrollView>
      <Row gap="xs" justify="space-between" wrap>
        {counts ? (
          <Text variant="control">
            {t('calendar.appointmentCount', { count: sum(dailyCounts) })}
          </Text>
        ) : (
          <Skeleton width={120} height={20} />
        )}
        <Row gap="sm">
          <Text variant="caption" color="secondaryText">
            {t('calendar.perDay')}
          </Text>
          {shades.map((backgroundColor, level) => (
            <Row key={level} gap="xs">
              <View style={[styles.swatch, { backgroundColor }]} />
              <Text variant="caption" color="secondaryText">
                {formatLoadLevel(level, thresholds)}
              </Text>
            </Row>
          ))}
        </Row>
      </Row>
      <View style={styles.months}>
        {chunk(monthStarts, 3).map((quarter, index) => (
          <Row key={index} gap="sm" align="stretch">
            {quarter.map((monthStart) => (
              <MonthHeatMap
                key={monthStart}
                monthStart={monthStart}
                counts={counts ?? {}}
                getShade={(count) => shades[getLoadLevel(count, thresholds)]}
                onPress={onOpenMonth}
              />
            ))}
          </Row>
        ))}
      </View>
    </CalendarScrollView>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: RADIUS.mark },
  months: { gap: SPACING.sm },
});
