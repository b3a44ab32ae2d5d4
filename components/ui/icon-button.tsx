import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'outlined' | 'primary' | 'plain';
  color?: ColorName;
  badgeCount?: number;
  badgeColor?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  onPress,
  variant = 'outlined',
  color = 'text',
  badgeCount = 0,
  badgeColor = 'error',
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      onPress={() => onPress()}
      hitSlop={SPACING.xs}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        name={icon}
        size={variant === 'outlined' ? 20 : 24}
        color={variant === 'primary' ? 'onPrimary' : color}
      />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors[badgeColor] }]}>
          <Text variant="tabLabel" color="onPrimary" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: SIZES.compactControl,
    height: SIZES.compactControl,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 16,
    height: 16,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
