import { MANIFEST_ENTRY_NAME } from '../../domain/backup/backup';
import type { ExternalFile, FileSystem } from '../../platform/FileSystem';
import { readFirstEntryName } from './readZip';

/** Reads only the first entry's header, so it also recognizes a truncated or newer backup. */
export async function isBackupFile(fileSystem: FileSystem, file: ExternalFile): Promise<boolean> {
  const archive = await fileSystem.openExternalFile(file.uri);
  try {
    return readFirstEntryName(archive) === MANIFEST_ENTRY_NAME;
  } finally {
    archive.close();
  }
}
