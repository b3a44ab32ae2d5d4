import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useLocalQuery } from '@/hooks/use-local-query';
import { listRecentClients } from '@/lib/clients/queries';
import { appointments } from '@/lib/db/schema/appointments';
import { type Client, clients } from '@/lib/db/schema/clients';
import { getCurrentInstant } from '@/lib/time/instant';

import { ClientSearchResults } from './client-search-results';
import { NewClientSheet } from './new-client-sheet';

interface ClientPickerSheetProps {
  onSelect: (client: Client) => void;
  onDismiss: () => void;
}

export function ClientPickerSheet({ onSelect, onDismiss }: ClientPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const recentQuery = useLocalQuery({
    key: ['clients', 'recent'],
    tables: [appointments, clients],
    read: (db) => listRecentClients(db, getCurrentInstant()),
  });

  if (isCreating) {
    return (
      <NewClientSheet
        nameOrPhone={query}
        onCreate={onSelect}
        onDismiss={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet fullHeight title={t('clients.picker.title')} onDismiss={onDismiss}>
      <SearchField placeholder={t('clients.search')} value={query} onChangeText={setQuery} />
      <Button
        variant="tonal"
        icon="account-plus-outline"
        label={t('clients.newTitle')}
        onPress={() => setIsCreating(true)}
      />
      {!recentQuery.isPending && (
        <ClientSearchResults
          query={query}
          recentClients={query ? [] : recentQuery.data}
          onSelect={onSelect}
        />
      )}
    </Sheet>
  );
}
