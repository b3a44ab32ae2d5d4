import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormDateTimeField } from '@/components/ui/date-time-field';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FieldRow } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { FormAmountField } from '@/components/ui/text-field';
import { useEditorForm } from '@/hooks/forms/use-editor-form';
import { useDeleteDocument } from '@/hooks/stock/use-delete-document';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useWorkspace } from '@/hooks/use-workspace';
import { documents, type StockDocument } from '@/lib/db/schema/stock';
import {
  ADJUSTMENT_REASONS,
  type AdjustmentFormValues,
  buildAdjustmentFormValues,
  createAdjustmentSchema,
  saveAdjustment,
} from '@/lib/stock/adjustments';
import type { StockedProduct } from '@/lib/stock/products';
import { formatUnit } from '@/lib/stock/quantity';

import { ProductRow } from './product-row';

interface AdjustmentEditorProps {
  title: string;
  product: StockedProduct;
  documentId?: string;
  savedDocument: StockDocument | null;
}

export function AdjustmentEditor(props: AdjustmentEditorProps): ReactElement {
  const { title, product, documentId, savedDocument } = props;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { locale } = useFormatter();
  const date = useToday();
  const deleteDocument = useDeleteDocument();
  const editor = useEditorForm({
    schema: (values: AdjustmentFormValues) =>
      createAdjustmentSchema(values.reason, product.currency, locale),
    defaultValues: savedDocument
      ? buildAdjustmentFormValues(savedDocument, locale)
      : { reason: product.hasMovements ? 'count' : 'opening', date, qty: '', unit_cost: '' },
    editedRow: { table: documents, id: documentId },
    onSave: (input) => store.write((writer) => saveAdjustment(writer, product, input, documentId)),
  });
  const { control } = editor.form;
  const { value: reason, onChange: setReason } = useController({ control, name: 'reason' }).field;
  const reasonOptions = ADJUSTMENT_REASONS.map((value) => ({
    value,
    label: t(`stock.adjustments.reasons.${value}`),
  }));

  return (
    <EditorScreen title={title} editor={editor}>
      <ProductRow product={product} />
      <SegmentedControl options={reasonOptions} value={reason} onChange={setReason} />
      <Card>
        <Text color="secondaryText">{t(`stock.adjustments.descriptions.${reason}`)}</Text>
        <FieldRow>
          <FormAmountField
            fill
            control={control}
            name="qty"
            label={t(reason === 'count' ? 'stock.adjustments.countedQuantity' : 'stock.quantity')}
            suffix={formatUnit(product.unit)}
            autoFocus={!savedDocument}
          />
          <FormDateTimeField
            fill
            control={control}
            name="date"
            mode="date"
            label={t('common.date')}
          />
        </FieldRow>
        {reason === 'opening' && (
          <FormAmountField
            control={control}
            name="unit_cost"
            label={t('stock.adjustments.cost')}
            hint={t('stock.adjustments.costHint')}
            currency={product.currency}
          />
        )}
      </Card>
      {savedDocument && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={async () => {
            if (await deleteDocument(savedDocument)) editor.close();
          }}
        />
      )}
    </EditorScreen>
  );
}
