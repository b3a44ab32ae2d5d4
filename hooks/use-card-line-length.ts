import { useWindowDimensions } from 'react-native';

import { SPACING, TYPOGRAPHY } from '@/constants/theme';

import { useGutter } from './use-gutter';

/** The mean advance of an amount's characters in Inter with tabular figures. */
const CHARACTER_WIDTH_EM = 0.6;

/** Returns a function that estimates how many characters of an amount fit across a card. */
export function useCardLineLength(): (variant: keyof typeof TYPOGRAPHY) => number {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = width - 2 * (useGutter() + SPACING.lg);
  return (variant) => lineWidth / (TYPOGRAPHY[variant].fontSize * fontScale * CHARACTER_WIDTH_EM);
}
