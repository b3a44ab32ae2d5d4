import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { type ColorName, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outlined' | 'destructive' | 'text';

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'primary', background: 'surfaceVariant' },
  outlined: { content: 'text', background: 'surface', border: 'border' },
  destructive: { content: 'error', background: 'surface', border: 'border' },
  text: { content: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A pill of height 36. */
  compact?: boolean;
  /** Shares the width of a Row equally. */
  fill?: boolean;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
}

export function Button({ variant = 'primary', ...props }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, background, border } = VARIANT_COLORS[variant];
  // In a narrow window, the icon would make the label of a button that shares its row wrap.
  const icon = useIsNarrowWindow() && props.fill ? undefined : props.icon;
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel ?? props.label}
      aria-busy={props.loading}
      disabled={props.disabled || props.loading}
      hitSlop={props.compact ? SPACING.xs : 0}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        props.compact && styles.compact,
        props.fill && styles.fill,
        background ? { backgroundColor: colors[background] } : styles.unpadded,
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {props.loading && <ActivityIndicator aria-hidden size={16} color={colors[content]} />}
      {icon && !props.loading && <Icon name={icon} size={18} color={content} />}
      <Text variant="control" color={content} align="center">
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: { minHeight: SIZES.compactControl, borderRadius: RADIUS.full, gap: SPACING.xs },
  fill: { flex: 1, paddingHorizontal: SPACING.sm },
  unpadded: { paddingHorizontal: 0 },
});
