import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/lib/ports/pdf-printer';

export const pdfPrinter: PdfPrinter = {
  async printHtml(html, { width, height, margin }) {
    // iOS takes the margins from this option, and Android from the HTML's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const file = new File((await printToFileAsync({ html, width, height, margins })).uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
