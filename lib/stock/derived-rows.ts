import { notInArray, sql } from 'drizzle-orm';

import { refreshSaleEntries } from '@/lib/balances/ledger';
import type { Db } from '@/lib/db/database';
import { insertDerivedRows } from '@/lib/db/insert-derived-rows';
import {
  documents,
  type MovementKind,
  staleProducts,
  type StockDocument,
  stockMovements,
} from '@/lib/db/schema/stock';
import { isAnyOf } from '@/lib/db/sql';

import { toMilli } from './quantity';
import { OUTGOING_KINDS } from './valuation';

export type NewMovement = typeof stockMovements.$inferInsert;

export function getMovementKind(document: StockDocument): MovementKind {
  return document.kind === 'adjustment' ? (document.adjustment_reason ?? 'opening') : document.kind;
}

async function markProductsStale(db: Db, sourceIds: string[]): Promise<void> {
  await db.run(sql`
    insert into ${staleProducts} (product_id, from_date, has_incoming_change)
    select product_id, min(date), max(${notInArray(stockMovements.kind, OUTGOING_KINDS)})
    from ${stockMovements} where ${isAnyOf(stockMovements.source_id, sourceIds)}
    group by product_id
    on conflict (product_id) do update set
      from_date = min(from_date, excluded.from_date),
      has_incoming_change = max(has_incoming_change, excluded.has_incoming_change)
  `);
}

/** Replaces the movements of `sourceIds`, and marks the products of the old and new ones stale. */
export async function replaceMovements(
  db: Db,
  sourceIds: string[],
  movements: NewMovement[],
): Promise<void> {
  await markProductsStale(db, sourceIds);
  await db.delete(stockMovements).where(isAnyOf(stockMovements.source_id, sourceIds));
  await insertDerivedRows(db, stockMovements, movements);
  await markProductsStale(db, sourceIds);
}

function buildDocumentMovements(document: StockDocument): NewMovement[] {
  return document.lines.map((line, index) => ({
    source_id: document.id,
    line_index: index,
    product_id: line.product_id,
    kind: getMovementKind(document),
    date: document.date,
    occurred_at: document.created_at,
    qty_milli: toMilli(line.qty),
    value_minor: line.value_minor ?? null,
    total_minor: line.total_minor,
    currency: document.currency,
  }));
}

export async function refreshDocumentPostings(db: Db, documentIds: string[]): Promise<void> {
  const rows = await db.select().from(documents).where(isAnyOf(documents.id, documentIds));
  await replaceMovements(db, documentIds, rows.flatMap(buildDocumentMovements));
  await refreshSaleEntries(db, documentIds, rows);
}
