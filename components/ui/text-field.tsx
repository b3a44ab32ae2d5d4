import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field, type FieldProps } from './field';
import { InputBox, type InputBoxProps } from './input-box';

export type TextFieldProps = FieldProps & InputBoxProps;

export function TextField({ label, error, hint, fill, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint} fill={fill}>
      <InputBox aria-label={label} invalid={Boolean(error)} {...props} />
    </Field>
  );
}

/** Binds a field to one value of a react-hook-form form. */
export interface FormBinding<Values extends FieldValues, Output, Value = string> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        props.onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** The form keeps the typed text; its schema parses it with `createAmountField`. */
export function FormAmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: FormBinding<Values, Output> & TextFieldProps & { currency?: string }): ReactElement {
  return <FormTextField inputMode="decimal" selectTextOnFocus suffix={currency} {...props} />;
}
