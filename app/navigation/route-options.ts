import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/**
 * For editors. They slide up as cards: on iOS, a screen pushed from a native modal would open
 * behind it or as a second modal.
 */
export const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};
