import { BackupError } from '../../domain/backup/BackupError';
import type { FileSystem } from '../../platform/FileSystem';

/** Covers file system block overhead, and lets the database commit afterwards. */
const RESERVED_BYTE_COUNT = 20_000_000;

export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - (await fileSystem.getFreeByteCount());
  if (missingByteCount <= 0) return;
  throw new BackupError(
    'insufficientSpace',
    `Writing ${byteCount} bytes needs ${missingByteCount} more bytes of free space`,
    { missingByteCount },
  );
}
