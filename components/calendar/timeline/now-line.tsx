import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorDot } from '@/components/ui/color-dot';
import { Row } from '@/components/ui/stack';
import { MINUTE_HEIGHT } from '@/constants/timeline';
import { useNow } from '@/hooks/use-now';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { findCurrentColumn, type TimelineColumn } from '@/lib/calendar/timeline-layout';

const DOT_SIZE = 8;

export function NowLine({ column }: { column: TimelineColumn }): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  const now = useNow();
  if (!findCurrentColumn([column], now)) return null;
  return (
    <Row style={[styles.marker, { top: column.axis.toOffset(now) * MINUTE_HEIGHT - DOT_SIZE / 2 }]}>
      <ColorDot color={colors.error} size={DOT_SIZE} />
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: { position: 'absolute', left: -DOT_SIZE / 2, right: 0, pointerEvents: 'none' },
  line: { flex: 1, height: 2, backgroundColor: colors.error },
}));
