import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color from outside the theme, such as a service's. Overrides `color`. */
  colorValue?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text', colorValue }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colorValue ?? colors[color]}
    />
  );
}
