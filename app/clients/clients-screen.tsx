import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientFilterBar } from '@/components/clients/client-filter-bar';
import { ClientList } from '@/components/clients/client-list';
import { EmptyClientList } from '@/components/clients/empty-client-list';
import { ImportSourceSheet } from '@/components/imports/import-source-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useClientCounts } from '@/hooks/clients/use-client-counts';
import { useClientSearch } from '@/hooks/clients/use-client-search';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { ACTIVE_CLIENTS_FILTER } from '@/lib/clients/filters';
import type { ClientSortOrder } from '@/lib/clients/queries';
import type { DeviceSetting } from '@/lib/settings/device-settings';

const SORT_ORDER_SETTING: DeviceSetting<ClientSortOrder> = {
  key: 'clients.sortOrder',
  defaultValue: 'name',
};

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ACTIVE_CLIENTS_FILTER);
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);
  const [sortOrder, setSortOrder] = useDeviceSetting(SORT_ORDER_SETTING);
  const { query: resultsQuery, loadMore } = useClientSearch(query, { filter, sortOrder });
  const hasClients = useClientCounts()?.some((count) => count > 0) ?? true;
  const isFiltered = query !== '' || filter !== ACTIVE_CLIENTS_FILTER;

  function clearFilters(): void {
    setQuery('');
    setFilter(ACTIVE_CLIENTS_FILTER);
  }

  const openImportSheet = (): void => setIsImportSheetOpen(true);
  const actions = (
    <>
      <IconButton
        icon="account-clock-outline"
        accessibilityLabel={t('insights.due.title')}
        onPress={() => navigation.navigate('DueClients')}
      />
      <IconButton
        icon="account-arrow-down-outline"
        accessibilityLabel={t('imports.action')}
        onPress={openImportSheet}
      />
      <IconButton
        icon="plus"
        variant="primary"
        accessibilityLabel={t('clients.newTitle')}
        onPress={() => navigation.navigate('ClientEditor')}
      />
    </>
  );
  const searchControls = (hasClients || isFiltered) && (
    <>
      <SearchField placeholder={t('clients.search')} value={query} onChangeText={setQuery} />
      <ClientFilterBar
        filter={filter}
        sortOrder={sortOrder}
        onFilterChange={setFilter}
        onSortOrderChange={setSortOrder}
      />
    </>
  );

  return (
    <Screen kind="tab" title={t('common.tabs.Clients')} actions={actions} toolbar={searchControls}>
      <QueryView query={resultsQuery}>
        {(clients) =>
          clients.length > 0 ? (
            <ClientList
              clients={clients}
              sortOrder={sortOrder}
              isSearching={query !== ''}
              onEndReached={loadMore}
            />
          ) : (
            <EmptyClientList
              query={query}
              isFiltered={isFiltered}
              onClear={clearFilters}
              onImport={openImportSheet}
            />
          )
        }
      </QueryView>
      {isImportSheetOpen && <ImportSourceSheet onDismiss={() => setIsImportSheetOpen(false)} />}
    </Screen>
  );
}
