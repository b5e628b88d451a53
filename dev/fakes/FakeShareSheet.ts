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
  readonly visibleText = new BehaviorSubject<string | null>(null);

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

  async shareText(text: string): Promise<void> {
    await this.simulateCall();
    this.visibleText.next(text);
  }

  closeSheet(): void {
    this.visibleText.next(null);
    this.visibleFile.next(null);
  }
}
