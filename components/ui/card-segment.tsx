import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Divider } from './card';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  hidesDivider?: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that the rows of a virtualized list look like a RowGroup. */
export function CardSegment({
  isFirst,
  isLast,
  hidesDivider,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && !hidesDivider && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
