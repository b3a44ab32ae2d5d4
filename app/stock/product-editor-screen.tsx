import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductEditor } from '@/components/stock/product-editor';
import { EditorLoader } from '@/components/ui/editor-screen';
import { useProducts } from '@/hooks/stock/use-products';

type Props = StaticScreenProps<{ productId?: string; name?: string } | undefined>;

export function ProductEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { productId, name } = route.params ?? {};
  const title = t(productId ? 'stock.products.editTitle' : 'stock.products.newTitle');
  return (
    <EditorLoader title={title} query={useProducts()}>
      {(allProducts) => (
        <ProductEditor
          title={title}
          productId={productId}
          product={allProducts.find(({ id }) => id === productId)}
          initialName={name}
        />
      )}
    </EditorLoader>
  );
}
