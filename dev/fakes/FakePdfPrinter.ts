import type { FileSystem } from '../../src/platform/FileSystem';
import type { PdfPrinter } from '../../src/platform/PdfPrinter';
import { ControllableFake } from './ControllableFake';

/** Writes the printable HTML itself to `outputPath`. */
export class FakePdfPrinter extends ControllableFake<Error> implements PdfPrinter {
  readonly calls: { html: string; outputPath: string }[] = [];

  constructor(private readonly fileSystem: FileSystem) {
    super();
  }

  async printToFile(html: string, outputPath: string): Promise<void> {
    this.calls.push({ html, outputPath });
    await this.simulateCall();
    await this.fileSystem.writeFile(outputPath, html);
  }
}
