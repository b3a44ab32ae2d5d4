import { and, between, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { documents, type StockMovement, stockMovements } from '@/lib/db/schema/stock';
import type { Period } from '@/lib/finance/period';

import { NEWEST_MOVEMENT_FIRST } from './movement-columns';

export interface HistoryEntry extends StockMovement {
  /** The client's or the supplier's name. Empty when there is neither. */
  counterpartyName: string;
}

export interface HistoryFilter {
  productId: string;
  period?: Period;
}

/** Returns the product's newest `limit` movements. */
export function listProductHistory(
  db: Db,
  { productId, period }: HistoryFilter,
  limit: number,
): Promise<HistoryEntry[]> {
  const { source_id, product_id, date } = stockMovements;
  const clientId = sql`coalesce(${documents.client_id}, ${appointments.client_id})`;
  return db
    .select({
      ...getTableColumns(stockMovements),
      counterpartyName: sql<string>`coalesce(${clients.name}, ${documents.supplier_name}, '')`,
    })
    .from(stockMovements)
    .leftJoin(documents, eq(documents.id, source_id))
    .leftJoin(appointments, eq(appointments.id, source_id))
    .leftJoin(clients, eq(clients.id, clientId))
    .where(
      and(eq(product_id, productId), period && between(date, period.startDate, period.endDate)),
    )
    .orderBy(...NEWEST_MOVEMENT_FIRST)
    .limit(limit);
}
