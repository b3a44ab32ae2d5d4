import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '@/components/finance/account-field';
import { FieldRow } from '@/components/ui/field';
import { FormAmountField } from '@/components/ui/text-field';
import { useSuggestedAmount } from '@/hooks/balances/use-suggested-amount';
import { useRates } from '@/hooks/rates/use-rates';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useFormatter } from '@/hooks/use-formatter';
import type { PaymentForm } from '@/lib/balances/payment-form';
import type { Account } from '@/lib/db/schema/finance';
import { LAST_ACCOUNT_ID_SETTING } from '@/lib/finance/accounts';
import { formatAmountInput } from '@/lib/money/amount-text';
import { createConverter } from '@/lib/rates/converter';
import type { PlainDate } from '@/lib/time/plain-date';

interface ConversionProps {
  /** Null while the typed amount is invalid. */
  paidMinor: number | null;
  currency: string;
  date: PlainDate;
}

function AccountAmountField(props: ConversionProps & { accountCurrency: string }): ReactElement {
  const { paidMinor, currency, date, accountCurrency } = props;
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { control } = useFormContext<PaymentForm>();
  const convert = createConverter(useRates([currency, accountCurrency], date), accountCurrency);
  const convertedMinor = paidMinor && convert(paidMinor, currency, date);
  useSuggestedAmount(
    'payment.account_amount',
    convertedMinor ? formatAmountInput(convertedMinor, accountCurrency, locale) : '',
  );
  return (
    <FormAmountField
      control={control}
      name="payment.account_amount"
      label={t('balances.payment.accountAmount', { currency: accountCurrency })}
      hint={t('balances.payment.accountAmountHint', { currency: accountCurrency })}
      currency={accountCurrency}
    />
  );
}

/** An account in another currency also asks for the amount in that currency. */
export function AmountAndAccountFields({
  isAmountFixed,
  ...conversion
}: ConversionProps & { isAmountFixed?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<PaymentForm>();
  const { field, fieldState } = useController({ control, name: 'payment.account_id' });
  const accountCurrency = useWatch({ control, name: 'payment.account_currency' });
  const [, setLastAccountId] = useDeviceSetting(LAST_ACCOUNT_ID_SETTING);

  function selectAccount(account: Account): void {
    if (account.currency !== accountCurrency) setValue('payment.account_amount', '');
    setValue('payment.account_currency', account.currency);
    field.onChange(account.id);
    setLastAccountId(account.id);
  }

  return (
    <>
      <FieldRow>
        {!isAmountFixed && (
          <FormAmountField
            fill
            control={control}
            name="payment.amount"
            label={t('balances.payment.amount')}
            currency={conversion.currency}
          />
        )}
        <AccountField
          fill
          accountId={field.value}
          onChange={selectAccount}
          error={fieldState.error?.message}
        />
      </FieldRow>
      {accountCurrency !== conversion.currency && (
        <AccountAmountField {...conversion} accountCurrency={accountCurrency} />
      )}
    </>
  );
}
