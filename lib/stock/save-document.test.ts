import { insertRow, updateRow } from '@/dev/testing/factories';
import { insertRate, openStockFixture, type StockFixture } from '@/dev/testing/stock-fixture';
import { listOpenBalances } from '@/lib/balances/balances';
import { listLinkedTransactions } from '@/lib/balances/payments';
import { accounts, transactions } from '@/lib/db/schema/finance';
import { DocumentLimitError, FREE_DOCUMENT_LIMIT } from '@/lib/subscription/document-usage';

import { type AdjustmentInput, saveAdjustment } from './adjustments';
import { listDocuments } from './document-queries';
import { listProductHistory } from './product-history';
import { calculateMarginPercent, getProduct, getStockWarning } from './products';
import { deleteDocument } from './save-document';

let fixture: StockFixture;

beforeEach(async () => {
  fixture = await openStockFixture({ user: { plan: 'free' } });
});

function readProduct() {
  return getProduct(fixture.store.db, fixture.product.id);
}

async function readSummary(documentId: string) {
  return (await listDocuments(fixture.store.db, { documentId }, 1))[0];
}

function readPayments(document_id: string) {
  return listLinkedTransactions(fixture.store.db, { document_id });
}

function adjustStock(input: Pick<AdjustmentInput, 'reason' | 'qty'> & Partial<AdjustmentInput>) {
  const values = { date: '2027-02-01', value_minor: null, ...input };
  return fixture.store.write((writer) => saveAdjustment(writer, fixture.product, values));
}

describe('stock and cost', () => {
  test('correcting a purchase corrects the cost of a later sale', async () => {
    const purchase = await fixture.savePurchase('10', 2000);
    const sale = await fixture.saveSale('5', 3000);

    await fixture.savePurchase('10', 4000, { documentId: purchase.id });

    expect(await readSummary(sale.id)).toMatchObject({ costMinor: 2000, profitMinor: 1000 });
  });

  test('deleting a sale returns its stock', async () => {
    await fixture.savePurchase('10', 2000);
    const sale = await fixture.saveSale('5', 3000);

    await fixture.store.write((writer) => deleteDocument(writer, sale.id));

    expect(await readProduct()).toMatchObject({ stock_qty_milli: 10_000, stock_value_minor: 2000 });
  });

  test('a sale dated before a count changes the difference and not the stock', async () => {
    await adjustStock({ reason: 'opening', qty: '10', value_minor: 2000, date: '2027-01-01' });
    await adjustStock({ reason: 'count', qty: '7' });

    await fixture.saveSale('2', 1200, { date: '2027-01-15', client_id: fixture.client.id });

    const filter = { productId: fixture.product.id };
    expect(await listProductHistory(fixture.store.db, filter, 2)).toMatchObject([
      { kind: 'count', qty_change_milli: -1000, stock_qty_milli: 7000 },
      { kind: 'sale', counterpartyName: 'Ana', stock_qty_milli: 8000 },
    ]);
  });

  test('the margin compares the sale price with the average cost', async () => {
    await fixture.savePurchase('10', 2000);

    expect(calculateMarginPercent(await readProduct())).toBe(67);
  });

  test.each([
    { stock_qty_milli: -1000, low_stock_qty: null, expected: 'negative' },
    { stock_qty_milli: 0, low_stock_qty: null, expected: null },
    { stock_qty_milli: 0, low_stock_qty: '2', expected: 'out' },
    { stock_qty_milli: 2000, low_stock_qty: '2', expected: 'low' },
    { stock_qty_milli: 2001, low_stock_qty: '2', expected: null },
  ])(
    'stock of $stock_qty_milli thousandths at level $low_stock_qty warns $expected',
    async ({ expected, ...values }) => {
      expect(getStockWarning({ ...(await readProduct()), ...values })).toBe(expected);
    },
  );
});

