import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

/** True inside the tabs, whose calendar and lists use a tablet's whole width. */
export const FullWidthContext = createContext(false);

/** Returns a screen's horizontal padding. On a tablet, it centers forms at their maximum width. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  const isFullWidth = use(FullWidthContext);
  if (width < SIZES.tabletMinWidth) return SPACING.lg;
  return isFullWidth ? SPACING.xxl : (width - SIZES.contentMaxWidth) / 2;
}
