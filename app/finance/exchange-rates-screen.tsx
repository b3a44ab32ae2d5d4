import type { StaticScreenProps } from '@react-navigation/native';
import { union, without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StoredRateRow } from '@/components/rates/stored-rate-row';
import { TypedRatesSection } from '@/components/rates/typed-rates-section';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useRates } from '@/hooks/rates/use-rates';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useToday } from '@/hooks/use-now';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { CURRENCY_TABLES, listUsedCurrencies } from '@/lib/finance/currencies';
import { findEarliestDate } from '@/lib/finance/earliest-date';
import { downloadRates } from '@/lib/rates/download-rates';
import { REFERENCE_CURRENCY } from '@/lib/rates/rate-lookup';
import type { PlainDate } from '@/lib/time/plain-date';

function RateList({ currencies, date }: { currencies: string[]; date: PlainDate }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const findRate = useRates(currencies, date);
  const update = usePendingAction(async () => {
    await downloadRates(workspace, { currencies, isForced: true });
    showSnackbar({ text: t('rates.updated') });
  });
  if (currencies.length < 2) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title={t('rates.empty.title')}
        message={t('rates.empty.message')}
      />
    );
  }
  return (
    <ScreenContent>
      <Text color="secondaryText">{t('rates.description')}</Text>
      <RowGroup>
        {without(currencies, REFERENCE_CURRENCY).map((currency) => (
          <StoredRateRow key={currency} currency={currency} date={date} findRate={findRate} />
        ))}
      </RowGroup>
      <Button
        variant="tonal"
        icon="refresh"
        label={t('rates.update')}
        loading={update.isPending}
        onPress={update.start}
      />
      <TypedRatesSection />
    </ScreenContent>
  );
}

/** `currencies` are those of an amount that could not be converted. */
type Props = StaticScreenProps<{ currencies: string[] } | undefined>;

export function ExchangeRatesScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const unconvertedCurrencies = route.params?.currencies;
  const query = useLocalQuery({
    key: ['rates', 'currencies', unconvertedCurrencies, today],
    tables: CURRENCY_TABLES,
    read: async (db) => ({
      currencies: union(await listUsedCurrencies(db), unconvertedCurrencies ?? []),
      // A rate applies from its date on, so one typed for today would convert no earlier amount.
      date: unconvertedCurrencies ? await findEarliestDate(db, today) : today,
    }),
  });
  return (
    <Screen title={t('rates.title')}>
      <QueryView query={query}>{(data) => <RateList {...data} />}</QueryView>
    </Screen>
  );
}
