import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { FieldRow } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';
import { FormAmountField, FormTextField } from '@/components/ui/text-field';
import type { ProductFormValues } from '@/lib/stock/product-form';
import { formatUnit, STANDARD_UNITS } from '@/lib/stock/quantity';

export function ProductStockFields({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ProductFormValues>();
  const [unit, currency] = useWatch({ control, name: ['unit', 'currency'] });
  return (
    <>
      <FormTextField
        control={control}
        name="unit"
        label={t('stock.products.unit')}
        autoCapitalize="none"
      />
      <Row gap="sm" wrap>
        {STANDARD_UNITS.map((standardUnit) => (
          <Chip
            key={standardUnit}
            label={formatUnit(standardUnit, 1)}
            selected={standardUnit === unit}
            onPress={() =>
              setValue('unit', standardUnit, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </Row>
      {isNew && (
        <FieldRow>
          <FormAmountField
            fill
            control={control}
            name="openingStock.qty"
            label={t('stock.movementKinds.opening')}
            placeholder="0"
            suffix={formatUnit(unit)}
          />
          <FormAmountField
            fill
            control={control}
            name="openingStock.unit_cost"
            label={t('stock.adjustments.cost')}
            currency={currency}
          />
        </FieldRow>
      )}
      <FormAmountField
        control={control}
        name="low_stock_qty"
        label={t('stock.products.lowStock')}
        hint={t('stock.products.lowStockHint')}
        suffix={formatUnit(unit)}
      />
    </>
  );
}
