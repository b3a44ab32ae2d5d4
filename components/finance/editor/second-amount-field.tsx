import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { FormAmountField } from '@/components/ui/text-field';
import { useTransactionForm } from '@/hooks/finance/use-transaction-form';
import { useFormatter } from '@/hooks/use-formatter';
import { formatAmountInput, parseAmount } from '@/lib/money/amount-text';
import { createConverter } from '@/lib/rates/converter';
import type { RateLookup } from '@/lib/rates/rate-lookup';
import { createRateField, formatImpliedRate } from '@/lib/rates/rate-text';

interface SecondAmountFieldProps {
  currency: string;
  findRate: RateLookup;
}

/** What an account in another currency really moved. A rate only suggests it. */
export function SecondAmountField({ currency, findRate }: SecondAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, locale } = useFormatter();
  const { control, values, changeValue } = useTransactionForm();
  const { amountMinor } = parseAmount(values.amount, values.currency, locale);
  const secondMinor = parseAmount(values.second_amount, currency, locale).amountMinor;
  const typedRate = createRateField(locale).safeParse(values.usd_rate).data;
  const convert = createConverter(findRate, currency);
  const estimateMinor = convert(amountMinor ?? 0, values.currency, values.date, typedRate);
  const impliedRateText =
    amountMinor && secondMinor
      ? formatImpliedRate(
          { amountMinor, currency: values.currency },
          { amountMinor: secondMinor, currency },
          locale,
        )
      : undefined;

  return (
    <>
      <FormAmountField
        control={control}
        name="second_amount"
        label={t(`finance.exchange.secondAmount.${values.type}`)}
        currency={currency}
        hint={impliedRateText}
      />
      {estimateMinor && estimateMinor !== secondMinor ? (
        <Row>
          <Chip
            tonal
            label={t('finance.exchange.useEstimate', {
              amount: formatMoney(estimateMinor, currency),
            })}
            onPress={() =>
              changeValue('second_amount', formatAmountInput(estimateMinor, currency, locale))
            }
          />
        </Row>
      ) : null}
    </>
  );
}
