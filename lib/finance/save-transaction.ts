import { invariant, sumBy } from 'es-toolkit';

import { type Transaction, transactions } from '@/lib/db/schema/finance';
import type { NewRow } from '@/lib/db/synced-columns';
import type { Writer } from '@/lib/sync/writer';

/**
 * `type` gives the direction, so amounts are positive. The exception is a refund: a settlement
 * whose amount, account amount and splits are all negative.
 */
export type TransactionInput = NewRow<typeof transactions>;

/** Asserts what the server's row schema requires. Forms report the same rules to the owner. */
function assertConsistentAmounts(input: TransactionInput): void {
  if (input.type === 'transfer') {
    const hasDestination = input.to_account_id && input.to_account_id !== input.account_id;
    invariant(
      hasDestination && input.to_amount_minor,
      'A transfer requires to_amount_minor and another to_account_id',
    );
    return;
  }
  const splitSumMinor = sumBy(input.splits, (split) => split.amount_minor);
  invariant(
    splitSumMinor === input.amount_minor,
    `splits sum to ${splitSumMinor}, but amount_minor is ${input.amount_minor}`,
  );
}

/** Updates the transaction `transactionId`, or inserts one when it is undefined. */
export async function saveTransaction(
  writer: Writer,
  input: TransactionInput,
  transactionId?: string,
): Promise<Transaction> {
  assertConsistentAmounts(input);
  return writer.saveRow(transactions, transactionId, input);
}
