import type { ReactElement } from 'react';

import { type ColorName, RADIUS, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Column } from './stack';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
  round?: boolean;
}

/** An icon on a tint of its color. */
export function IconTile({
  icon,
  color = 'primary',
  size = 32,
  round,
}: IconTileProps): ReactElement {
  const { colors, getTint } = useTheme();
  const squareRadius = size < SIZES.touchTarget ? RADIUS.badge : RADIUS.control;
  const style = {
    width: size,
    height: size,
    borderRadius: round ? RADIUS.full : squareRadius,
    backgroundColor: getTint(colors[color]),
  };
  return (
    <Column align="center" justify="center" style={style}>
      <Icon name={icon} color={color} size={Math.max(18, size * 0.46)} />
    </Column>
  );
}
