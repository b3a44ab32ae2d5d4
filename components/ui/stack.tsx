import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align="center" {...props} style={[layout, style]} />;
}
