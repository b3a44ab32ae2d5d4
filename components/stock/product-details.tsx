import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StoredPhotosSection } from '@/components/attachments/photos-section';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListHeader } from '@/components/ui/list-header';
import { QueryView } from '@/components/ui/query-view';
import { GroupLabel } from '@/components/ui/section';
import { usePagedRows } from '@/hooks/use-paged-rows';
import { clients } from '@/lib/db/schema/clients';
import type { Period } from '@/lib/finance/period';
import { listProductHistory } from '@/lib/stock/product-history';
import { STOCK_TABLES, type StockedProduct } from '@/lib/stock/products';

import { ClearPeriodChip } from './clear-period-chip';
import { MovementRow } from './movement-row';
import { ProductSummary } from './product-summary';
import { StockCard } from './stock-card';

interface ProductDetailsProps {
  product: StockedProduct;
  initialPeriod?: Period;
}

export function ProductDetails({ product, initialPeriod }: ProductDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState(initialPeriod);
  const productId = product.id;
  const { query, loadMore } = usePagedRows({
    key: ['productHistory', productId, period],
    tables: [...STOCK_TABLES, clients],
    read: (db, limit) => listProductHistory(db, { productId, period }, limit),
  });

  const emptyState = product.hasMovements ? (
    <EmptyState icon="history" title={t('stock.emptyPeriod')} />
  ) : (
    <EmptyState
      icon="history"
      title={t('stock.products.emptyHistory.title')}
      message={t('stock.products.emptyHistory.message')}
      action={{
        label: t('stock.products.emptyHistory.action'),
        onPress: () => navigation.navigate('AdjustmentEditor', { productId }),
      }}
    />
  );
  return (
    <List
      data={query.data}
      keyExtractor={(entry) => `${entry.source_id} ${entry.line_index}`}
      onEndReached={loadMore}
      ListHeaderComponent={
        <ListHeader>
          <ProductSummary product={product} />
          <StockCard product={product} />
          <StoredPhotosSection ownerType="product" ownerId={productId} />
          {period && <ClearPeriodChip period={period} onClear={() => setPeriod(undefined)} />}
          <GroupLabel title={t('stock.products.history')} />
        </ListHeader>
      }
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      renderItem={({ item }) => (
        <MovementRow movement={item} unit={product.unit} detail={item.counterpartyName} />
      )}
    />
  );
}
