import { delay, sumBy } from 'es-toolkit';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { Db } from '@/lib/db/database';
import { TABLE_CONFIGS } from '@/lib/sync/registry';

import { formatCsv, formatCsvRows } from './csv';
import type { ExportRow } from './export-cells';
import { loadExportContext } from './export-context';
import { buildSheets, type Sheet } from './export-sheets';
import { loadTableLayout, readRowBatches } from './read-table';

/** A hash table smaller than the default compresses CSV faster, into a file about 1% larger. */
const DEFLATE_OPTIONS = { level: 1, mem: 4 } as const;

interface SheetFile {
  appendRows(tableRows: ExportRow[]): void;
  close(): void;
}

function openSheetFile(zip: Zip, { name, columns, listRows }: Sheet, locale: string): SheetFile {
  const file = new ZipDeflate(`${name}.csv`, DEFLATE_OPTIONS);
  zip.add(file);
  file.push(strToU8(formatCsv([columns.map((column) => column.header)], locale)));
  return {
    appendRows(tableRows) {
      const cells = listRows(tableRows).map((row) => columns.map((column) => column.getCell(row)));
      if (cells.length > 0) file.push(strToU8(formatCsvRows(cells, locale)));
    },
    close: () => file.push(new Uint8Array(), true),
  };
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
    const sheets = buildSheets(await loadTableLayout(db, config), context);
    const files = sheets.map((sheet) => openSheetFile(zip, sheet, locale));
    await readRowBatches(db, config.table, async (rows) => {
      files.forEach((file) => file.appendRows(rows));
      // Lets the screen respond between batches.
      await delay(0);
    });
    files.forEach((file) => file.close());
  }
  zip.end();
  return concatenateBytes(parts);
}
