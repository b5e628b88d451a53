import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileEntry, FileHandle, FileSystem } from '../platform/FileSystem';
import { listDatabaseFiles } from './database';
import { isTemporaryCopy } from './deleteCachedMedia';
import { getDocumentUri, prepareOutputFile } from './documentFiles';

function openHandle(file: File, mode: FileMode): FileHandle {
  const handle = file.open(mode);

  return {
    getByteCount() {
      const byteCount = handle.size;
      if (byteCount === null) throw new Error('Cannot read the size of a closed file handle');
      return byteCount;
    },
    readBytes(offset, byteCount) {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    },
    writeBytes(offset, bytes) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    },
    close: () => handle.close(),
  };
}

function openFile(path: string): FileHandle {
  const file = prepareOutputFile(path);
  if (!file.exists) file.create();
  return openHandle(file, FileMode.ReadWrite);
}

async function writeFile(path: string, content: Uint8Array | string): Promise<void> {
  const file = prepareOutputFile(path);
  file.write(content);
  // Android writes a typed array with one FileChannel.write call, which is partial on a full disk.
  if (typeof content !== 'string' && file.size !== content.byteLength) {
    throw new Error(`Wrote ${file.size} of ${content.byteLength} bytes`);
  }
}

function listEntries(directory: Directory, pathSegments: readonly string[]): FileEntry[] {
  return directory.list().flatMap((entry) => {
    const entrySegments = [...pathSegments, entry.name];
    return entry instanceof Directory
      ? listEntries(entry, entrySegments)
      : { path: entrySegments.join('/'), byteCount: entry.size };
  });
}

export function createFileSystem(): FileSystem {
  return {
    getUri: getDocumentUri,
    openFile,
    fileExists: async (path) => new File(getDocumentUri(path)).exists,
    readFile: async (path) => new File(getDocumentUri(path)).bytes(),
    readExternalFile: async (uri) => new File(uri).bytes(),
    openExternalFile: async (uri) => openHandle(new File(uri), FileMode.ReadOnly),
    writeFile,
    getFreeByteCount: async () => Paths.availableDiskSpace,

    async deleteExternalCopy(uri) {
      if (isTemporaryCopy(uri)) new File(uri).delete();
    },

    async deletePath(path) {
      const uri = getDocumentUri(path);
      const { exists, isDirectory } = Paths.info(uri);
      if (!exists) return;
      const entry = isDirectory ? new Directory(uri) : new File(uri);
      entry.delete();
    },

    async listFiles(directoryPath) {
      const directory = new Directory(getDocumentUri(directoryPath));
      if (!directory.exists) return [];
      return listEntries(directory, directoryPath.split('/').filter(Boolean));
    },

    async deleteDatabaseFiles() {
      // The main file is last, so that a process kill cannot leave a journal beside a new database.
      for (const file of listDatabaseFiles().reverse()) file.delete();
    },

    async copyDatabaseFiles(outputDirectory) {
      for (const file of listDatabaseFiles()) {
        await file.copy(prepareOutputFile(`${outputDirectory}/${file.name}`), { overwrite: true });
      }
    },
  };
}
