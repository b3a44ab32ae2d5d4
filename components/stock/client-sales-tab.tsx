import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientTab } from '@/components/clients/card/client-tab';
import { HistoryList } from '@/components/clients/card/history-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/stack';
import type { Client } from '@/lib/db/schema/clients';
import { documents } from '@/lib/db/schema/stock';
import {
  countDocuments,
  DOCUMENT_SUMMARY_TABLES,
  listDocuments,
} from '@/lib/stock/document-queries';

import { DocumentRow } from './document-row';

function ClientSales({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clientId = client.id;
  return (
    <Column gap="sm">
      {!client.archived && (
        <Button
          variant="tonal"
          icon="cart-outline"
          label={t('stock.documents.newTitle.sale')}
          onPress={() => navigation.navigate('DocumentEditor', { kind: 'sale', clientId })}
        />
      )}
      <HistoryList
        queryKey={['clientSales', clientId]}
        tables={DOCUMENT_SUMMARY_TABLES}
        readItems={(db, limit) => listDocuments(db, { clientId }, limit)}
        renderItem={(sale) => <DocumentRow document={sale} hidesCounterparty />}
        emptyState={
          <EmptyState
            icon="cart-outline"
            title={t('stock.documents.empty.sale')}
            message={t('stock.documents.empty.clientMessage')}
          />
        }
      />
    </Column>
  );
}

export const salesTab: ClientTab = {
  labelKey: 'stock.documents.filters.sale',
  tables: [documents],
  countItems: (db, clientId) => countDocuments(db, { clientId }),
  Content: ClientSales,
};
