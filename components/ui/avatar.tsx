import type { ReactElement } from 'react';

import { RADIUS, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Column } from './stack';
import { Text } from './text';

interface AvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

export function Avatar({ name, size = SIZES.touchTarget }: AvatarProps): ReactElement {
  const { colors, getTint } = useTheme();
  const backgroundColor = getTint(colors.primary);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.full, backgroundColor }}
    >
      <Text
        variant={size > SIZES.touchTarget ? 'section' : 'rowTitle'}
        color="primary"
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
