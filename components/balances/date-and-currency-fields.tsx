import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CURRENCY_OPTIONS } from '@/components/ui/currency-options';
import { FormDateTimeField } from '@/components/ui/date-time-field';
import { FormSelectField } from '@/components/ui/select-field';
import { Row } from '@/components/ui/stack';

export function DateAndCurrencyFields({ currencyLabel }: { currencyLabel: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ date: string; currency: string }>();
  return (
    <Row gap="sm" align="flex-start">
      <FormDateTimeField fill control={control} name="date" mode="date" label={t('common.date')} />
      <FormSelectField
        fill
        control={control}
        name="currency"
        label={currencyLabel}
        options={CURRENCY_OPTIONS}
      />
    </Row>
  );
}
