import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { getStockWarning, type StockedProduct } from '@/lib/stock/products';
import { formatQuantity } from '@/lib/stock/quantity';

import { StockBadge } from './stock-badge';
import { PRODUCT_ICONS } from './stock-icons';

interface ProductRowProps {
  product: StockedProduct;
  plain?: boolean;
  onPress?: () => void;
}

export function ProductRow({ product, ...rowProps }: ProductRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, locale } = useFormatter();
  const { name, sale_price_minor, currency } = product;
  const quantity = formatQuantity(product.stock_qty_milli, product.unit, locale);
  const stockText = t('stock.products.inStock', { quantity });
  const priceText = sale_price_minor > 0 ? formatMoney(sale_price_minor, currency) : undefined;
  const warning = getStockWarning(product);
  const warningText = warning && t(`stock.warnings.${warning}`);
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={PRODUCT_ICONS[product.icon]} size={SIZES.touchTarget} />}
      title={name}
      subtitle={stockText}
      trailing={warning && <StockBadge warning={warning} />}
      amount={priceText}
      accessibilityLabel={compact([name, stockText, warningText, priceText]).join(', ')}
    />
  );
}
