import { unionBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { SheetList } from '@/components/ui/sheet-list';
import { useClientSearch } from '@/hooks/clients/use-client-search';
import type { Client } from '@/lib/db/schema/clients';

import { ClientRow } from './client-row';

interface ClientSearchResultsProps {
  query: string;
  /** Listed first, with a badge. */
  recentClients?: Client[];
  excludedId?: string;
  onSelect: (client: Client) => void;
}

/** The active clients that match `query`, inside a full-height Sheet. */
export function ClientSearchResults(props: ClientSearchResultsProps): ReactElement {
  const { query, recentClients = [], excludedId, onSelect } = props;
  const { t } = useTranslation();
  const { query: resultsQuery, loadMore } = useClientSearch(query);
  const emptyTitle = query ? t('common.noResults', { query }) : t('clients.picker.empty');
  const recentBadge = <Badge icon="history" label={t('clients.picker.recent')} />;
  return (
    <QueryView query={resultsQuery}>
      {(clients) => (
        <SheetList
          data={unionBy(recentClients, clients, ({ id }) => id).filter(
            ({ id }) => id !== excludedId,
          )}
          keyExtractor={(client) => client.id}
          onEndReached={loadMore}
          renderItem={({ item: client }) => (
            <ClientRow
              plain
              client={client}
              trailing={recentClients.includes(client) && recentBadge}
              onPress={() => onSelect(client)}
            />
          )}
          ListEmptyComponent={<EmptyState icon="account-search-outline" title={emptyTitle} />}
        />
      )}
    </QueryView>
  );
}
