import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientBalance } from '@/components/balances/client-balance';
import { StatementRow } from '@/components/balances/statement-row';
import { StatementButton } from '@/components/reports/share-buttons';
import { ClearPeriodChip } from '@/components/stock/clear-period-chip';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListHeader } from '@/components/ui/list-header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { GroupLabel } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocalQuery, useRow } from '@/hooks/use-local-query';
import {
  getClientStatement,
  STATEMENT_TABLES,
  type StatementEntry,
} from '@/lib/balances/statement';
import { clients } from '@/lib/db/schema/clients';
import type { Period } from '@/lib/finance/period';

type Props = StaticScreenProps<{ clientId: string; period?: Period }>;

export function ClientStatementScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const [period, setPeriod] = useState(route.params.period);
  const { data: client } = useRow(clients, clientId);
  const query = useLocalQuery({
    key: ['clientStatement', clientId],
    tables: STATEMENT_TABLES,
    read: (db) => getClientStatement(db, clientId),
  });
  const isInPeriod = ({ date }: StatementEntry): boolean =>
    !period || (date >= period.startDate && date <= period.endDate);

  const subtitle = (
    <Text variant="caption" color="secondaryText" numberOfLines={1}>
      {client === null ? t('clients.deletedClient') : client?.name}
    </Text>
  );
  const header = (
    <ListHeader>
      <Card>
        <ClientBalance clientId={clientId} />
      </Card>
      {period && <ClearPeriodChip period={period} onClear={() => setPeriod(undefined)} />}
      <GroupLabel title={t('balances.statement.entries')} />
    </ListHeader>
  );
  const emptyState = (
    <EmptyState
      icon="text-box-outline"
      title={t(period ? 'stock.emptyPeriod' : 'balances.statement.empty.title')}
      message={t('balances.statement.empty.message')}
    />
  );
  return (
    <Screen
      title={t('balances.statement.title')}
      subtitle={subtitle}
      actions={<StatementButton clientId={clientId} period={period} />}
    >
      <QueryView query={query}>
        {(entries) => (
          <List
            data={entries.filter(isInPeriod).reverse()}
            keyExtractor={(entry) => entry.source_id}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => <StatementRow entry={item} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
