import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ui/color-dot';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { GRID_MAX_FONT_SCALE } from '@/constants/timeline';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { listWeekDates } from '@/lib/calendar/periods';
import type { PlainDate } from '@/lib/time/plain-date';

import { DayNumber } from './day-number';

interface WeekStripProps {
  /** Any date of the week to show. */
  weekDate: PlainDate;
  selectedDate: PlainDate;
  /** A date with appointments gets a dot. */
  appointmentCounts?: Record<PlainDate, number>;
  onSelect: (date: PlainDate) => void;
}

export function WeekStrip({
  weekDate,
  selectedDate,
  appointmentCounts,
  onSelect,
}: WeekStripProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, firstWeekday } = useFormatter();
  const today = useToday();
  return (
    <Row>
      {listWeekDates(weekDate, firstWeekday).map((date) => (
        <Touchable
          key={date}
          accessibilityLabel={formatDate(date, 'full')}
          accessibilityState={{ selected: date === selectedDate }}
          onPress={() => onSelect(date)}
          style={styles.day}
        >
          <Text
            variant="caption"
            color={date === today ? 'primary' : 'secondaryText'}
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {formatDate(date, 'weekday')}
          </Text>
          <DayNumber date={date} isSelected={date === selectedDate} isToday={date === today} />
          <View style={styles.mark}>
            {appointmentCounts?.[date] ? <ColorDot color={colors.primary} size={4} /> : null}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: 2 },
  mark: { height: SPACING.sm },
});
