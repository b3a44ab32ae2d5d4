import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaleReceiptButton } from '@/components/reports/share-buttons';
import { DocumentDetails } from '@/components/stock/document-details';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useDeleteDocument } from '@/hooks/stock/use-delete-document';
import { useDocuments } from '@/hooks/stock/use-documents';

type Props = StaticScreenProps<{ documentId: string }>;

/** Shows a sale or a purchase. An adjustment opens in its editor instead. */
export function DocumentDetailScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDocument = useDeleteDocument();
  const { documentId } = route.params;
  const { query } = useDocuments({ documentId });
  const document = query.data?.[0];

  if (!document || document.kind === 'adjustment') {
    return (
      <Screen title={t('common.details')}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="cart-remove"
              title={t('stock.documents.deleted.title')}
              message={t('stock.documents.deleted.message')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const { kind } = document;
  const actions = (
    <>
      {kind === 'sale' && <SaleReceiptButton sale={document} />}
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={t(`stock.documents.editTitle.${kind}`)}
        onPress={() => navigation.navigate('DocumentEditor', { kind, documentId })}
      />
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel={t('common.delete')}
        onPress={async () => {
          if (await deleteDocument(document)) navigation.goBack();
        }}
      />
    </>
  );
  return (
    <Screen title={t(`stock.movementKinds.${kind}`)} actions={actions}>
      <DocumentDetails document={document} />
    </Screen>
  );
}
