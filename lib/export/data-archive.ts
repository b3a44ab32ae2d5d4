import { getTableName } from 'drizzle-orm';
import { chunk, delay, sumBy } from 'es-toolkit';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { Db } from '@/lib/db/database';
import { TABLE_CONFIGS } from '@/lib/sync/registry';
import { listSyncedColumns } from '@/lib/sync/table-config';

import { formatCsv, formatCsvRows } from './csv';
import { loadExportContext } from './export-context';
import { buildSheets, type Sheet } from './export-sheets';

const ROWS_PER_BATCH = 1_000;

/** Formats and compresses in batches, which bounds memory and lets the screen respond in between. */
async function addSheet(zip: Zip, { name, columns, rows }: Sheet, locale: string): Promise<void> {
  const file = new ZipDeflate(`${name}.csv`, { level: 1 });
  zip.add(file);
  file.push(strToU8(formatCsv([columns.map((column) => column.header)], locale)));
  for (const batch of chunk(rows, ROWS_PER_BATCH)) {
    const cells = batch.map((row) => columns.map((column) => column.getCell(row)));
    file.push(strToU8(formatCsvRows(cells, locale)));
    await delay(0);
  }
  file.push(new Uint8Array(), true);
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns a ZIP file with every synced table as CSV, including rows that have not synced yet. */
export async function buildDataArchive(db: Db, locale: string): Promise<Uint8Array> {
  const context = await loadExportContext(db);
  const parts: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    parts.push(part);
  });
  for (const config of TABLE_CONFIGS) {
    const { table } = config;
    const rows = await db.select().from(table).orderBy(table.created_at);
    const sheets = buildSheets(getTableName(table), listSyncedColumns(config), rows, context);
    for (const sheet of sheets) await addSheet(zip, sheet, locale);
  }
  zip.end();
  return concatenateBytes(parts);
}
