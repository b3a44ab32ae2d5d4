import { mapValues } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

type CsvRecord = Record<string, string>;

/** Parses each CSV file of a ZIP archive into records, by file name. */
export function readArchive(archive: Uint8Array): Record<string, CsvRecord[]> {
  return mapValues(
    unzipSync(archive),
    (bytes) => Papa.parse<CsvRecord>(strFromU8(bytes), { header: true, skipEmptyLines: true }).data,
  );
}
