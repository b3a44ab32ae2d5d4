import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';

import type { User } from '@/lib/api/types';
import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { documents } from '@/lib/db/schema/stock';
import type { SyncedTable } from '@/lib/db/synced-columns';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import { getProfile } from '@/lib/profile/profile';
import type { Store } from '@/lib/sync/store';
import { getSyncState } from '@/lib/sync/sync-state';
import type { Writer } from '@/lib/sync/writer';
import type { Instant, Interval } from '@/lib/time/instant';
import { addMonths, getMonthStart, type PlainDate } from '@/lib/time/plain-date';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';

export const FREE_DOCUMENT_LIMIT = 20;

export interface DocumentUsage {
  appointmentCount: number;
  saleCount: number;
  purchaseCount: number;
  documentCount: number;
  isLimited: boolean;
  month: Interval;
  resetDate: PlainDate;
}

export class DocumentLimitError extends UserFacingError {
  constructor() {
    super(t('subscription.limitReached', { limit: FREE_DOCUMENT_LIMIT }));
  }
}

/** Returns the device time, corrected by the server's clock offset. */
export async function getServerTime(store: Store): Promise<Instant> {
  const { clock_offset_ms } = await getSyncState(store.db);
  return new Date(store.getDeviceTime() + clock_offset_ms).toISOString();
}

export function hasPaidPlan(user: User, now: Instant): boolean {
  return user.plan === 'paid' && (user.plan_expires_at === null || user.plan_expires_at > now);
}

/** Counts the documents created in the month of `now`, in the business's time zone. */
export async function getDocumentUsage(db: Db, now: Instant): Promise<DocumentUsage> {
  const { time_zone } = await getProfile(db);
  const { user } = await getSyncState(db);
  const monthStart = getMonthStart(toWallClock(now, time_zone).date);
  const resetDate = addMonths(monthStart, 1);
  const startAt = toInstant(monthStart, '00:00', time_zone);
  const endAt = toInstant(resetDate, '00:00', time_zone);
  const countRows = async (table: SyncedTable, filter?: SQL): Promise<number> =>
    db.$count(table, and(gte(table.created_at, startAt), lt(table.created_at, endAt), filter));

  const appointmentCount = await countRows(appointments);
  // The unary plus keeps SQLite on the index of created_at, instead of all documents of a kind.
  const kind = sql`+${documents.kind}`;
  const saleCount = await countRows(documents, eq(kind, 'sale'));
  const purchaseCount = await countRows(documents, eq(kind, 'purchase'));
  return {
    appointmentCount,
    saleCount,
    purchaseCount,
    documentCount: appointmentCount + saleCount + purchaseCount,
    isLimited: !hasPaidPlan(user, now),
    month: { start_at: startAt, end_at: endAt },
    resetDate,
  };
}

/** Throws DocumentLimitError unless this month has room for `newDocumentCount` more documents. */
export async function checkDocumentLimit(writer: Writer, newDocumentCount = 1): Promise<void> {
  if (hasPaidPlan((await getSyncState(writer.db)).user, writer.now)) return;
  const { documentCount } = await getDocumentUsage(writer.db, writer.now);
  if (documentCount + newDocumentCount > FREE_DOCUMENT_LIMIT) {
    throw new DocumentLimitError();
  }
}
