/**
 * - `archiveTooLarge`: the backup would exceed a limit of the archive format.
 * - `insufficientSpace`: the export or the restore needs more than the free space.
 * - `notABackup`: the file is not an archive that the app wrote as a backup.
 * - `corruptArchive`: the archive is truncated, fails a checksum or holds invalid records.
 * - `newerVersion`: a later release of the app wrote the archive.
 * - `unsafePath`: an entry or a record has a path outside its media directory.
 */
export type BackupErrorCode =
  | 'archiveTooLarge'
  | 'insufficientSpace'
  | 'notABackup'
  | 'corruptArchive'
  | 'newerVersion'
  | 'unsafePath';

export interface BackupErrorDetails {
  /** For `insufficientSpace`, the additional free space that the operation needs. */
  readonly missingByteCount?: number;
}

/** An expected refusal. It leaves no row and no file. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    readonly details: BackupErrorDetails = {},
  ) {
    super(message);
    this.name = 'BackupError';
  }
}
