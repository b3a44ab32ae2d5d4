import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for money and times. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
