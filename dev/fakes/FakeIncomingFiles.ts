import type { ExternalFile } from '../../src/platform/FileSystem';
import type { IncomingFiles } from '../../src/platform/IncomingFiles';

export class FakeIncomingFiles implements IncomingFiles {
  private readonly listeners = new Set<(file: ExternalFile) => void>();
  private pendingFile: ExternalFile | null = null;

  /** Simulates "Open in". With no listener, `file` is retained for the first one, as at launch. */
  sendFile(file: ExternalFile): void {
    this.pendingFile = this.listeners.size === 0 ? file : null;
    for (const listener of this.listeners) listener(file);
  }

  addListener(listener: (file: ExternalFile) => void): () => void {
    this.listeners.add(listener);
    if (this.pendingFile) this.sendFile(this.pendingFile);
    return () => void this.listeners.delete(listener);
  }
}
