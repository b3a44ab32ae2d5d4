import { getDocumentAsync } from 'expo-document-picker';

import type { SpreadsheetPicker } from '@/lib/ports/spreadsheet-picker';

export const spreadsheetPicker: SpreadsheetPicker = {
  async pickSpreadsheet() {
    // Providers report CSV files under many MIME types, so a type filter would hide some.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      byteCount: asset.size,
      appendToForm(form, fieldName) {
        // React Native reads a file part from its `uri`. The server ignores the name and type.
        const part = { uri: asset.uri, name: 'clients', type: 'application/octet-stream' };
        form.append(fieldName, part as unknown as Blob);
      },
    };
  },
};
