import { eq, ne } from 'drizzle-orm';

import type { Payment } from '@/lib/balances/payments';
import { saveSettlement } from '@/lib/balances/save-settlement';
import { clients } from '@/lib/db/schema/clients';
import { accounts, categories, places, projects, transactions } from '@/lib/db/schema/finance';
import { type AdjustmentReason, documents, products } from '@/lib/db/schema/stock';
import { saveTypedRate } from '@/lib/rates/typed-rates';
import { saveAdjustment } from '@/lib/stock/adjustments';
import { deleteDocument, type TradeKind } from '@/lib/stock/save-document';

import { deleteRow } from '../factories';
import { addTransaction } from '../finance-fixture';
import { createTrades } from '../stock-fixture';
import { type ActionContext, type OwnerActions, pickRow } from './action-context';

export async function buildPayment(context: ActionContext): Promise<Payment> {
  const { amountMinor } = context;
  const account_id = (await pickRow(context, accounts)).id;
  return { account_id, amount_minor: amountMinor, account_amount_minor: amountMinor, tip_minor: 0 };
}

/** A purchase is paid in full, and a sale by half, which leaves the client a debt. */
async function saveTrade(
  context: ActionContext,
  kind: TradeKind,
  documentId?: string,
): Promise<unknown> {
  const { store, qty, amountMinor, date } = context;
  const payment = await buildPayment(context);
  const trades = createTrades(store, (await pickRow(context, products)).id, payment.account_id);
  if (kind === 'purchase') return trades.savePurchase(qty, amountMinor, { date, documentId });
  const client_id = (await pickRow(context, clients)).id;
  return trades.saveSale(qty, amountMinor * 2, { date, documentId, client_id, payment });
}

async function editTrade(context: ActionContext, kind: TradeKind): Promise<unknown> {
  return saveTrade(context, kind, (await pickRow(context, documents, eq(documents.kind, kind))).id);
}

async function adjustStock(context: ActionContext, reason: AdjustmentReason): Promise<unknown> {
  const { store, date, qty } = context;
  const product = await pickRow(context, products);
  return store.write((writer) =>
    saveAdjustment(writer, product, { reason, date, qty, value_minor: null }),
  );
}

export const MONEY_ACTIONS: OwnerActions = {
  addPurchase: (context) => saveTrade(context, 'purchase'),
  addSale: (context) => saveTrade(context, 'sale'),
  editPurchase: (context) => editTrade(context, 'purchase'),
  editSale: (context) => editTrade(context, 'sale'),
  countStock: (context) => adjustStock(context, 'count'),
  writeOffStock: (context) => adjustStock(context, 'write_off'),
  async removeDocument(context) {
    const { id } = await pickRow(context, documents);
    await context.store.write((writer) => deleteDocument(writer, id));
  },
  async settleBalance(context) {
    const input = {
      client_id: (await pickRow(context, clients)).id,
      account_id: (await pickRow(context, accounts)).id,
      date: context.date,
      currency: 'USD',
      amount_minor: context.amountMinor,
      account_amount_minor: context.amountMinor,
      note: '',
    };
    await context.store.write((writer) => saveSettlement(writer, input));
  },
  async addForeignExpense(context) {
    const split = {
      category_id: (await pickRow(context, categories, eq(categories.kind, 'expense'))).id,
      project_id: (await pickRow(context, projects)).id,
      place_id: (await pickRow(context, places)).id,
      amount_minor: context.amountMinor,
    };
    await addTransaction(context.store, {
      account_id: (await pickRow(context, accounts)).id,
      account_amount_minor: context.amountMinor * 2,
      date: context.date,
      currency: 'EUR',
      usd_rate: context.rowIndex % 2 ? '0.5' : null,
      splits: [split],
    });
  },
  typeRate: ({ store, date, qty }) =>
    store.write((writer) => saveTypedRate(writer, { currency: 'EUR', date, usd_rate: qty })),
  async addTransfer(context) {
    const source = await pickRow(context, accounts);
    await addTransaction(context.store, {
      type: 'transfer',
      date: context.date,
      amount_minor: context.amountMinor,
      account_id: source.id,
      to_account_id: (await pickRow(context, accounts, ne(accounts.id, source.id))).id,
      to_amount_minor: context.amountMinor,
    });
  },
  async deleteTransaction(context) {
    await deleteRow(context.store, transactions, (await pickRow(context, transactions)).id);
  },
};
