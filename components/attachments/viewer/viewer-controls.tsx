import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text, type TextProps } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { DARK_THEME, RADIUS, SIZES } from '@/constants/theme';

/** The viewer is dark in both color schemes. */
export const VIEWER_COLORS = DARK_THEME.colors;

export function ViewerText({ color = 'text', ...props }: TextProps): ReactElement {
  return <Text align="center" {...props} style={{ color: VIEWER_COLORS[color] }} />;
}

export function ViewerButton({
  icon,
  ...props
}: TouchableProps & { icon: IconName }): ReactElement {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name={icon} size={22} colorValue={VIEWER_COLORS.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: VIEWER_COLORS.surfaceVariant,
  },
});
