import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StoredRateRow } from '@/components/rates/stored-rate-row';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { FormTextField } from '@/components/ui/text-field';
import { useTransactionForm } from '@/hooks/finance/use-transaction-form';
import { useRates } from '@/hooks/rates/use-rates';
import { useFormatter } from '@/hooks/use-formatter';
import { useProfile } from '@/hooks/use-profile';
import { getSecondCurrency } from '@/lib/finance/transaction-form';
import { REFERENCE_CURRENCY } from '@/lib/rates/rate-lookup';
import { formatRate } from '@/lib/rates/rate-text';

import { SecondAmountField } from './second-amount-field';

/** Shows only when the transaction involves a second currency. */
export function ExchangeSection(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, locale } = useFormatter();
  const baseCurrency = useProfile().base_currency;
  const { control, values } = useTransactionForm();
  const { currency, date } = values;
  const secondCurrency = getSecondCurrency(values);
  const findRate = useRates(compact([currency, secondCurrency]), date);
  const storedRate = findRate(currency, date);
  const isForeign = values.type !== 'transfer' && currency !== baseCurrency;
  const needsBaseRate = isForeign && ![REFERENCE_CURRENCY, secondCurrency].includes(baseCurrency);
  if (!isForeign && !secondCurrency) return null;

  return (
    <Section title={t('finance.exchange.title')}>
      <Card>
        {isForeign && currency !== REFERENCE_CURRENCY && (
          <FormTextField
            control={control}
            name="usd_rate"
            inputMode="decimal"
            label={t('rates.rate')}
            suffix={t('rates.unit', { currency })}
            placeholder={storedRate ? formatRate(storedRate.per_usd, locale) : undefined}
            hint={
              storedRate
                ? t('finance.exchange.storedRate', { date: formatDate(storedRate.date) })
                : t('finance.exchange.missingRate')
            }
          />
        )}
        {secondCurrency && <SecondAmountField currency={secondCurrency} findRate={findRate} />}
        {needsBaseRate && <StoredRateRow currency={baseCurrency} date={date} findRate={findRate} />}
      </Card>
    </Section>
  );
}
