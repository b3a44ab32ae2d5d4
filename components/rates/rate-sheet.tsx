import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormDateTimeField } from '@/components/ui/date-time-field';
import { Sheet } from '@/components/ui/sheet';
import { FormTextField } from '@/components/ui/text-field';
import { confirmDeletion } from '@/hooks/feedback/confirmation-store';
import { useSaveForm } from '@/hooks/forms/use-save-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { type TypedRate, typedRates } from '@/lib/db/schema/rates';
import { formatDecimalInput } from '@/lib/money/decimal-text';
import { createTypedRateSchema, saveTypedRate } from '@/lib/rates/typed-rates';

interface RateSheetProps {
  /** A new rate has only a currency and a date. */
  rate: Pick<TypedRate, 'currency' | 'date'> & Partial<TypedRate>;
  onDismiss: () => void;
}

export function RateSheet({ rate, onDismiss }: RateSheetProps): ReactElement {
  const { id, currency, date, usd_rate = '' } = rate;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatDate, locale } = useFormatter();
  const runAction = useRunAction();
  const { form, save, isSaving } = useSaveForm({
    schema: createTypedRateSchema(locale),
    defaultValues: { currency, date, usd_rate: formatDecimalInput(usd_rate, locale) },
    editedRow: { table: typedRates, id },
    async onSave(input) {
      await store.write((writer) => saveTypedRate(writer, input, id));
      onDismiss();
    },
  });

  async function deleteRate(rateId: string): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('rates.typed.deleteTitle', { currency, date: formatDate(date) }),
      message: t('common.deleteItem.message'),
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(() =>
      store.write((writer) => writer.deleteRows(typedRates, [rateId])),
    );
    if (isDeleted) onDismiss();
  }

  return (
    <Sheet
      title={t('rates.sheet.title', { currency })}
      subtitle={t('rates.sheet.subtitle')}
      onDismiss={onDismiss}
    >
      <FormTextField
        autoFocus={!id}
        control={form.control}
        name="usd_rate"
        inputMode="decimal"
        label={t('rates.unit', { currency })}
      />
      <FormDateTimeField
        control={form.control}
        name="date"
        mode="date"
        label={t('rates.sheet.date')}
      />
      <Button label={t('rates.sheet.save')} disabled={isSaving} onPress={save} />
      {id ? (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => deleteRate(id)}
        />
      ) : null}
    </Sheet>
  );
}
