import { getTableColumns } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import type { SyncedRow } from '@/lib/db/synced-columns';
import { getProfile } from '@/lib/profile/profile';
import { TABLE_CONFIGS } from '@/lib/sync/registry';
import type { Instant } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

/** What it takes to write stored values in the owner's terms. */
export interface ExportContext {
  baseCurrency: string;
  /** The rows of every table that has a `name` column. */
  namedRowsById: Map<unknown, SyncedRow>;
  /** Writes `YYYY-MM-DD HH:MM` in the business's time zone, which spreadsheets read as a time. */
  formatInstant(instant: Instant): string;
}

export async function loadExportContext(db: Db): Promise<ExportContext> {
  const profile = await getProfile(db);
  const namedRowsById: ExportContext['namedRowsById'] = new Map();
  for (const { table } of TABLE_CONFIGS) {
    if (!('name' in getTableColumns(table))) continue;
    const rows = (await db.select().from(table)) as SyncedRow[];
    rows.forEach((row) => namedRowsById.set(row.id, row));
  }
  return {
    baseCurrency: profile.base_currency,
    namedRowsById,
    formatInstant(instant) {
      const { date, time } = toWallClock(instant, profile.time_zone);
      return `${date} ${time}`;
    },
  };
}
