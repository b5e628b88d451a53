import type { ExternalFile } from '../../src/platform/FileSystem';
import type { FilePicker } from '../../src/platform/systemUi';
import { ControllableFake } from './ControllableFake';

/** With nothing queued, a picker behaves as if the user cancelled. */
export class FakeFilePicker extends ControllableFake<Error> implements FilePicker {
  private readonly queuedDocuments: ExternalFile[] = [];
  private readonly queuedImageSelections: (readonly string[])[] = [];

  enqueueDocument(file: ExternalFile): void {
    this.queuedDocuments.push(file);
  }

  enqueueImages(uris: readonly string[]): void {
    this.queuedImageSelections.push(uris);
  }

  async pickDocument(): Promise<ExternalFile | null> {
    await this.simulateCall();
    return this.queuedDocuments.shift() ?? null;
  }

  /** Resolves with the first image of the next queued selection. */
  async captureImage(): Promise<string | null> {
    const [uri] = await this.pickImages(1);
    return uri ?? null;
  }

  async pickImages(maxImageCount: number): Promise<string[]> {
    await this.simulateCall();
    return this.queuedImageSelections.shift()?.slice(0, maxImageCount) ?? [];
  }
}
