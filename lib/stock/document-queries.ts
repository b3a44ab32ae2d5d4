import { and, between, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { clients } from '@/lib/db/schema/clients';
import { RATE_TABLES } from '@/lib/db/schema/rates';
import { type DocumentKind, documents, products, type StockDocument } from '@/lib/db/schema/stock';
import type { Period } from '@/lib/finance/period';
import { t } from '@/lib/i18n';

import { sumLineTotals } from './document-total';
import {
  listSourceMovements,
  loadMovementRates,
  type SourceMovements,
  sumMovementCosts,
} from './source-movements';

/** `costMinor` and `profitMinor` are null for anything but a sale. */
export interface DocumentSummary extends StockDocument, SourceMovements {
  /** The client's or the supplier's name, or else the kind of document. */
  title: string;
  totalMinor: number;
  profitMinor: number | null;
}

export interface DocumentFilter {
  documentId?: string;
  kind?: DocumentKind;
  clientId?: string;
  appointmentId?: string;
  period?: Period;
}

export const DOCUMENT_SUMMARY_TABLES = [documents, products, clients, ...RATE_TABLES];

function matchDocuments(filter: DocumentFilter): SQL | undefined {
  const { documentId, kind, clientId, appointmentId, period } = filter;
  return and(
    documentId ? eq(documents.id, documentId) : undefined,
    kind && eq(documents.kind, kind),
    clientId ? eq(documents.client_id, clientId) : undefined,
    appointmentId ? eq(documents.appointment_id, appointmentId) : undefined,
    period && between(documents.date, period.startDate, period.endDate),
  );
}

export async function countDocuments(db: Db, filter: DocumentFilter): Promise<number> {
  return db.$count(documents, matchDocuments(filter));
}

function getDocumentTitle(document: StockDocument, clientName: string | null): string {
  if (document.client_id) return clientName ?? t('clients.deletedClient');
  return document.supplier_name || t(`stock.documents.unnamed.${document.kind}`);
}

/** Returns the newest `limit` documents that match `filter`. */
export async function listDocuments(
  db: Db,
  filter: DocumentFilter,
  limit: number,
): Promise<DocumentSummary[]> {
  const rows = await db
    .select({ ...getTableColumns(documents), clientName: clients.name })
    .from(documents)
    .leftJoin(clients, eq(clients.id, documents.client_id))
    .where(matchDocuments(filter))
    .orderBy(desc(documents.date), desc(documents.created_at))
    .limit(limit);
  const documentIds = rows.map((row) => row.id);
  const allMovements = await listSourceMovements(db, documentIds);
  const movementsByDocument = groupBy(allMovements, (movement) => movement.source_id);
  const findRate = await loadMovementRates(db, allMovements);

  return rows.map(({ clientName, ...document }) => {
    const movements = movementsByDocument[document.id] ?? [];
    const totalMinor = sumLineTotals(document.lines);
    const costMinor = document.kind === 'sale' ? sumMovementCosts(movements, findRate) : null;
    const profitMinor = costMinor === null ? null : totalMinor - costMinor;
    const title = getDocumentTitle(document, clientName);
    return { ...document, title, movements, totalMinor, costMinor, profitMinor };
  });
}
