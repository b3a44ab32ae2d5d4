import { getTableName } from 'drizzle-orm';
import { strToU8, type Zippable, zipSync } from 'fflate';

import type { Db } from '@/lib/db/database';
import { TABLE_CONFIGS } from '@/lib/sync/registry';
import { listSyncedColumns } from '@/lib/sync/table-config';

import { formatCsv } from './csv';
import { loadExportContext } from './export-context';
import { buildSheets } from './export-sheets';

/** Returns a ZIP file with every synced table as CSV, including rows that have not synced yet. */
export async function buildDataArchive(db: Db, locale: string): Promise<Uint8Array> {
  const context = await loadExportContext(db);
  const files: Zippable = {};
  for (const config of TABLE_CONFIGS) {
    const { table } = config;
    const rows = await db.select().from(table).orderBy(table.created_at);
    for (const sheet of buildSheets(
      getTableName(table),
      listSyncedColumns(config),
      rows,
      context,
    )) {
      files[`${sheet.name}.csv`] = strToU8(formatCsv(sheet.rows, locale));
    }
  }
  // Compression runs on the JavaScript thread, so it uses the fastest level.
  return zipSync(files, { level: 1 });
}
