import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '@/components/finance/account-field';
import { Card } from '@/components/ui/card';
import { CURRENCY_OPTIONS } from '@/components/ui/currency-options';
import { FormDateTimeField } from '@/components/ui/date-time-field';
import { FieldRow } from '@/components/ui/field';
import { SelectField } from '@/components/ui/select-field';
import { FormAmountField } from '@/components/ui/text-field';
import { useTransactionForm } from '@/hooks/finance/use-transaction-form';
import type { Account } from '@/lib/db/schema/finance';

export function AmountCard({ autoFocus }: { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, values, changeValue, changeCurrency } = useTransactionForm();
  const { clearErrors } = useFormContext();
  const sourceError = useController({ control, name: 'account_id' }).fieldState.error;
  const destinationError = useController({ control, name: 'to_account_id' }).fieldState.error;
  const isTransfer = values.type === 'transfer';

  function changeAccount({ id, currency }: Account): void {
    if (values.currency === values.account_currency) changeCurrency(currency);
    changeValue('account_id', id);
    changeValue('account_currency', currency);
    clearErrors('to_account_id');
  }

  function changeDestination({ id, currency }: Account): void {
    changeValue('to_account_id', id);
    changeValue('to_account_currency', currency);
  }

  const dateField = (
    <FormDateTimeField fill control={control} name="date" mode="date" label={t('common.date')} />
  );
  const currencyField = (
    <SelectField
      fill
      label={t('common.currency')}
      options={CURRENCY_OPTIONS}
      value={values.currency}
      onChange={changeCurrency}
    />
  );
  const destinationField = (
    <AccountField
      fill
      label={t('finance.toAccount')}
      accountId={values.to_account_id}
      onChange={changeDestination}
      error={destinationError?.message}
    />
  );
  return (
    <Card>
      <FieldRow>
        <FormAmountField
          fill
          control={control}
          name="amount"
          label={t('finance.amount')}
          currency={isTransfer ? values.currency : undefined}
          autoFocus={autoFocus}
        />
        {isTransfer ? dateField : currencyField}
      </FieldRow>
      <FieldRow>
        <AccountField
          fill
          label={t(isTransfer ? 'finance.fromAccount' : 'finance.account')}
          accountId={values.account_id}
          onChange={changeAccount}
          error={sourceError?.message}
        />
        {isTransfer ? destinationField : dateField}
      </FieldRow>
    </Card>
  );
}
