import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { Product } from '@/lib/db/schema/stock';
import { formatUnit } from '@/lib/stock/quantity';
import { toPlainSpaces } from '@/lib/text/plain-spaces';

import { MOVEMENT_ICONS, PRODUCT_ICONS } from './stock-icons';

const ICON_TILE_SIZE = 56;

function ProductActions({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      {(['sale', 'purchase'] as const).map((kind) => (
        <Button
          key={kind}
          fill
          variant="tonal"
          icon={MOVEMENT_ICONS[kind]}
          label={t(`stock.products.actions.${kind}`)}
          onPress={() => navigation.navigate('DocumentEditor', { kind, productId })}
        />
      ))}
      <Button
        fill
        variant="tonal"
        icon="plus-minus-variant"
        label={t('stock.products.actions.adjustment')}
        onPress={() => navigation.navigate('AdjustmentEditor', { productId })}
      />
    </Row>
  );
}

export function ProductSummary({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const price = toPlainSpaces(formatMoney(product.sale_price_minor, product.currency));
  return (
    <Card gap="lg">
      <Row gap="md">
        <IconTile icon={PRODUCT_ICONS[product.icon]} size={ICON_TILE_SIZE} />
        <Column fill>
          <CardTitle role="heading">{product.name}</CardTitle>
          <Text color="secondaryText">
            {product.sale_price_minor > 0
              ? t('stock.products.pricePerUnit', { price, unit: formatUnit(product.unit, 1) })
              : t('stock.products.notForSale')}
          </Text>
        </Column>
        {product.archived && <Badge label={t('common.archived')} color="secondaryText" />}
      </Row>
      {!product.archived && <ProductActions productId={product.id} />}
    </Card>
  );
}
