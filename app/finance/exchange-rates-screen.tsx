import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { union, without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StoredRateRow } from '@/components/rates/stored-rate-row';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScreenContent } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useUsedCurrencies } from '@/hooks/finance/use-used-currencies';
import { useRates } from '@/hooks/rates/use-rates';
import { useToday } from '@/hooks/use-now';
import { useWorkspace } from '@/hooks/use-workspace';
import { describeError } from '@/lib/errors/describe-error';
import { downloadRates } from '@/lib/rates/download-rates';
import { REFERENCE_CURRENCY } from '@/lib/rates/rate-lookup';

function RateList({ currencies }: { currencies: string[] }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const today = useToday();
  const findRate = useRates(currencies, today);
  const update = useMutation({
    mutationFn: () => downloadRates(workspace, { currencies, isForced: true }),
    onSuccess: () => showSnackbar({ text: t('rates.updated') }),
    onError: (error) => showSnackbar({ text: describeError(error) }),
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
          <StoredRateRow key={currency} currency={currency} date={today} findRate={findRate} />
        ))}
      </RowGroup>
      <Button
        variant="tonal"
        icon="refresh"
        label={t('rates.update')}
        loading={update.isPending}
        onPress={update.mutate}
      />
    </ScreenContent>
  );
}

/** `currencies` adds to the ones that the business uses. */
type Props = StaticScreenProps<{ currencies: string[] } | undefined>;

export function ExchangeRatesScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('rates.title')}>
      <QueryView query={useUsedCurrencies()}>
        {(currencies) => (
          <RateList currencies={union(currencies, route.params?.currencies ?? [])} />
        )}
      </QueryView>
    </Screen>
  );
}
