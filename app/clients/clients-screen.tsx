import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientRow } from '@/components/clients/client-row';
import type { ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { NoResults } from '@/components/ui/no-results';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useClientSearch } from '@/hooks/clients/use-client-search';
import type { Client } from '@/lib/db/schema/clients';

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { result, loadMore } = useClientSearch(query);
  const addClient = (): void => navigation.navigate('ClientEditor');
  const addAction: ButtonProps = { label: t('clients.add'), icon: 'plus', onPress: addClient };

  function renderClients(clients: Client[]): ReactElement {
    if (clients.length > 0) {
      return (
        <List
          data={clients}
          keyExtractor={(client) => client.id}
          onEndReached={loadMore}
          renderItem={({ item }) => (
            <ClientRow
              client={item}
              onPress={() => navigation.navigate('ClientEditor', { clientId: item.id })}
            />
          )}
        />
      );
    }
    if (query)
      return <NoResults query={query} onClear={() => setQuery('')} createAction={addAction} />;
    return (
      <EmptyState
        icon="account-multiple-outline"
        title={t('clients.empty.title')}
        message={t('clients.empty.message')}
        action={addAction}
      />
    );
  }

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.Clients')}
      actions={
        <IconButton
          icon="plus"
          variant="primary"
          accessibilityLabel={t('clients.newTitle')}
          onPress={addClient}
        />
      }
      toolbar={
        <SearchField placeholder={t('clients.search')} value={query} onChangeText={setQuery} />
      }
    >
      <QueryView query={result}>{renderClients}</QueryView>
    </Screen>
  );
}
