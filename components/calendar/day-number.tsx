import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { type ColorName, RADIUS } from '@/constants/theme';
import { GRID_MAX_FONT_SCALE } from '@/constants/timeline';
import { createStyles } from '@/hooks/use-theme';
import { getDayOfMonth, type PlainDate } from '@/lib/time/plain-date';

interface DayNumberProps {
  date: PlainDate;
  isSelected: boolean;
  isToday: boolean;
  isMuted?: boolean;
}

function getTextColor({ isSelected, isToday, isMuted }: DayNumberProps): ColorName {
  if (isSelected) return 'onPrimary';
  if (isToday) return 'primary';
  return isMuted ? 'secondaryText' : 'text';
}

export function DayNumber(props: DayNumberProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.circle, props.isToday && styles.today, props.isSelected && styles.selected]}
    >
      <Text
        variant="rowTitle"
        color={getTextColor(props)}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {getDayOfMonth(props.date)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
