import {
  type Payment,
  type PaymentPosting,
  removePayment,
  savePayment,
} from '@/lib/balances/payments';
import { type DocumentLine, documents, type StockDocument } from '@/lib/db/schema/stock';
import { checkDocumentLimit } from '@/lib/subscription/document-usage';
import type { Writer } from '@/lib/sync/writer';

import { sumLineTotals } from './document-total';
import { valuePurchaseLines } from './purchase-values';

export type TradeKind = 'sale' | 'purchase';
export type LineInput = Omit<DocumentLine, 'value_minor'>;

export interface DocumentInput extends Pick<
  StockDocument,
  'client_id' | 'supplier_name' | 'appointment_id' | 'date' | 'currency'
> {
  kind: TradeKind;
  lines: LineInput[];
  payment: Payment | null;
}

function buildPosting({
  id,
  kind,
  client_id,
  date,
  currency,
  lines,
}: StockDocument): PaymentPosting {
  const posting = {
    link: { document_id: id },
    chargeMinor: sumLineTotals(lines),
    client_id,
    date,
    currency,
  };
  if (kind === 'purchase') return { ...posting, type: 'expense', defaultCategory: 'purchases' };
  const type = client_id ? 'settlement' : 'income';
  return { ...posting, type, defaultCategory: 'product_sales' };
}

/** Stores a sale or a purchase together with its payment. */
export async function saveDocument(
  writer: Writer,
  input: DocumentInput,
  documentId?: string,
): Promise<StockDocument> {
  if (!documentId) await checkDocumentLimit(writer);
  const { payment, ...values } = input;
  const lines =
    input.kind === 'purchase'
      ? await valuePurchaseLines(writer.db, input)
      : input.lines.map((line) => ({ ...line, value_minor: null }));
  const document = await writer.saveRow(documents, documentId, { ...values, lines });
  await savePayment(writer, buildPosting(document), payment);
  return document;
}

export async function deleteDocument(
  writer: Writer,
  documentId: string,
  keepsPaymentAsCredit = false,
): Promise<void> {
  await removePayment(writer, { document_id: documentId }, keepsPaymentAsCredit);
  await writer.deleteRows(documents, [documentId]);
}
