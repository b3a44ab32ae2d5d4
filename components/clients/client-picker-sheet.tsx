import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { SheetList } from '@/components/ui/sheet-list';
import { useClientSearch } from '@/hooks/clients/use-client-search';
import type { Client } from '@/lib/db/schema/clients';

import { ClientRow } from './client-row';
import { NewClientSheet } from './new-client-sheet';

interface ClientPickerSheetProps {
  onSelect: (client: Client) => void;
  onDismiss: () => void;
}

export function ClientPickerSheet({ onSelect, onDismiss }: ClientPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const { result, loadMore } = useClientSearch(query);

  if (isCreating) {
    return (
      <NewClientSheet
        nameOrPhone={query}
        onCreate={onSelect}
        onDismiss={() => setIsCreating(false)}
      />
    );
  }
  const emptyTitle = query ? t('common.noResults', { query }) : t('clients.empty.title');
  return (
    <Sheet fullHeight title={t('clients.picker.title')} onDismiss={onDismiss}>
      <SearchField placeholder={t('clients.search')} value={query} onChangeText={setQuery} />
      <Button
        variant="tonal"
        icon="account-plus-outline"
        label={t('clients.newTitle')}
        onPress={() => setIsCreating(true)}
      />
      <QueryView query={result}>
        {(clients) => (
          <SheetList
            data={clients}
            keyExtractor={(client) => client.id}
            onEndReached={loadMore}
            renderItem={({ item }) => (
              <ClientRow plain client={item} onPress={() => onSelect(item)} />
            )}
            ListEmptyComponent={<EmptyState icon="account-search-outline" title={emptyTitle} />}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
