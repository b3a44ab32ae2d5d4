import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Option, OptionSheet } from './option-sheet';
import { SettingsRow, type SettingsRowProps } from './settings-row';

interface OptionRowProps<Value> extends Pick<SettingsRowProps, 'icon' | 'title' | 'description'> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that picks one of `options` in a sheet. */
export function OptionRow<Value>({
  options,
  value,
  onChange,
  ...rowProps
}: OptionRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? t('common.none');
  return (
    <>
      <SettingsRow {...rowProps} value={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
