import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormDateTimeField } from '@/components/ui/date-time-field';
import { Sheet } from '@/components/ui/sheet';
import { FormTextField } from '@/components/ui/text-field';
import { useSaveForm } from '@/hooks/forms/use-save-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useWorkspace } from '@/hooks/use-workspace';
import { createRateField } from '@/lib/rates/rate-text';
import { storeRates } from '@/lib/rates/store-rates';
import type { PlainDate } from '@/lib/time/plain-date';

interface RateSheetProps {
  currency: string;
  date: PlainDate;
  onDismiss: () => void;
}

export function RateSheet({ currency, date, onDismiss }: RateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { locale } = useFormatter();
  const { form, save, isSaving } = useSaveForm({
    schema: z.object({ per_usd: createRateField(locale), date: z.string() }),
    defaultValues: { per_usd: '', date },
    async onSave(rate) {
      await store.write((writer) => storeRates(writer, [{ ...rate, currency }]));
      onDismiss();
    },
  });
  return (
    <Sheet
      title={t('rates.sheet.title', { currency })}
      subtitle={t('rates.sheet.subtitle')}
      onDismiss={onDismiss}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="per_usd"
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
    </Sheet>
  );
}
