/** A file outside the document directory, such as one chosen in the system picker. */
export interface ExternalFile {
  readonly name: string;
  readonly uri: string;
  readonly byteCount: number;
}

export interface FileEntry {
  readonly path: string;
  readonly byteCount: number;
}

export interface ReadableFileHandle {
  getByteCount(): number;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(offset: number, byteCount: number): Uint8Array<ArrayBuffer>;
  close(): void;
}

/** Synchronous random access, so that appended audio reaches the OS before the next buffer. */
export interface FileHandle extends ReadableFileHandle {
  writeBytes(offset: number, bytes: Uint8Array): void;
}

/** Every `path` is relative to the document directory. Writes create missing parent directories. */
export interface FileSystem {
  /** Returns a URI for image views and other adapters. It is valid only until the app exits. */
  getUri(path: string): string;
  fileExists(path: string): Promise<boolean>;
  readFile(path: string): Promise<Uint8Array>;
  readExternalFile(uri: string): Promise<Uint8Array>;
  /** Opens an ExternalFile for random access, without loading it into memory. */
  openExternalFile(uri: string): Promise<ReadableFileHandle>;
  /** Deletes the app's temporary copy of an ExternalFile, never the user's original. */
  deleteExternalCopy(uri: string): Promise<void>;
  /** Replaces any existing file. A string is written as UTF-8. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Opens the file for reading and writing, creating it when absent. */
  openFile(path: string): FileHandle;
  /** Deletes a file, or a directory with its contents. Resolves when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Lists files recursively. Returns an empty array when `directoryPath` does not exist. */
  listFiles(directoryPath: string): Promise<FileEntry[]>;
  getFreeByteCount(): Promise<number>;
  /** Copies the SQLite files, which Android keeps outside the document directory, for export. */
  copyDatabaseFiles(outputDirectory: string): Promise<void>;
  deleteDatabaseFiles(): Promise<void>;
}
