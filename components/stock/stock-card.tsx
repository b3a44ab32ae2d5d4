import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/amount-line';
import { Card, Divider } from '@/components/ui/card';
import { Headline } from '@/components/ui/headline';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { calculateMarginPercent, getStockWarning, type StockedProduct } from '@/lib/stock/products';
import { formatQuantity } from '@/lib/stock/quantity';
import { formatUnitPrice } from '@/lib/stock/unit-price';

import { StockBadge } from './stock-badge';

export function StockCard({ product }: { product: StockedProduct }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, locale } = useFormatter();
  const { currency, average_value_minor: totalMinor, average_qty_milli: qtyMilli } = product;
  const quantity = formatQuantity(product.stock_qty_milli, product.unit, locale);
  const warning = getStockWarning(product);
  const percent = calculateMarginPercent(product);
  return (
    <Card>
      <Row gap="md">
        <Column fill accessible role="group" aria-label={t('stock.products.inStock', { quantity })}>
          <Text variant="caption" color="secondaryText">
            {t('stock.products.stock')}
          </Text>
          <Headline color={warning === 'negative' ? 'error' : 'text'}>{quantity}</Headline>
        </Column>
        {warning && <StockBadge warning={warning} />}
      </Row>
      <Divider />
      <AmountLine
        label={t('stock.products.averageCost')}
        amount={formatUnitPrice({ totalMinor, qtyMilli, currency }, locale)}
      />
      <AmountLine
        label={t('stock.products.margin')}
        amount={percent === null ? '—' : t('stock.products.marginPercent', { percent })}
      />
      <AmountLine
        label={t('stock.products.stockValue')}
        amount={formatMoney(product.stock_value_minor, currency)}
      />
    </Card>
  );
}
