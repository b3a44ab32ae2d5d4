import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { findBalance } from '@/lib/balances/balances';
import { loadPaymentContext, type PaymentContext } from '@/lib/balances/payment-context';
import {
  buildBalanceTerms,
  createPaymentSchema,
  type PaymentForm,
  type PaymentTerms,
} from '@/lib/balances/payment-form';
import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import { documents, type StockDocument } from '@/lib/db/schema/stock';
import { dateField } from '@/lib/finance/date-field';
import { createTextField, MAX_SHORT_TEXT_LENGTH } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { MAX_AMOUNT_MINOR } from '@/lib/money/currency';

import { sumLineTotals } from './document-total';
import {
  buildLineFormValues,
  createLineSchema,
  type LineFormValues,
  sumTypedTotals,
} from './line-form';
import { MAX_LINE_COUNT } from './materials-form';
import type { StockedProduct } from './products';
import { toMilli } from './quantity';
import type { DocumentInput, TradeKind } from './save-document';

export interface DocumentFields extends Omit<DocumentInput, 'lines' | 'payment'> {
  lines: LineFormValues[];
}

export type DocumentFormValues = DocumentFields & PaymentForm;

export interface DocumentContext extends PaymentContext {
  savedDocument: StockDocument | null;
}

export async function loadDocumentContext(db: Db, documentId?: string): Promise<DocumentContext> {
  if (!documentId) return { ...(await loadPaymentContext(db)), savedDocument: null };
  return {
    ...(await loadPaymentContext(db, { document_id: documentId })),
    savedDocument: await findRow(db, documents, documentId),
  };
}

export function buildDocumentFields(
  document: StockDocument,
  kind: TradeKind,
  locale: string,
): DocumentFields {
  const { client_id, supplier_name, appointment_id, date, currency } = document;
  const lines = document.lines.map((line) => buildLineFormValues(line, currency, locale));
  return { kind, client_id, supplier_name, appointment_id, date, currency, lines };
}

export function buildDocumentTerms(
  { client_id, currency, lines }: Pick<DocumentFields, 'client_id' | 'currency' | 'lines'>,
  { balancesByClient, savedDocument, linkedPayment }: DocumentContext,
  locale: string,
): PaymentTerms {
  const totalMinor = sumTypedTotals(lines, currency, locale);
  if (!client_id) return { currency, totalMinor, priorBalanceMinor: null };
  const isOnBalance = savedDocument?.client_id === client_id && savedDocument.currency === currency;
  const balanceMinor = findBalance(balancesByClient, client_id, currency);
  if (!isOnBalance) return { currency, totalMinor, priorBalanceMinor: balanceMinor };
  const chargeMinor = sumLineTotals(savedDocument.lines);
  return { currency, totalMinor, ...buildBalanceTerms(balanceMinor, chargeMinor, linkedPayment) };
}

/** Returns the stock that a sale can take, which includes what `savedSale` took before its edit. */
export function getAvailableQuantity(
  product: StockedProduct,
  savedSale: StockDocument | null,
): number {
  const savedLines = savedSale?.lines.filter((line) => line.product_id === product.id) ?? [];
  return product.stock_qty_milli + sumBy(savedLines, (line) => toMilli(line.qty));
}

export function createDocumentSchema(
  values: DocumentFormValues,
  terms: PaymentTerms,
  locale: string,
): z.ZodType<DocumentInput, DocumentFormValues> {
  return z.object({
    kind: z.enum(['sale', 'purchase']),
    client_id: z.string().nullable(),
    supplier_name: createTextField(MAX_SHORT_TEXT_LENGTH),
    appointment_id: z.string().nullable(),
    date: dateField,
    currency: z.string(),
    lines: z
      .array(createLineSchema(values.currency, locale))
      .min(1, t('stock.documents.linesRequired'))
      .max(MAX_LINE_COUNT, t('stock.documents.tooManyLines', { max: MAX_LINE_COUNT }))
      .refine(() => terms.totalMinor <= MAX_AMOUNT_MINOR, t('validation.amount.tooLarge')),
    payment: createPaymentSchema(values.payment, terms, locale),
  });
}
