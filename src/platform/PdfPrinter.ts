export interface PdfPrinter {
  /** Renders self-contained HTML to an A4 PDF at `outputPath`, relative to the document directory. */
  printToFile(html: string, outputPath: string): Promise<void>;
}
