import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { FormAmountField } from '@/components/ui/text-field';
import { SIZES } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import type { DocumentFormValues } from '@/lib/stock/document-form';
import { calculateDependentText } from '@/lib/stock/line-form';
import type { StockedProduct } from '@/lib/stock/products';
import { formatQuantity, parseQuantity, toMilli } from '@/lib/stock/quantity';

import { PRODUCT_ICONS } from './stock-icons';

const LINE_FIELDS = ['qty', 'price', 'total'] as const;

interface LineFieldsProps {
  index: number;
  product: StockedProduct;
  stockQtyMilli: number;
  onRemove: () => void;
}

export function LineFields({
  index,
  product,
  stockQtyMilli,
  onRemove,
}: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { control, getValues, getFieldState, setValue } = useFormContext<DocumentFormValues>();
  const isNarrow = useIsNarrowWindow();
  const path = `lines.${index}` as const;
  const [kind, qtyText] = useWatch({ control, name: ['kind', `${path}.qty`] });
  const qty = parseQuantity(qtyText, locale);
  const exceedsStock = kind === 'sale' && qty !== null && toMilli(qty) > stockQtyMilli;
  const quantity = formatQuantity(stockQtyMilli, product.unit, locale);

  function updateDependentField(editedField: (typeof LINE_FIELDS)[number]): void {
    if (editedField !== 'qty') setValue(`${path}.typedField`, editedField);
    const line = getValues(path);
    const name = `${path}.${line.typedField === 'price' ? 'total' : 'price'}` as const;
    const text = calculateDependentText(line, getValues('currency'), locale);
    setValue(name, text, { shouldValidate: getFieldState(name).invalid });
  }

  return (
    <Column role="group" aria-label={product.name} gap="sm">
      <Row gap="md">
        <IconTile icon={PRODUCT_ICONS[product.icon]} size={SIZES.compactControl} />
        <Column fill>
          <Text variant="rowTitle">{product.name}</Text>
          <Text variant="caption" color="secondaryText">
            {t('stock.products.inStock', { quantity })}
          </Text>
        </Column>
        <IconButton
          icon="minus"
          color="secondaryText"
          accessibilityLabel={t('stock.documents.removeLine', { name: product.name })}
          onPress={onRemove}
        />
      </Row>
      <Row wrap={isNarrow} gap="sm" align="flex-start">
        {LINE_FIELDS.map((field) => (
          <FormAmountField
            key={field}
            fill
            control={control}
            name={`${path}.${field}`}
            label={t(`stock.documents.lineFields.${field}`)}
            onChangeText={() => updateDependentField(field)}
          />
        ))}
      </Row>
      {exceedsStock && (
        <InlineNotice
          title={t('stock.documents.beyondStock')}
          message={t('stock.documents.beyondStockMessage')}
        />
      )}
    </Column>
  );
}
