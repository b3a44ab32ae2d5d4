import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSuggestedAmount } from '@/hooks/balances/use-suggested-amount';
import { useFormatter } from '@/hooks/use-formatter';
import {
  getAmountDue,
  getExcessAmount,
  getPaidAmount,
  getSuggestedAmount,
  getTipAmount,
  type PaymentForm,
  type PaymentTerms,
} from '@/lib/balances/payment-form';
import { formatAmountInput } from '@/lib/money/amount-text';
import type { PlainDate } from '@/lib/time/plain-date';

import { AmountAndAccountFields } from './amount-and-account-fields';
import { BalanceOutcome } from './balance-outcome';
import { ExcessField } from './excess-field';

const TIMINGS = ['now', 'later'] as const;

interface PaymentFieldsProps {
  terms: PaymentTerms;
  clientId: string | null;
  date: PlainDate;
  /** Edits `date`. It is shown only while something is paid. */
  dateField?: ReactNode;
}

/** Asks what is paid now for a charge. It needs a FormProvider whose values are a PaymentForm. */
export function PaymentFields({
  terms,
  clientId,
  date,
  dateField,
}: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, locale } = useFormatter();
  const { control, setValue } = useFormContext<PaymentForm>();
  const values = useWatch({ control, name: 'payment' });
  const { currency, totalMinor } = terms;
  const dueMinor = getAmountDue(terms);
  const suggestedMinor = getSuggestedAmount(terms);
  useSuggestedAmount(
    'payment.amount',
    suggestedMinor === null ? null : formatAmountInput(suggestedMinor, currency, locale),
  );

  const paidMinor = getPaidAmount(values, terms, locale);
  const conversion = { paidMinor, currency, date };
  if (!clientId) return <AmountAndAccountFields {...conversion} isAmountFixed />;

  const priorBalanceMinor = terms.priorBalanceMinor ?? 0;
  const unpaidMinor = totalMinor - (paidMinor ?? 0);
  const excessMinor = getExcessAmount(paidMinor ?? 0, terms);
  const balanceMinor = priorBalanceMinor + unpaidMinor + getTipAmount(values, excessMinor);
  const creditText = formatMoney(totalMinor - dueMinor, currency);
  return (
    <>
      {dueMinor < totalMinor && (
        <InlineNotice
          color="primary"
          icon="wallet-outline"
          title={t('balances.payment.creditApplied', { amount: creditText })}
        />
      )}
      <SegmentedControl
        options={TIMINGS.map((value) => ({ value, label: t(`balances.payment.${value}`) }))}
        value={values.timing}
        onChange={(timing) => setValue('payment.timing', timing, { shouldDirty: true })}
      />
      {values.timing === 'now' && <AmountAndAccountFields {...conversion} />}
      {paidMinor ? dateField : null}
      {excessMinor > 0 && (
        <ExcessField
          amountText={formatMoney(excessMinor, currency)}
          hasPriorDebt={priorBalanceMinor > 0}
        />
      )}
      <BalanceOutcome
        clientId={clientId}
        balanceMinor={balanceMinor}
        currency={currency}
        isPaidInFull={totalMinor > 0 && unpaidMinor <= 0 && balanceMinor <= 0}
      />
    </>
  );
}
