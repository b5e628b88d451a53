import { strFromU8 } from 'fflate';

import {
  type BackupManifest,
  MANIFEST_ENTRY_NAME,
  MAX_JSON_BYTE_COUNT,
  RECORDS_ENTRY_NAME,
} from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { assertMediaFilePath } from '../../domain/backup/backupMedia';
import type { BackupRecords } from '../../domain/backup/backupRecords';
import { parseManifest, parseRecords } from '../../domain/backup/parseBackup';
import type { ReadableFileHandle } from '../../platform/FileSystem';
import { createChunkReader } from './chunkReader';
import { extractEntry, readZipEntries, type ZipEntry } from './readZip';

export interface BackupContent {
  readonly manifest: BackupManifest;
  readonly records: BackupRecords;
  readonly recordsByteCount: number;
  readonly mediaEntries: readonly ZipEntry[];
}

function getJsonEntry(entries: readonly ZipEntry[], name: string): ZipEntry {
  const entry = entries.find((candidate) => candidate.name === name);
  if (entry && entry.byteCount <= MAX_JSON_BYTE_COUNT) return entry;
  throw new BackupError(
    'corruptArchive',
    `Entry ${name} is missing or exceeds ${MAX_JSON_BYTE_COUNT} bytes`,
  );
}

async function readText(archive: ReadableFileHandle, entry: ZipEntry): Promise<string> {
  const bytes = new Uint8Array(entry.byteCount);
  await extractEntry(archive, entry, createChunkReader(entry.byteCount), (chunk, offset) =>
    bytes.set(chunk, offset),
  );
  return strFromU8(bytes);
}

/** Validates everything in the archive except the content of its media entries. */
export async function readBackup(archive: ReadableFileHandle): Promise<BackupContent> {
  const entries = readZipEntries(archive);
  const manifestEntry = getJsonEntry(entries, MANIFEST_ENTRY_NAME);
  const manifest = parseManifest(await readText(archive, manifestEntry));
  const recordsEntry = getJsonEntry(entries, RECORDS_ENTRY_NAME);
  const mediaEntries = entries.filter((entry) => entry !== manifestEntry && entry !== recordsEntry);
  for (const { name } of mediaEntries) assertMediaFilePath(name);
  const records = parseRecords(await readText(archive, recordsEntry));
  return { manifest, records, recordsByteCount: recordsEntry.byteCount, mediaEntries };
}
