export interface PickedSpreadsheet {
  name: string;
  /** Undefined when the file's provider does not report it. */
  byteCount: number | undefined;
  /** Adds the file to a multipart body for axios. */
  appendToForm(form: FormData, fieldName: string): void;
}

export interface SpreadsheetPicker {
  /** Resolves to null when the owner cancels. */
  pickSpreadsheet(): Promise<PickedSpreadsheet | null>;
}
