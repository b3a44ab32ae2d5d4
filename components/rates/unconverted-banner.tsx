import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useFormatter } from '@/hooks/use-formatter';
import type { Money } from '@/lib/money/money';

interface UnconvertedBannerProps {
  amounts: Money[];
  baseCurrency: string;
}

export function UnconvertedBanner({
  amounts,
  baseCurrency,
}: UnconvertedBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  if (amounts.length === 0) return null;
  const amountTexts = amounts.map(({ amountMinor, currency }) =>
    formatMoney(amountMinor, currency),
  );
  const currencies = [baseCurrency, ...amounts.map(({ currency }) => currency)];
  return (
    <Banner
      title={t('rates.unconverted.title', { amounts: amountTexts.join(', ') })}
      message={t('rates.unconverted.message', { currency: baseCurrency })}
      action={{
        label: t('rates.unconverted.action'),
        onPress: () => navigation.navigate('ExchangeRates', { currencies }),
      }}
    />
  );
}
