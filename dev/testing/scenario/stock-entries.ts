import type { Product } from '@/lib/db/schema/stock';
import {
  type AdjustmentFormValues,
  createAdjustmentSchema,
  saveAdjustment,
} from '@/lib/stock/adjustments';
import {
  buildDocumentTerms,
  createDocumentSchema,
  loadDocumentContext,
} from '@/lib/stock/document-form';
import { buildNewLine, calculateDependentText } from '@/lib/stock/line-form';
import { saveDocument, type TradeKind } from '@/lib/stock/save-document';
import { type ProductInput, saveProduct } from '@/lib/stock/save-product';
import type { Store } from '@/lib/sync/store';

import { fillPayment, LOCALE, type PaymentEntry } from './test-business';

interface DocumentEntry extends PaymentEntry {
  client_id?: string;
  /** In the account's currency. A line without a price takes the product's sale price. */
  lines: [product: Product, qty: string, price?: string][];
}

export function addProduct(
  store: Store,
  values: Pick<ProductInput, 'name' | 'sale_price_minor' | 'currency'>,
): Promise<Product> {
  const defaults = { unit: 'piece', icon: 'box', low_stock_qty: null, openingStock: null } as const;
  return store.write((writer) => saveProduct(writer, { ...defaults, ...values }));
}

export async function enterDocument(
  store: Store,
  kind: TradeKind,
  entry: DocumentEntry,
): Promise<void> {
  const { date, client_id = null } = entry;
  const { currency } = entry.account;
  const lines = entry.lines.map(([product, qty, price]) => {
    const newLine = buildNewLine(product, { kind, currency }, LOCALE);
    const line = { ...newLine, qty, price: price ?? newLine.price };
    return { ...line, total: calculateDependentText(line, currency, LOCALE) };
  });
  const fields = {
    kind,
    client_id,
    supplier_name: '',
    appointment_id: null,
    date,
    currency,
    lines,
  };
  const terms = buildDocumentTerms(fields, await loadDocumentContext(store.db), LOCALE);
  const values = { ...fields, payment: fillPayment(terms, entry) };
  const input = createDocumentSchema(values, terms, LOCALE).parse(values);
  await store.write((writer) => saveDocument(writer, input));
}

export async function enterAdjustment(
  store: Store,
  product: Product,
  values: Omit<AdjustmentFormValues, 'unit_cost'> & { unit_cost?: string },
): Promise<void> {
  const schema = createAdjustmentSchema(values.reason, product.currency, LOCALE);
  const input = schema.parse({ unit_cost: '', ...values });
  await store.write((writer) => saveAdjustment(writer, product, input));
}
