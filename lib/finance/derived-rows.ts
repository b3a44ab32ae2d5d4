import { and, ne, or, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import {
  accountMovements,
  accountTotals,
  transactions,
  transactionSplits,
} from '@/lib/db/schema/finance';
import { isAnyOf } from '@/lib/db/sql';
import { normalizeText } from '@/lib/text/normalize-text';

async function refreshSplits(db: Db, ids: string[]): Promise<void> {
  await db.delete(transactionSplits).where(isAnyOf(transactionSplits.transaction_id, ids));
  await db.run(sql`
    insert into ${transactionSplits} (
      transaction_id, split_index, date, kind, scope, currency, usd_rate, account_id,
      account_amount_minor, category_id, project_id, place_id, amount_minor
    )
    select ${transactions.id}, split.key, date,
      iif(${transactions.type} = 'expense', 'expense', 'income'),
      scope, currency, usd_rate, account_id, account_amount_minor,
      split.value ->> 'category_id', split.value ->> 'project_id', split.value ->> 'place_id',
      split.value ->> 'amount_minor'
    from ${transactions}, json_each(${transactions.splits}) split
    where ${isAnyOf(transactions.id, ids)} and ${transactions.type} <> 'transfer'
  `);
}

async function addMovementsToTotals(db: Db, ids: string[], sign: '+' | '-'): Promise<void> {
  await db.run(sql`
    insert into ${accountTotals} (account_id, total_minor, movement_count)
    select account_id, ${sql.raw(sign)}sum(amount_minor), ${sql.raw(sign)}count(*)
    from ${accountMovements}
    where ${isAnyOf(accountMovements.transaction_id, ids)} group by account_id
    on conflict (account_id) do update set
      total_minor = total_minor + excluded.total_minor,
      movement_count = movement_count + excluded.movement_count
  `);
}

async function refreshAccountTotals(db: Db, ids: string[]): Promise<void> {
  await addMovementsToTotals(db, ids, '-');
  await db.delete(accountMovements).where(isAnyOf(accountMovements.transaction_id, ids));
  await db.run(sql`
    insert into ${accountMovements} (transaction_id, account_id, amount_minor)
    select id, account_id, iif(type in ('expense', 'transfer'), -1, 1) * account_amount_minor
    from ${transactions} where ${isAnyOf(transactions.id, ids)}
    union all
    select id, to_account_id, to_amount_minor
    from ${transactions} where ${isAnyOf(transactions.id, ids)} and type = 'transfer'
  `);
  await addMovementsToTotals(db, ids, '+');
}

async function refreshNormalizedNotes(db: Db, ids: string[]): Promise<void> {
  const { id, note, normalized_note } = transactions;
  const rows = await db
    .select({ id, note })
    .from(transactions)
    .where(and(isAnyOf(id, ids), or(ne(note, ''), ne(normalized_note, ''))));
  const entries = rows.map((row) => ({ id: row.id, note: normalizeText(row.note) }));
  await db.run(sql`
    update ${transactions} set normalized_note = entry.value ->> 'note'
    from json_each(${JSON.stringify(entries)}) entry where ${id} = entry.value ->> 'id'
  `);
}

export async function refreshTransactionRows(db: Db, transactionIds: string[]): Promise<void> {
  await refreshSplits(db, transactionIds);
  await refreshAccountTotals(db, transactionIds);
  await refreshNormalizedNotes(db, transactionIds);
}
