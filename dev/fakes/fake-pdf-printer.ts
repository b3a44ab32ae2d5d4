import type { PdfPrinter } from '@/lib/ports/pdf-printer';

/** Records the HTML, and returns its bytes in place of a PDF's. */
export class FakePdfPrinter implements PdfPrinter {
  readonly printedHtml: string[] = [];

  async printHtml(html: string): Promise<Uint8Array> {
    this.printedHtml.push(html);
    return new TextEncoder().encode(html);
  }
}
