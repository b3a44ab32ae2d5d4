import { type ReactElement, useState } from 'react';

import { Chip } from './chip';
import type { IconName } from './icon';
import { type Option, OptionSheet } from './option-sheet';

interface SelectChipProps<Value> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  /** Replaces the selected option's label. */
  valueText?: string;
  onChange: (value: Value) => void;
}

export function SelectChip<Value>({
  icon,
  valueText,
  onChange,
  ...props
}: SelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = valueText ?? props.options.find(({ value }) => value === props.value)?.label ?? '';
  return (
    <>
      <Chip
        dropdown
        icon={icon}
        label={label}
        accessibilityLabel={`${props.title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onSelect={onChange} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
