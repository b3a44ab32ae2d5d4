import type { PickedSpreadsheet, SpreadsheetPicker } from '@/lib/ports/spreadsheet-picker';

const SAMPLE_CSV = `Name,Phone,Email,Referred by
Ana Torres,202 555 0110,,
Clara Jensen,202 555 0181,clara@example.com,Ana
,202 555 0182,,
Émile Roux,ask his sister,emile@example.com,
Noor Rahman,202 555 0183,,`;

export class FakeSpreadsheetPicker implements SpreadsheetPicker {
  /** Null cancels the picker. */
  content: string | Uint8Array<ArrayBuffer> | null = SAMPLE_CSV;

  async pickSpreadsheet(): Promise<PickedSpreadsheet | null> {
    if (this.content === null) return null;
    const blob = new Blob([this.content]);
    const name = 'clients.csv';
    return {
      name,
      byteCount: blob.size,
      appendToForm: (form, fieldName) => form.append(fieldName, blob, name),
    };
  }
}
