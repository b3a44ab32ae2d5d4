import { useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

/** Returns the horizontal padding that centers content at its maximum width on a tablet. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  if (width < SIZES.tabletMinWidth) return SPACING.lg;
  return (width - SIZES.contentMaxWidth) / 2;
}