describe('payment', () => {
  test('a purchase posts one expense', async () => {
    const purchase = await fixture.savePurchase('10', 2000);

    expect(await readPayments(purchase.id)).toMatchObject([
      { type: 'expense', splits: [{ category_id: 'purchases', amount_minor: 2000 }] },
    ]);
  });

  test('a sale without a client posts income', async () => {
    const sale = await fixture.saveSale('1', 600);

    expect(await readPayments(sale.id)).toMatchObject([{ type: 'income', amount_minor: 600 }]);
  });

  test('adding a client to a sale turns its income into a settlement', async () => {
    const sale = await fixture.saveSale('1', 600);

    await fixture.saveSale('2', 1200, { documentId: sale.id, client_id: fixture.client.id });

    expect(await readPayments(sale.id)).toMatchObject([{ type: 'settlement', amount_minor: 1200 }]);
  });

  test('an edit keeps the project that the owner gave the transaction', async () => {
    const purchase = await fixture.savePurchase('10', 2000);
    const [expense] = await readPayments(purchase.id);
    const splits = [{ category_id: 'purchases', project_id: 'weddings', amount_minor: 2000 }];
    await updateRow(fixture.store, transactions, expense!.id, { splits });

    await fixture.savePurchase('10', 2500, { documentId: purchase.id });

    expect(await readPayments(purchase.id)).toMatchObject([
      { splits: [{ project_id: 'weddings', amount_minor: 2500 }] },
    ]);
  });

  test('changing a paid sale to pay later deletes its payment', async () => {
    const client_id = fixture.client.id;
    const sale = await fixture.saveSale('1', 600, { client_id });

    await fixture.saveSale('1', 600, { documentId: sale.id, client_id, payment: null });

    expect(await readPayments(sale.id)).toEqual([]);
  });

  test.each([
    { keepsAsCredit: true, expected: [{ balance_minor: -600 }] },
    { keepsAsCredit: false, expected: [] },
  ])('deleting a paid sale with keepsAsCredit $keepsAsCredit', async (testCase) => {
    const sale = await fixture.saveSale('1', 600, { client_id: fixture.client.id });

    await fixture.store.write((writer) => deleteDocument(writer, sale.id, testCase.keepsAsCredit));

    expect(await listOpenBalances(fixture.store.db)).toMatchObject(testCase.expected);
  });
});

describe('purchase in another currency', () => {
  async function purchaseFromEuroAccount() {
    const account = await insertRow(fixture.store, accounts, { name: 'Card', currency: 'EUR' });
    const payment = fixture.buildPayment(900, { account_id: account.id });
    return fixture.savePurchase('1', 900, { currency: 'EUR', payment });
  }

  test('it is valued at the stored rate', async () => {
    await insertRate(fixture.store, { currency: 'EUR', date: '2027-01-30', per_usd: '0.9' });

    await purchaseFromEuroAccount();

    expect(await readProduct()).toMatchObject({ stock_value_minor: 1000 });
  });

  test('it is valued at what an account in the product’s currency paid', async () => {
    const payment = fixture.buildPayment(900, { account_amount_minor: 1030 });

    await fixture.savePurchase('1', 900, { currency: 'EUR', payment });

    expect(await readProduct()).toMatchObject({ stock_value_minor: 1030 });
  });

  test('it is refused without a rate', async () => {
    await expect(purchaseFromEuroAccount()).rejects.toThrow('there is no EUR rate');
  });
});

describe('at the document limit', () => {
  let documentId: string;

  beforeEach(async () => {
    for (let index = 0; index < FREE_DOCUMENT_LIMIT; index += 1) {
      documentId = (await fixture.savePurchase('1', 200)).id;
    }
  });

  test('a new sale is refused', async () => {
    await expect(fixture.saveSale('1', 600)).rejects.toThrow(DocumentLimitError);
  });

  test('a purchase can be edited', async () => {
    await fixture.savePurchase('2', 400, { documentId });

    expect(await readProduct()).toMatchObject({ stock_qty_milli: 21_000 });
  });

  test('an adjustment can be saved', async () => {
    await adjustStock({ reason: 'write_off', qty: '1' });

    expect(await readProduct()).toMatchObject({ stock_qty_milli: 19_000 });
  });
});
