import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { createStyles } from '@/hooks/use-theme';
import { buildMonthGrid, listMonthDates } from '@/lib/calendar/periods';
import { getMonthStart, type PlainDate } from '@/lib/time/plain-date';

interface MonthHeatMapProps {
  monthStart: PlainDate;
  counts: Record<PlainDate, number>;
  getShade: (count: number) => string | undefined;
  onPress: (date: PlainDate) => void;
}

export function MonthHeatMap({
  monthStart,
  counts,
  getShade,
  onPress,
}: MonthHeatMapProps): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const { firstWeekday, formatDate } = useFormatter();
  const today = useToday();
  const isCurrent = monthStart === getMonthStart(today);
  const count = sumBy(listMonthDates(monthStart), (date) => counts[date] ?? 0);

  return (
    <Touchable
      accessibilityLabel={`${formatDate(monthStart, 'monthYear')}, ${t('calendar.appointmentCount', { count })}`}
      onPress={() => onPress(isCurrent ? today : monthStart)}
      style={[cardStyles.card, styles.month, isCurrent && styles.currentMonth]}
    >
      <Row justify="space-between" style={styles.header}>
        <Text variant="control" color={isCurrent ? 'primary' : 'text'} numberOfLines={1}>
          {formatDate(monthStart, 'month')}
        </Text>
        {count > 0 && (
          <Text variant="caption" color="secondaryText" tabular>
            {count}
          </Text>
        )}
      </Row>
      {buildMonthGrid(monthStart, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) => (
            <View
              key={index}
              style={[
                styles.day,
                date !== null && { backgroundColor: getShade(counts[date] ?? 0) },
                date === today && styles.today,
              ]}
            />
          ))}
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  month: { flex: 1, gap: 2, padding: SPACING.sm, paddingBottom: SPACING.md },
  currentMonth: { borderColor: colors.primary },
  header: { paddingBottom: 2 },
  week: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, aspectRatio: 1, borderRadius: RADIUS.mark },
  today: { outlineWidth: 1.5, outlineStyle: 'solid', outlineColor: colors.text },
}));
