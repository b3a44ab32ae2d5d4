/** All lengths are in points. */
export interface PageSetup {
  width: number;
  height: number;
  margin: number;
}

export interface PdfPrinter {
  /** Returns the bytes of a PDF file. */
  printHtml(html: string, page: PageSetup): Promise<Uint8Array>;
}
