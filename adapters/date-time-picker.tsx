import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/lib/ports/date-time-picker';

type Mode = DateTimePickerProps['mode'];

// The picker works in the device's zone. Noon and this date avoid every DST transition.
function toPickerDate(mode: Mode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2024-01-10T${value}`);
}

function fromPickerDate(mode: Mode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function AndroidPicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps): null {
  const { uses24HourClock } = useFormatter();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss,
      // The library otherwise drops the error, and the field would count as open.
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => toPickerDate(mode, value));
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Column align="center">
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, newDate) => setDate(newDate)}
        />
      </Column>
      <Button label={t('common.done')} onPress={() => onConfirm(fromPickerDate(mode, date))} />
    </Sheet>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
