import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientSearchResults } from '@/components/clients/client-search-results';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import type { Client } from '@/lib/db/schema/clients';

interface MergePickerSheetProps {
  target: Client;
  onSelect: (source: Client) => void;
  onDismiss: () => void;
}

export function MergePickerSheet({
  target,
  onSelect,
  onDismiss,
}: MergePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Sheet
      fullHeight
      title={t('clients.merge.action')}
      subtitle={t('clients.merge.pickerHint', { name: target.name })}
      onDismiss={onDismiss}
    >
      <SearchField placeholder={t('clients.search')} value={query} onChangeText={setQuery} />
      <ClientSearchResults query={query} excludedId={target.id} onSelect={onSelect} />
    </Sheet>
  );
}
