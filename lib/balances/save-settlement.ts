import { findRow } from '@/lib/db/find-row';
import { type Transaction, transactions } from '@/lib/db/schema/finance';
import { saveTransaction } from '@/lib/finance/save-transaction';
import type { Writer } from '@/lib/sync/writer';

import { buildSettlementSplits } from './settlement-splits';

/** Both amounts are negative for a refund. */
export interface SettlementInput extends Pick<
  Transaction,
  'date' | 'currency' | 'amount_minor' | 'account_id' | 'account_amount_minor' | 'note'
> {
  client_id: string;
}

export async function saveSettlement(
  writer: Writer,
  input: SettlementInput,
  transactionId?: string,
): Promise<Transaction> {
  const previous = transactionId ? await findRow(writer.db, transactions, transactionId) : null;
  const splits = await buildSettlementSplits(writer.db, { ...input, chargeMinor: 0 }, previous);
  const usd_rate = previous?.currency === input.currency ? previous.usd_rate : null;
  return saveTransaction(writer, { ...input, type: 'settlement', splits, usd_rate }, transactionId);
}
