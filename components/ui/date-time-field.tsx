import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useDependencies } from '@/hooks/use-dependencies';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { isSameYear } from '@/lib/time/plain-date';

import type { FieldProps } from './field';
import { PickerField } from './picker-field';
import type { FormBinding } from './text-field';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** A PlainDate in date mode, and a WallTime in time mode. */
  value: string;
  onChange: (value: string) => void;
  hasWarning?: boolean;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...props
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useDependencies();
  const { formatDate, formatWallTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const dateStyle = isSameYear(value, useToday()) ? 'weekdayMonthDay' : 'medium';
  return (
    <>
      <PickerField
        {...props}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={mode === 'date' ? formatDate(value, dateStyle) : formatWallTime(value)}
        showsChevron={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={props.label}
          value={value}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(newValue) => {
            setIsOpen(false);
            onChange(newValue);
          }}
        />
      )}
    </>
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Omit<DateTimeFieldProps, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return <DateTimeField {...props} value={field.value} onChange={field.onChange} error={error} />;
}
