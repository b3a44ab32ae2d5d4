import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/theme';

export function Logo(): ReactElement {
  return (
    <Svg width={96} height={96} viewBox="0 0 96 96" strokeLinecap="round">
      <Rect x={6} y={12} width={84} height={80} rx={20} fill={BRAND_COLORS.onBrand} />
      <Path d="M6 34v-2a20 20 0 0 1 20-20h44a20 20 0 0 1 20 20v2z" fill={BRAND_COLORS.accent} />
      <Path d="M31 6v14M65 6v14" stroke={BRAND_COLORS.onBrand} strokeWidth={7} />
      <Path d="M30 48v29M42 48v29M54 48v29M66 48v29" stroke={BRAND_COLORS.main} strokeWidth={5.5} />
      <Path d="M21 71l54-17" stroke={BRAND_COLORS.dark} strokeWidth={5.5} />
    </Svg>
  );
}
