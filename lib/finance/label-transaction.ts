import { findRow } from '@/lib/db/find-row';
import { transactions } from '@/lib/db/schema/finance';
import type { Writer } from '@/lib/sync/writer';
import type { Dimension } from '@/lib/trees/queries';

/** Sets the category, project or place of every split, and changes no amount. */
export async function labelTransaction(
  writer: Writer,
  transactionId: string,
  dimension: Dimension,
  nodeId: string | null,
): Promise<void> {
  const transaction = await findRow(writer.db, transactions, transactionId);
  const splits = transaction?.splits.map((split) => ({ ...split, [`${dimension}_id`]: nodeId }));
  await writer.updateRow(transactions, transactionId, { splits });
}
