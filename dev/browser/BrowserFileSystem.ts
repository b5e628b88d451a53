import { createStore, delMany, entries, set, type UseStore } from 'idb-keyval';

import type {
  FileEntry,
  FileHandle,
  FileSystem,
  ReadableFileHandle,
} from '../../src/platform/FileSystem';

const FREE_BYTE_COUNT = 32_000_000_000;
const SAVE_DELAY_MS = 500;

/** Returns `bytes` extended to `byteCount`. Capacity doubles, so appending is amortized O(1). */
function extendBytes(bytes: Uint8Array<ArrayBuffer>, byteCount: number): Uint8Array<ArrayBuffer> {
  if (byteCount <= bytes.length) return bytes;
  if (byteCount <= bytes.buffer.byteLength) return new Uint8Array(bytes.buffer, 0, byteCount);
  const extendedBytes = new Uint8Array(new ArrayBuffer(byteCount * 2), 0, byteCount);
  extendedBytes.set(bytes);
  return extendedBytes;
}

/** Holds files in memory, because FileHandle is synchronous, and mirrors them to IndexedDB. */
export class BrowserFileSystem implements FileSystem {
  freeByteCount = FREE_BYTE_COUNT;
  private files = new Map<string, Uint8Array<ArrayBuffer>>();
  private readonly objectUrls = new Map<string, string>();
  private readonly unsavedPaths = new Set<string>();
  private store: UseStore | null = null;

  /** Loads the saved files and saves every later change. Without this call nothing persists. */
  async enablePersistence(): Promise<void> {
    this.store = createStore('preview-files', 'files');
    this.files = new Map(await entries<string, Uint8Array<ArrayBuffer>>(this.store));
  }

  getUri(path: string): string {
    const objectUrl =
      this.objectUrls.get(path) ?? URL.createObjectURL(new Blob([this.files.get(path) ?? '']));
    this.objectUrls.set(path, objectUrl);
    return objectUrl;
  }

  async fileExists(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async readFile(path: string): Promise<Uint8Array> {
    return this.getBytes(path).slice();
  }

  async readExternalFile(uri: string): Promise<Uint8Array> {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }

  async deleteExternalCopy(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
  }

  async openExternalFile(uri: string): Promise<ReadableFileHandle> {
    const bytes = await this.readExternalFile(uri);
    return {
      getByteCount: () => bytes.length,
      readBytes: (offset, byteCount) => bytes.slice(offset, offset + byteCount),
      close: () => undefined,
    };
  }

  async writeFile(path: string, content: Uint8Array | string): Promise<void> {
    this.setBytes(
      path,
      typeof content === 'string' ? new TextEncoder().encode(content) : content.slice(),
    );
    await this.saveFile(path);
  }

  openFile(path: string): FileHandle {
    if (!this.files.has(path)) this.setBytes(path, new Uint8Array());
    return {
      getByteCount: () => this.getBytes(path).length,
      readBytes: (offset, byteCount) => this.getBytes(path).slice(offset, offset + byteCount),
      writeBytes: (offset, bytes) => {
        const fileBytes = extendBytes(this.getBytes(path), offset + bytes.length);
        fileBytes.set(bytes, offset);
        this.setBytes(path, fileBytes);
        this.scheduleSave(path);
      },
      close: () => void this.saveFile(path),
    };
  }

  async deletePath(path: string): Promise<void> {
    const deletedPaths = [path, ...(await this.listFiles(path)).map((entry) => entry.path)];
    for (const deletedPath of deletedPaths) {
      this.files.delete(deletedPath);
      this.revokeUri(deletedPath);
    }
    if (this.store) await delMany(deletedPaths, this.store);
  }

  async listFiles(directoryPath: string): Promise<FileEntry[]> {
    const prefix = directoryPath.replace(/([^/])$/, '$1/');
    return [...this.files]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, bytes]) => ({ path, byteCount: bytes.length }));
  }

  async getFreeByteCount(): Promise<number> {
    return this.freeByteCount;
  }

  /** LokiJS stores the database in IndexedDB, so there is no file to copy. */
  async copyDatabaseFiles(): Promise<void> {}

  async deleteDatabaseFiles(): Promise<void> {}

  private getBytes(path: string): Uint8Array<ArrayBuffer> {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`no file exists at path ${path}`);
    return bytes;
  }

  private setBytes(path: string, bytes: Uint8Array<ArrayBuffer>): void {
    this.files.set(path, bytes);
    this.revokeUri(path);
  }

  private revokeUri(path: string): void {
    const objectUrl = this.objectUrls.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    this.objectUrls.delete(path);
  }

  private scheduleSave(path: string): void {
    if (this.unsavedPaths.has(path)) return;
    this.unsavedPaths.add(path);
    setTimeout(() => void this.saveFile(path), SAVE_DELAY_MS);
  }

  private async saveFile(path: string): Promise<void> {
    this.unsavedPaths.delete(path);
    const bytes = this.files.get(path);
    if (this.store && bytes) await set(path, bytes.slice(), this.store);
  }
}
