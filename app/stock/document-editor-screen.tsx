import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentEditor } from '@/components/stock/document-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useLocalQuery } from '@/hooks/use-local-query';
import { PAYMENT_CONTEXT_TABLES } from '@/lib/balances/payment-context';
import { findRow } from '@/lib/db/find-row';
import { products } from '@/lib/db/schema/stock';
import { loadDocumentContext } from '@/lib/stock/document-form';
import type { TradeKind } from '@/lib/stock/save-document';

type Props = StaticScreenProps<{
  kind: TradeKind;
  documentId?: string;
  clientId?: string;
  appointmentId?: string;
  productId?: string;
}>;

export function DocumentEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { productId, ...options } = route.params;
  const { kind, documentId } = options;
  const title = t(`stock.documents.${documentId ? 'editTitle' : 'newTitle'}.${kind}`);
  const query = useLocalQuery({
    key: ['documentEditor', documentId, productId],
    tables: PAYMENT_CONTEXT_TABLES,
    read: async (db) => ({
      context: await loadDocumentContext(db, documentId),
      product: productId ? await findRow(db, products, productId) : null,
    }),
  });
  return (
    <EditorLoader title={title} query={query}>
      {(data) => <DocumentEditor title={title} {...options} {...data} />}
    </EditorLoader>
  );
}
