import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

/**
 * Returns `maxFontSizeMultiplier` for a label that must stay on one line. Such a label fits the
 * narrowest window unscaled, so it may grow in proportion to the window's width.
 */
export function useMaxFontScale(): number {
  return Math.max(1, useWindowDimensions().width / SIZES.windowMinWidth);
}
