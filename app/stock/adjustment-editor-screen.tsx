import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustmentEditor } from '@/components/stock/adjustment-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useLocalQuery } from '@/hooks/use-local-query';
import { findRow } from '@/lib/db/find-row';
import { documents, products } from '@/lib/db/schema/stock';
import { getProduct } from '@/lib/stock/products';

type Props = StaticScreenProps<{ productId: string; documentId?: string }>;

export function AdjustmentEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { productId, documentId } = route.params;
  const title = t(documentId ? 'stock.adjustments.editTitle' : 'stock.adjustments.title');
  const query = useLocalQuery({
    key: ['adjustmentEditor', productId, documentId],
    tables: [products, documents],
    read: async (db) => ({
      product: await getProduct(db, productId),
      savedDocument: documentId ? await findRow(db, documents, documentId) : null,
    }),
  });
  return (
    <EditorLoader title={title} query={query}>
      {(data) => <AdjustmentEditor title={title} documentId={documentId} {...data} />}
    </EditorLoader>
  );
}
