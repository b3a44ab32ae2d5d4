import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';

export function ColorDot({ color, size = 8 }: { color: string; size?: number }): ReactElement {
  return (
    <View
      style={{ width: size, height: size, borderRadius: RADIUS.full, backgroundColor: color }}
    />
  );
}
