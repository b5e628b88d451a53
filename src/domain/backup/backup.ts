import type { Timestamp } from '../time/time';

export const BACKUP_MIME_TYPE = 'application/zip';

/** Increase it with any change to recordsSchema, and keep parsing every earlier version. */
export const BACKUP_VERSION = 1;

/** The first entry, whose name identifies the archive as a backup. */
export const MANIFEST_ENTRY_NAME = 'visit-log-backup.json';
export const RECORDS_ENTRY_NAME = 'records.json';

/** Below 4 GiB and 65,535 entries, an archive needs no ZIP64 records and fits on a FAT32 drive. */
export const MAX_BACKUP_BYTE_COUNT = 4_000_000_000;
export const MAX_BACKUP_ENTRY_COUNT = 65_000;

/** A JSON entry is parsed in memory. */
export const MAX_JSON_BYTE_COUNT = 100_000_000;

export interface BackupManifest {
  readonly version: number;
  readonly createdAt: Timestamp;
  readonly includesAudio: boolean;
}

export interface BackupScope {
  /** Null selects every show, and the templates, phrases, interpreter history and settings. */
  readonly showId: string | null;
  readonly includesAudio: boolean;
}

export interface BackupFile {
  /** A temporary file, relative to the document directory. */
  readonly path: string;
  readonly byteCount: number;
  /** When the records were read. A later record is not in the archive. */
  readonly createdAt: Timestamp;
}

/** What a restore adds to the stored data. */
interface RestoreCounts {
  readonly showCount: number;
  readonly visitCount: number;
  readonly photoCount: number;
  readonly audioFileCount: number;
  /** Totals over every table and every kind of media. Both are 0 when nothing is new. */
  readonly rowCount: number;
  readonly fileCount: number;
}

export interface RestoreSummary {
  readonly createdAt: Timestamp;
  readonly includesAudio: boolean;
  /** Every show in the archive, stored or not. */
  readonly shows: readonly { readonly id: string; readonly name: string }[];
  readonly added: RestoreCounts;
}
