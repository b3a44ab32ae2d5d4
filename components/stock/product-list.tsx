import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListHeader } from '@/components/ui/list-header';
import { NoResults } from '@/components/ui/no-results';
import { GroupLabel } from '@/components/ui/section';
import { getStockWarning, searchProducts, type StockedProduct } from '@/lib/stock/products';

import { NewDocumentButtons } from './new-document-buttons';
import { ProductRow } from './product-row';

interface ProductListProps {
  allProducts: StockedProduct[];
  isArchived: boolean;
  query: string;
  onClearQuery: () => void;
}

export function ProductList({ isArchived, query, ...props }: ProductListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = query.trim();
  const products = searchProducts(props.allProducts, { query, isArchived });
  const restockCount = products.filter(getStockWarning).length;
  const addAction = {
    icon: 'plus',
    label: t('stock.products.add'),
    onPress: () => navigation.navigate('ProductEditor', { name }),
  } as const;

  if (products.length === 0 && name) {
    return <NoResults query={name} onClear={props.onClearQuery} createAction={addAction} />;
  }
  if (products.length === 0) {
    const textKey = isArchived ? 'emptyArchive' : 'empty';
    return (
      <EmptyState
        icon={isArchived ? 'archive-outline' : 'package-variant-closed'}
        title={t(`stock.products.${textKey}.title`)}
        message={t(`stock.products.${textKey}.message`)}
        action={isArchived ? undefined : addAction}
      />
    );
  }
  return (
    <List
      data={products}
      keyExtractor={(product) => product.id}
      ListHeaderComponent={
        <ListHeader>
          {!isArchived && <NewDocumentButtons />}
          <GroupLabel
            title={t('stock.products.count', { count: products.length })}
            detail={restockCount ? t('stock.products.restockCount', { count: restockCount }) : ''}
          />
        </ListHeader>
      }
      renderItem={({ item }) => (
        <ProductRow
          product={item}
          onPress={() => navigation.navigate('ProductCard', { productId: item.id })}
        />
      )}
    />
  );
}
