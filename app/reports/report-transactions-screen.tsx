import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransactionList } from '@/components/finance/transaction-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { formatPeriod } from '@/lib/finance/period';
import type { TransactionFilter } from '@/lib/finance/transaction-list';

type Props = StaticScreenProps<{ title: string; filter: TransactionFilter }>;

/** The transactions behind one row of a report. */
export function ReportTransactionsScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { title, filter } = route.params;
  const subtitle = (
    <Text variant="caption" color="secondaryText">
      {formatPeriod(filter.period, formatter)}
    </Text>
  );
  return (
    <Screen title={title} subtitle={subtitle}>
      <TransactionList
        filter={filter}
        emptyState={<EmptyState icon="wallet-outline" title={t('reports.emptyTitle')} />}
      />
    </Screen>
  );
}
