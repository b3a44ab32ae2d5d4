import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CURRENCY_OPTIONS } from '@/components/ui/currency-options';
import { FormDateTimeField } from '@/components/ui/date-time-field';
import { FieldRow } from '@/components/ui/field';
import { SelectField } from '@/components/ui/select-field';
import { useAccounts } from '@/hooks/finance/use-accounts';
import type { PaymentForm } from '@/lib/balances/payment-form';
import { findDefaultAccount } from '@/lib/finance/accounts';

type DatedPaymentForm = PaymentForm & { date: string; currency: string };

interface DateAndCurrencyFieldsProps {
  currencyLabel: string;
  onCurrencyChange?: (currency: string) => void;
}

/** Choosing a currency also moves the payment to an account in that currency, if there is one. */
export function DateAndCurrencyFields({
  currencyLabel,
  onCurrencyChange,
}: DateAndCurrencyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { data: accounts = [] } = useAccounts();
  const { control, getValues, setValue } = useFormContext<DatedPaymentForm>();
  const { field } = useController({ control, name: 'currency' });

  function selectCurrency(currency: string): void {
    if (currency === field.value) return;
    const account = findDefaultAccount(accounts, getValues('payment.account_id'), currency);
    setValue('payment.account_id', account?.id ?? '');
    setValue('payment.account_currency', account?.currency ?? currency);
    setValue('payment.account_amount', '');
    field.onChange(currency);
    onCurrencyChange?.(currency);
  }

  return (
    <FieldRow>
      <FormDateTimeField fill control={control} name="date" mode="date" label={t('common.date')} />
      <SelectField
        fill
        label={currencyLabel}
        options={CURRENCY_OPTIONS}
        value={field.value}
        onChange={selectCurrency}
      />
    </FieldRow>
  );
}
