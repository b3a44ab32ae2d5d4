import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateNotice } from '@/components/clients/duplicate-notice';
import { useDuplicateClient } from '@/hooks/clients/use-duplicate-client';
import { useMergeClients } from '@/hooks/clients/use-merge-clients';
import type { Client } from '@/lib/db/schema/clients';

export function MergeSuggestion({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const duplicate = useDuplicateClient(client, client.id);
  const mergeIntoClient = useMergeClients(client);
  if (!duplicate) return null;
  return (
    <DuplicateNotice
      duplicate={duplicate}
      action={{ label: t('clients.merge.confirm'), onPress: () => mergeIntoClient(duplicate) }}
    />
  );
}
