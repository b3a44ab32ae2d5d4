import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 375;

/** True on a small phone, and on a regular one whose large text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
