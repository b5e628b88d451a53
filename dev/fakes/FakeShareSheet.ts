import { BehaviorSubject } from 'rxjs';

import type { FileSystem } from '../../src/platform/FileSystem';
import type { ShareSheet } from '../../src/platform/systemUi';
import { ControllableFake } from './ControllableFake';

export interface SharedFile {
  readonly path: string;
  readonly name: string;
  readonly mimeType: string;
  /** The content at the time of sharing. */
  readonly bytes: Uint8Array;
}

export class FakeShareSheet extends ControllableFake<Error> implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly visibleFile = new BehaviorSubject<SharedFile | null>(null);

  constructor(private readonly fileSystem: FileSystem) {
    super();
  }

  async shareFile(path: string, mimeType: string): Promise<void> {
    await this.simulateCall();
    const bytes = await this.fileSystem.readFile(path);
    const file = { path, name: path.slice(path.lastIndexOf('/') + 1), mimeType, bytes };
    this.sharedFiles.push(file);
    this.visibleFile.next(file);
  }

  closeSheet(): void {
    this.visibleFile.next(null);
  }
}
