import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductDetails } from '@/components/stock/product-details';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/screen-skeletons';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useSetArchived } from '@/hooks/use-set-archived';
import { products } from '@/lib/db/schema/stock';
import type { Period } from '@/lib/finance/period';
import { getProduct } from '@/lib/stock/products';

type Props = StaticScreenProps<{ productId: string; period?: Period }>;

export function ProductCardScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setArchived = useSetArchived(products);
  const { productId, period } = route.params;
  const query = useLocalQuery({
    key: ['products', productId],
    tables: [products],
    read: (db) => getProduct(db, productId),
  });
  const product = query.data;

  const actions = product && (
    <>
      <IconButton
        icon="pencil-outline"
        accessibilityLabel={t('stock.products.editTitle')}
        onPress={() => navigation.navigate('ProductEditor', { productId })}
      />
      <IconButton
        icon={product.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
        accessibilityLabel={t(product.archived ? 'common.restore' : 'common.archive')}
        onPress={() => setArchived(product, !product.archived)}
      />
    </>
  );
  return (
    <Screen title={t('stock.products.title')} actions={actions}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(loadedProduct) => <ProductDetails product={loadedProduct} initialPeriod={period} />}
      </QueryView>
    </Screen>
  );
}
