import type { Payment } from '@/lib/balances/payments';
import { type Client, clients } from '@/lib/db/schema/clients';
import { type Account, accounts, categories } from '@/lib/db/schema/finance';
import { exchangeRates } from '@/lib/db/schema/rates';
import { type Product, products, type StockDocument } from '@/lib/db/schema/stock';
import type { NewRow } from '@/lib/db/synced-columns';
import { MILLI_PER_UNIT, prorateAmount, toMilli } from '@/lib/stock/quantity';
import { type DocumentInput, saveDocument, type TradeKind } from '@/lib/stock/save-document';
import type { Store } from '@/lib/sync/store';

import { insertRow } from './factories';
import { openTestStore, type TestStoreOptions } from './test-store';

type TradeOptions = Partial<DocumentInput> & { documentId?: string };
type SaveTrade = (
  qty: string,
  totalMinor: number,
  options?: TradeOptions,
) => Promise<StockDocument>;

interface Trades {
  buildPayment: (amountMinor: number, overrides?: Partial<Payment>) => Payment;
  /** Each saves a one-line document that is paid in full, unless `options` say otherwise. */
  savePurchase: SaveTrade;
  saveSale: SaveTrade;
}

export interface StockFixture extends Trades {
  store: Store;
  account: Account;
  client: Client;
  product: Product;
}

export function buildProduct(
  overrides: Partial<NewRow<typeof products>> = {},
): NewRow<typeof products> {
  return { name: 'Shampoo', unit: 'bottle', sale_price_minor: 600, currency: 'USD', ...overrides };
}

export async function insertRate(
  store: Store,
  rate: typeof exchangeRates.$inferInsert,
): Promise<void> {
  await store.db.insert(exchangeRates).values(rate);
}

export function createTrades(store: Store, product_id: string, account_id: string): Trades {
  const buildPayment: Trades['buildPayment'] = (amountMinor, overrides) => ({
    amount_minor: amountMinor,
    tip_minor: 0,
    account_id,
    account_amount_minor: amountMinor,
    ...overrides,
  });

  function createSaveTrade(kind: TradeKind): SaveTrade {
    return (qty, total_minor, { documentId, ...overrides } = {}) => {
      const price_minor = prorateAmount(total_minor, MILLI_PER_UNIT, toMilli(qty));
      const input: DocumentInput = {
        kind,
        client_id: null,
        supplier_name: '',
        appointment_id: null,
        date: '2027-02-01',
        currency: 'USD',
        lines: [{ product_id, qty, price_minor, total_minor }],
        payment: buildPayment(total_minor),
        ...overrides,
      };
      return store.write((writer) => saveDocument(writer, input, documentId));
    };
  }

  return {
    buildPayment,
    savePurchase: createSaveTrade('purchase'),
    saveSale: createSaveTrade('sale'),
  };
}

/** Opens a store whose clock starts on 2027-02-01. Each default category's id is its purpose. */
export async function openStockFixture(options: TestStoreOptions = {}): Promise<StockFixture> {
  let timeMs = Date.parse('2027-02-01T08:00:00.000Z');
  const store = await openTestStore({ getDeviceTime: () => (timeMs += 1000), ...options });
  for (const id of ['services', 'product_sales', 'purchases', 'tips'] as const) {
    const kind = id === 'purchases' ? 'expense' : 'income';
    await insertRow(store, categories, { id, name: id, kind, default_for: id });
  }
  const account = await insertRow(store, accounts, { name: 'Cash', currency: 'USD' });
  const client = await insertRow(store, clients, { name: 'Ana' });
  const product = await insertRow(store, products, buildProduct());
  return { store, account, client, product, ...createTrades(store, product.id, account.id) };
}
