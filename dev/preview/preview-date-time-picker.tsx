import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { t } from '@/lib/i18n';
import type { DateTimePickerProps } from '@/lib/ports/date-time-picker';

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);
  return (
    <Sheet title={props.title} onDismiss={props.onDismiss}>
      <input
        aria-label="Picker value"
        type={props.mode}
        defaultValue={value}
        onChange={(event) => setValue(event.target.value)}
        style={{ padding: 12, fontSize: 18 }}
      />
      <Button label={t('common.done')} disabled={!value} onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
}
