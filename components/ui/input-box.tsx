import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { useFieldStyles } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** A unit, such as a currency code. */
  suffix?: string;
  trailing?: ReactNode;
  invalid?: boolean;
  /** For a box on the screen's background instead of inside a card. */
  standalone?: boolean;
}

export function InputBox({
  icon,
  suffix,
  trailing,
  invalid,
  standalone,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        standalone && fieldStyles.surfaceBox,
        isFocused && fieldStyles.focusedBox,
        invalid && fieldStyles.invalidBox,
      ]}
    >
      {icon && <Icon name={icon} color="secondaryText" />}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {suffix ? (
        <Text variant="caption" color="secondaryText">
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: TYPOGRAPHY.input.fontFamily,
    fontSize: TYPOGRAPHY.input.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 72, textAlignVertical: 'top' },
}));
