import { eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import {
  type Category,
  type Transaction,
  transactions,
  type TransactionSplit,
} from '@/lib/db/schema/finance';
import type { SyncOp } from '@/lib/db/schema/sync';
import { findDefaultCategoryId } from '@/lib/finance/default-categories';
import { saveTransaction } from '@/lib/finance/save-transaction';
import { allocateAmount } from '@/lib/money/arithmetic';
import type { Writer } from '@/lib/sync/writer';

import { buildSettlementSplits } from './settlement-splits';
import { buildSplit, rescaleSplits } from './splits';

/** Identifies the document or appointment that a transaction was posted with. */
export type PaymentLink = { document_id: string } | { appointment_id: string };

/** Money that changed hands at once. Both amounts include the tip. */
export interface Payment {
  amount_minor: number;
  tip_minor: number;
  account_id: string;
  account_amount_minor: number;
}

export interface PaymentPosting extends Pick<
  Transaction,
  'type' | 'client_id' | 'date' | 'currency'
> {
  link: PaymentLink;
  /** The total of the linked document, or the linked appointment's price or fee. */
  chargeMinor: number;
  defaultCategory: NonNullable<Category['default_for']>;
}

type PostedAmounts = Pick<Transaction, 'amount_minor' | 'account_id' | 'account_amount_minor'>;

/** A client's payment is a settlement, so linked income that names a client is a tip. */
export function isTip(transaction: Transaction): boolean {
  return transaction.type === 'income' && transaction.client_id !== null;
}

/** The document limit refuses a sale, purchase or appointment, but never its transactions. */
export function findRefusedChargeLink({ error, table, row_id }: SyncOp): PaymentLink | null {
  if (error !== 'over_limit') return null;
  return table === 'documents' ? { document_id: row_id } : { appointment_id: row_id };
}

export function listLinkedTransactions(db: Db, link: PaymentLink): Promise<Transaction[]> {
  const filter =
    'document_id' in link
      ? eq(transactions.document_id, link.document_id)
      : eq(transactions.appointment_id, link.appointment_id);
  return db.select().from(transactions).where(filter);
}

export function summarizePayment(linkedTransactions: Transaction[]): Payment | null {
  const [firstTransaction] = linkedTransactions;
  if (!firstTransaction) return null;
  return {
    amount_minor: sumBy(linkedTransactions, (row) => row.amount_minor),
    tip_minor: sumBy(linkedTransactions.filter(isTip), (row) => row.amount_minor),
    account_id: firstTransaction.account_id,
    account_amount_minor: sumBy(linkedTransactions, (row) => row.account_amount_minor),
  };
}

export async function findLinkedPayment(db: Db, link: PaymentLink): Promise<Payment | null> {
  return summarizePayment(await listLinkedTransactions(db, link));
}

async function buildPostingSplits(
  db: Db,
  { type, client_id, currency, link, chargeMinor, defaultCategory }: PaymentPosting,
  amount_minor: number,
  previous: Transaction | undefined,
): Promise<TransactionSplit[]> {
  if (type === 'settlement' && client_id) {
    const settlement = { ...link, client_id, currency, amount_minor, chargeMinor };
    return buildSettlementSplits(db, settlement, previous);
  }
  if (previous) return rescaleSplits(previous.splits, amount_minor);
  return [buildSplit(await findDefaultCategoryId(db, defaultCategory), amount_minor)];
}

/**
 * Leaves one transaction for `amounts` in place of `previousRows`, or none for an amount of 0. An
 * update keeps the categories, projects and places that the owner chose.
 */
async function replaceTransactions(
  writer: Writer,
  previousRows: Transaction[],
  posting: PaymentPosting,
  amounts: PostedAmounts | null,
): Promise<void> {
  const previousIds = previousRows.map((row) => row.id);
  if (!amounts?.amount_minor) return writer.deleteRows(transactions, previousIds);
  await writer.deleteRows(transactions, previousIds.slice(1));

  const [previous] = previousRows;
  const { type, client_id, date, currency, link } = posting;
  const splits = await buildPostingSplits(writer.db, posting, amounts.amount_minor, previous);
  const usd_rate = previous?.currency === currency ? previous.usd_rate : null;
  const values = { type, client_id, date, currency, splits, usd_rate };
  await saveTransaction(writer, { ...values, ...link, ...amounts }, previous?.id);
}

function separateTip(payment: Payment): { main: PostedAmounts; tip: PostedAmounts } {
  const { account_id, tip_minor } = payment;
  const mainMinor = payment.amount_minor - tip_minor;
  const [mainAccountMinor = 0, tipAccountMinor = 0] = allocateAmount(payment.account_amount_minor, [
    mainMinor,
    tip_minor,
  ]);
  return {
    main: { account_id, amount_minor: mainMinor, account_amount_minor: mainAccountMinor },
    tip: { account_id, amount_minor: tip_minor, account_amount_minor: tipAccountMinor },
  };
}

/** Makes the transactions of `posting.link` match `payment`. Null means that nothing was paid. */
export async function savePayment(
  writer: Writer,
  posting: PaymentPosting,
  payment: Payment | null,
): Promise<void> {
  const previousRows = await listLinkedTransactions(writer.db, posting.link);
  const amounts = payment && separateTip(payment);
  const previousMainRows = previousRows.filter((row) => !isTip(row));
  const tipPosting: PaymentPosting = { ...posting, type: 'income', defaultCategory: 'tips' };
  await replaceTransactions(writer, previousMainRows, posting, amounts && amounts.main);
  await replaceTransactions(writer, previousRows.filter(isTip), tipPosting, amounts && amounts.tip);
}

/** Deletes the transactions of `link`, or with `keepsAsCredit` only detaches them from it. */
export async function removePayment(
  writer: Writer,
  link: PaymentLink,
  keepsAsCredit: boolean,
): Promise<void> {
  const ids = (await listLinkedTransactions(writer.db, link)).map((row) => row.id);
  if (!keepsAsCredit) return writer.deleteRows(transactions, ids);
  for (const id of ids) {
    await writer.updateRow(transactions, id, { document_id: null, appointment_id: null });
  }
}
