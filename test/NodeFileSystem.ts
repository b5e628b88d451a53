import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type {
  ExternalFile,
  FileEntry,
  FileHandle,
  FileSystem,
  ReadableFileHandle,
} from '../src/platform/FileSystem';

/**
 * A FileSystem on real files. `rootDirectory` holds three sibling directories, as a phone does:
 * `documents`, `database` and `external`.
 */
export class NodeFileSystem implements FileSystem {
  readonly documentDirectory: string;
  /** copyDatabaseFiles copies the directory of this file. */
  readonly databaseFilePath: string;
  freeByteCount = 32_000_000_000;
  /** While set, every write throws it, as on a full disk. */
  writeError: Error | null = null;

  constructor(private readonly rootDirectory: string) {
    this.documentDirectory = path.join(rootDirectory, 'documents');
    this.databaseFilePath = createParentDirectory(
      path.join(rootDirectory, 'database', 'visits.db'),
    );
    fs.mkdirSync(this.documentDirectory, { recursive: true });
  }

  /** Writes a file outside the document directory, for FakeFilePicker.enqueueDocument. */
  createExternalFile(name: string, content: Uint8Array | string): ExternalFile {
    const filePath = createParentDirectory(path.join(this.rootDirectory, 'external', name));
    fs.writeFileSync(filePath, content);
    return { name, uri: pathToFileURL(filePath).href, byteCount: fs.statSync(filePath).size };
  }

  getUri(relativePath: string): string {
    return pathToFileURL(this.resolvePath(relativePath)).href;
  }

  async fileExists(relativePath: string): Promise<boolean> {
    return (
      fs.statSync(this.resolvePath(relativePath), { throwIfNoEntry: false })?.isFile() ?? false
    );
  }

  async readFile(relativePath: string): Promise<Uint8Array> {
    return new Uint8Array(fs.readFileSync(this.resolvePath(relativePath)));
  }

  /** Accepts `file:` URIs and the percent-encoded `data:` URIs of FakeCamera. */
  async readExternalFile(uri: string): Promise<Uint8Array> {
    return new Uint8Array(
      uri.startsWith('data:')
        ? Buffer.from(decodeURIComponent(uri.slice(uri.indexOf(',') + 1)))
        : fs.readFileSync(fileURLToPath(uri)),
    );
  }

  async writeFile(relativePath: string, content: Uint8Array | string): Promise<void> {
    if (this.writeError) throw this.writeError;
    fs.writeFileSync(createParentDirectory(this.resolvePath(relativePath)), content);
  }

  openFile(relativePath: string): FileHandle {
    const descriptor = fs.openSync(
      createParentDirectory(this.resolvePath(relativePath)),
      fs.constants.O_RDWR | fs.constants.O_CREAT,
    );
    return this.createHandle(descriptor);
  }

  async openExternalFile(uri: string): Promise<ReadableFileHandle> {
    return this.createHandle(fs.openSync(fileURLToPath(uri), 'r'));
  }

  async deleteExternalCopy(uri: string): Promise<void> {
    fs.rmSync(fileURLToPath(uri));
  }

  async deletePath(relativePath: string): Promise<void> {
    fs.rmSync(this.resolvePath(relativePath), { recursive: true, force: true });
  }

  async listFiles(directoryPath: string): Promise<FileEntry[]> {
    const directory = this.resolvePath(directoryPath);
    if (!fs.existsSync(directory)) return [];
    return fs
      .readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .map((filePath) => ({
        path: path.relative(this.documentDirectory, filePath).replaceAll(path.sep, '/'),
        byteCount: fs.statSync(filePath).size,
      }));
  }

  async getFreeByteCount(): Promise<number> {
    return this.freeByteCount;
  }

  async copyDatabaseFiles(outputDirectory: string): Promise<void> {
    fs.cpSync(path.dirname(this.databaseFilePath), this.resolvePath(outputDirectory), {
      recursive: true,
    });
  }

  async deleteDatabaseFiles(): Promise<void> {
    fs.rmSync(path.dirname(this.databaseFilePath), { recursive: true });
    createParentDirectory(this.databaseFilePath);
  }

  private createHandle(descriptor: number): FileHandle {
    return {
      getByteCount: () => fs.fstatSync(descriptor).size,
      readBytes: (offset, byteCount) => {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
      },
      writeBytes: (offset, bytes) => {
        if (this.writeError) throw this.writeError;
        fs.writeSync(descriptor, bytes, 0, bytes.length, offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  private resolvePath(relativePath: string): string {
    if (path.isAbsolute(relativePath) || relativePath.split('/').includes('..')) {
      throw new RangeError(`path must be inside the document directory, received ${relativePath}`);
    }
    return path.join(this.documentDirectory, relativePath);
  }
}

/** Returns `filePath`. */
function createParentDirectory(filePath: string): string {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}
