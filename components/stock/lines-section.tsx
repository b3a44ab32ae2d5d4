import { Fragment, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Card, Divider } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { TotalRow } from '@/components/ui/total-row';
import { useProducts } from '@/hooks/stock/use-products';
import { useFormatter } from '@/hooks/use-formatter';
import type { StockDocument } from '@/lib/db/schema/stock';
import { type DocumentFormValues, getAvailableQuantity } from '@/lib/stock/document-form';
import { buildNewLine } from '@/lib/stock/line-form';
import type { StockedProduct } from '@/lib/stock/products';

import { AddProductButton } from './add-product-button';
import { LineFields } from './line-fields';

interface LinesSectionProps {
  totalText: string;
  savedSale: StockDocument | null;
}

export function LinesSection({ totalText, savedSale }: LinesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { control, getValues, setFocus } = useFormContext<DocumentFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });
  const { data: allProducts = [] } = useProducts();
  const error = errors.lines?.root?.message ?? errors.lines?.message;

  /** A product has one line, so that its quantity can be compared with its stock. */
  function addLine(product: StockedProduct): void {
    const index = fields.findIndex((line) => line.product_id === product.id);
    if (index !== -1) return setFocus(`lines.${index}.qty`);
    const line = buildNewLine(product, getValues(), locale);
    append(line, { shouldFocus: line.price === '' });
  }

  return (
    <Section title={t('stock.documents.linesSection')}>
      <Card>
        {fields.map(({ id, product_id }, index) => {
          const product = allProducts.find((candidate) => candidate.id === product_id);
          if (!product) return null;
          return (
            <Fragment key={id}>
              <LineFields
                index={index}
                product={product}
                stockQtyMilli={getAvailableQuantity(product, savedSale)}
                onRemove={() => remove(index)}
              />
              <Divider />
            </Fragment>
          );
        })}
        <TotalRow emphasis="section" amount={totalText}>
          <AddProductButton label={t('stock.products.add')} onSelect={addLine} />
        </TotalRow>
        {error ? <InlineNotice color="error" icon="alert-circle-outline" title={error} /> : null}
      </Card>
    </Section>
  );
}
