import { useBuildPaymentValues } from '@/hooks/balances/use-build-payment-values';
import { type EditorForm, useEditorForm } from '@/hooks/forms/use-editor-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useWorkspace } from '@/hooks/use-workspace';
import { findLinkedPayment } from '@/lib/balances/payments';
import { documents, type Product } from '@/lib/db/schema/stock';
import {
  buildDocumentFields,
  buildDocumentTerms,
  createDocumentSchema,
  type DocumentContext,
  type DocumentFields,
  type DocumentFormValues,
} from '@/lib/stock/document-form';
import { buildNewLine } from '@/lib/stock/line-form';
import { type DocumentInput, saveDocument, type TradeKind } from '@/lib/stock/save-document';

export interface DocumentEditorOptions {
  kind: TradeKind;
  context: DocumentContext;
  documentId?: string;
  /** The initial values of a new document. */
  clientId?: string;
  appointmentId?: string;
  product: Product | null;
}

export function useDocumentEditor(
  options: DocumentEditorOptions,
): EditorForm<DocumentFormValues, DocumentInput> {
  const { kind, context, product } = options;
  const { store } = useWorkspace();
  const { locale } = useFormatter();
  const { base_currency } = useProfile();
  const today = useToday();
  const buildPaymentValues = useBuildPaymentValues(context.accounts);
  const currency = product?.currency ?? base_currency;

  const fields: DocumentFields = context.savedDocument
    ? buildDocumentFields(context.savedDocument, kind, locale)
    : {
        kind,
        client_id: options.clientId ?? null,
        supplier_name: '',
        appointment_id: options.appointmentId ?? null,
        date: today,
        currency,
        lines: product ? [buildNewLine(product, { kind, currency }, locale)] : [],
      };
  const savedPayment = context.savedDocument ? context.linkedPayment : undefined;
  const payment = buildPaymentValues(buildDocumentTerms(fields, context, locale), savedPayment);

  return useEditorForm({
    schema: (values: DocumentFormValues) =>
      createDocumentSchema(values, buildDocumentTerms(values, context, locale), locale),
    defaultValues: { ...fields, payment },
    editedRow: { table: documents, id: options.documentId },
    readEditedValue: async (db) =>
      options.documentId && findLinkedPayment(db, { document_id: options.documentId }),
    onSave: (input) => store.write((writer) => saveDocument(writer, input, options.documentId)),
  });
}
