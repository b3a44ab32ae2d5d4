import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';

import { Field, type FieldProps, useFieldStyles } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** The margin makes the box as tall as a text input's, at any font scale. */
const VALUE_STYLE = { flex: 1, minWidth: 0, marginVertical: 11 };

export interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  showsChevron?: boolean;
  hasWarning?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  placeholder = '',
  icon,
  showsChevron = true,
  hasWarning,
  disabled,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useFieldStyles();
  // In a narrow window, the icon would make the value of a half-width field wrap.
  const isNarrow = useIsNarrowWindow();
  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={`${fieldProps.label}: ${valueText ?? placeholder}`}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          styles.box,
          hasWarning && styles.warningBox,
          Boolean(fieldProps.error) && styles.invalidBox,
        ]}
      >
        {icon && !isNarrow && (
          <Icon name={icon} size={18} color={hasWarning ? 'warning' : 'secondaryText'} />
        )}
        <Text
          variant="input"
          color={valueText ? 'text' : 'secondaryText'}
          numberOfLines={2}
          style={VALUE_STYLE}
        >
          {valueText ?? placeholder}
        </Text>
        {showsChevron && <Icon name="chevron-down" size={18} color="secondaryText" />}
      </Touchable>
    </Field>
  );
}
