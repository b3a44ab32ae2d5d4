import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotosSection } from '@/components/attachments/photos-section';
import { Card } from '@/components/ui/card';
import { CURRENCY_OPTIONS } from '@/components/ui/currency-options';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FieldRow } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { FormSelectField } from '@/components/ui/select-field';
import { FormAmountField, FormTextField } from '@/components/ui/text-field';
import { usePhotoDraft } from '@/hooks/attachments/use-photo-draft';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { products } from '@/lib/db/schema/stock';
import {
  buildProductFields,
  createProductSchema,
  type ProductFormValues,
} from '@/lib/stock/product-form';
import type { StockedProduct } from '@/lib/stock/products';
import { saveProduct } from '@/lib/stock/save-product';

import { ProductIconPicker } from './product-icon-picker';
import { ProductStockFields } from './product-stock-fields';

const NEW_PRODUCT = { unit: 'piece', icon: 'box', sale_price: '', low_stock_qty: '' } as const;

interface ProductEditorProps {
  title: string;
  productId: string | undefined;
  product?: StockedProduct;
  initialName?: string;
}

export function ProductEditor({
  title,
  productId,
  product,
  initialName = '',
}: ProductEditorProps): ReactElement {
  const { t } = useTranslation();
  const photos = usePhotoDraft('product', productId);
  const { locale } = useFormatter();
  const currency = useProfile().base_currency;
  const date = useToday();
  const fields = product
    ? buildProductFields(product, locale)
    : { ...NEW_PRODUCT, name: initialName, currency };
  const editor = useEditorForm({
    schema: (values: ProductFormValues) => createProductSchema(values, locale),
    defaultValues: { ...fields, openingStock: { reason: 'opening', date, qty: '', unit_cost: '' } },
    hasExternalEdits: photos.isDirty,
    editedRow: { table: products, id: productId },
    onSave: (input) => photos.saveWithOwner((writer) => saveProduct(writer, input, productId)),
  });
  const { control } = editor.form;

  return (
    <EditorScreen title={title} editor={editor}>
      <Section title={t('stock.products.detailsSection')}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            placeholder={t('stock.products.namePlaceholder')}
            autoFocus={!product}
          />
          <FieldRow>
            <FormAmountField
              fill
              control={control}
              name="sale_price"
              label={t('stock.products.salePrice')}
              placeholder={t('stock.optional')}
            />
            <FormSelectField
              fill
              control={control}
              name="currency"
              label={t('common.currency')}
              options={CURRENCY_OPTIONS}
              disabled={product?.hasMovements}
              hint={product?.hasMovements ? t('stock.products.currencyFixed') : undefined}
            />
          </FieldRow>
          <Controller
            control={control}
            name="icon"
            render={({ field }) => (
              <ProductIconPicker value={field.value} onChange={field.onChange} />
            )}
          />
        </Card>
      </Section>
      <Section title={t('stock.products.stockSection')}>
        <Card>
          <ProductStockFields isNew={!product} />
        </Card>
      </Section>
      <PhotosSection collection={photos} />
    </EditorScreen>
  );
}
