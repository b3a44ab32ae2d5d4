import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Option, OptionSheet } from './option-sheet';
import { PickerField, type PickerFieldProps } from './picker-field';
import type { FormBinding } from './text-field';

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...props} valueText={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type FormSelectFieldProps<Values extends FieldValues, Output, Value> = FormBinding<
  Values,
  Output,
  NoInfer<Value>
> &
  Omit<SelectFieldProps<Value>, 'value' | 'onChange'>;

export function FormSelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: FormSelectFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return <SelectField {...props} value={field.value} onChange={field.onChange} error={error} />;
}
