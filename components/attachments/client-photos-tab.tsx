import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientTab } from '@/components/clients/card/client-tab';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { usePhotos } from '@/hooks/attachments/use-photos';
import { countAttachments } from '@/lib/attachments/queries';
import { attachments } from '@/lib/db/schema/attachments';
import type { Client } from '@/lib/db/schema/clients';

import { PhotoGrid } from './photo-grid';

function ClientPhotos({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const collection = usePhotos('client', client.id);
  return (
    <Column gap="md">
      {collection.query.data?.length === 0 && (
        <Text color="secondaryText">{t('attachments.noClientPhotos')}</Text>
      )}
      <PhotoGrid collection={collection} columnCount={3} />
    </Column>
  );
}

export const photosTab: ClientTab = {
  labelKey: 'attachments.title',
  tables: [attachments],
  countItems: countAttachments,
  Content: ClientPhotos,
};
