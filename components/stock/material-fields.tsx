import type { ReactElement } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { InputBox } from '@/components/ui/input-box';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useProducts } from '@/hooks/stock/use-products';
import { useFormatter } from '@/hooks/use-formatter';
import { type MaterialsForm, MAX_LINE_COUNT } from '@/lib/stock/materials-form';
import type { StockedProduct } from '@/lib/stock/products';
import { formatQuantity, formatUnit } from '@/lib/stock/quantity';

import { AddProductButton } from './add-product-button';

interface MaterialRowProps {
  index: number;
  product: StockedProduct;
  onRemove: () => void;
}

function MaterialRow({ index, product, onRemove }: MaterialRowProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { control } = useFormContext<MaterialsForm>();
  const { field, fieldState } = useController({ control, name: `materials.${index}.qty` });
  const { ref, value, onChange } = field;
  const { name, unit } = product;
  const error = fieldState.error?.message;
  const quantity = formatQuantity(product.stock_qty_milli, unit, locale);
  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'secondaryText'}
        >
          {error ?? t('stock.products.inStock', { quantity })}
        </Text>
      </Column>
      <View style={styles.quantity}>
        <InputBox
          ref={ref}
          aria-label={t('stock.materials.quantityOf', { name })}
          inputMode="decimal"
          selectTextOnFocus
          suffix={formatUnit(unit)}
          invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
        />
      </View>
      <IconButton
        icon="minus"
        color="secondaryText"
        accessibilityLabel={t('stock.documents.removeLine', { name })}
        onPress={onRemove}
      />
    </Row>
  );
}

/** Edits a list of materials. It needs a FormProvider whose values are a MaterialsForm. */
export function MaterialFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<MaterialsForm>();
  const { fields, append, remove } = useFieldArray({ control, name: 'materials' });
  const { data: allProducts = [] } = useProducts();
  return (
    <Column gap="sm">
      {fields.map(({ id, product_id }, index) => {
        const product = allProducts.find((candidate) => candidate.id === product_id);
        if (!product) return null;
        return (
          <MaterialRow key={id} index={index} product={product} onRemove={() => remove(index)} />
        );
      })}
      {fields.length < MAX_LINE_COUNT && (
        <Row>
          <AddProductButton
            label={t('stock.materials.add')}
            onSelect={(product) => append({ product_id: product.id, service_id: null, qty: '1' })}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ quantity: { width: '36%' } });
