import { strToU8 } from 'fflate';

import { getBackupRecords } from '../../database/backupRecords';
import { generateId } from '../../database/generateId';
import {
  BACKUP_VERSION,
  type BackupFile,
  type BackupManifest,
  type BackupScope,
  MANIFEST_ENTRY_NAME,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_ENTRY_COUNT,
  MAX_JSON_BYTE_COUNT,
  RECORDS_ENTRY_NAME,
} from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { createMediaFilter } from '../../domain/backup/backupMedia';
import { parseRecords } from '../../domain/backup/parseBackup';
import { getTemporaryPath, MEDIA_DIRECTORY } from '../../domain/media/mediaPaths';
import { assertNotAborted } from '../../domain/pack/forEachInChunks';
import type { ParseOptions } from '../../domain/pack/pack';
import { createFileName } from '../../domain/report/fileName';
import { getLocalDate } from '../../domain/time/time';
import type { Services } from '../Services';
import { assertFreeSpace } from './assertFreeSpace';
import { sumByteCounts } from './chunkReader';
import { writeZip, type ZipSource } from './writeZip';

const BACKUP_DIRECTORY = getTemporaryPath('backup');

/** An upper bound for an entry's two headers, each with its name, and its data descriptor. */
const ENTRY_OVERHEAD_BYTE_COUNT = 256;

function createJsonSource(name: string, json: string): ZipSource {
  const bytes = strToU8(json);
  return { name, bytes, byteCount: bytes.length };
}

async function planBackup(
  { database, platform }: Pick<Services, 'database' | 'platform'>,
  { showId, includesAudio }: BackupScope,
) {
  const { clock, fileSystem } = platform;
  const createdAt = clock.getTimestamp();
  const records = await database.read(() => getBackupRecords(database, showId));
  const show = records.shows.find(({ id }) => id === showId);
  if (showId !== null && !show) throw new Error(`Cannot back up: showId ${showId} does not exist`);

  const manifest: BackupManifest = { version: BACKUP_VERSION, createdAt, includesAudio };
  const isIncluded = createMediaFilter(records, { includesAudio });
  const files = (await fileSystem.listFiles(MEDIA_DIRECTORY)).filter(({ path }) =>
    isIncluded(path),
  );
  const recordsJson = JSON.stringify(records);
  const sources = [
    createJsonSource(MANIFEST_ENTRY_NAME, JSON.stringify(manifest)),
    createJsonSource(RECORDS_ENTRY_NAME, recordsJson),
    ...files.map((file) => ({ ...file, name: file.path })),
  ];
  const date = getLocalDate(createdAt, clock.getUtcOffsetMinutes());
  const nameParts = ['visit-log', date, !includesAudio && 'no-audio', show?.name];
  return {
    createdAt,
    recordsJson,
    sources,
    fileName: createFileName(nameParts.filter(Boolean).join('-'), 'zip'),
    maxByteCount: sumByteCounts(sources) + sources.length * ENTRY_OVERHEAD_BYTE_COUNT,
  };
}

function assertWithinLimits(sources: readonly ZipSource[], byteCount: number): void {
  if (
    byteCount > MAX_BACKUP_BYTE_COUNT ||
    sources.length > MAX_BACKUP_ENTRY_COUNT ||
    sources.some((source) => 'bytes' in source && source.byteCount > MAX_JSON_BYTE_COUNT)
  ) {
    throw new BackupError(
      'archiveTooLarge',
      `${sources.length} entries with ${byteCount} bytes exceed a limit of the backup format`,
    );
  }
}

/** Returns a close upper bound for the archive's size. */
export async function estimateBackupByteCount(
  services: Pick<Services, 'database' | 'platform'>,
  scope: BackupScope,
): Promise<number> {
  return (await planBackup(services, scope)).maxByteCount;
}

/**
 * Saves any clip being recorded, then writes a temporary archive for the share sheet in place of
 * the previous one. A refusal, failure or abort leaves no file.
 */
export async function createBackup(
  services: Pick<Services, 'database' | 'platform' | 'recorder'>,
  scope: BackupScope,
  options: ParseOptions = {},
): Promise<BackupFile> {
  const { fileSystem } = services.platform;
  await services.recorder.stopRecording();
  const { createdAt, recordsJson, sources, fileName, maxByteCount } = await planBackup(
    services,
    scope,
  );
  assertWithinLimits(sources, maxByteCount);
  // Records that a restore would refuse must fail now, while the originals still exist.
  parseRecords(recordsJson);
  await fileSystem.deletePath(BACKUP_DIRECTORY);
  await assertFreeSpace(fileSystem, maxByteCount);

  // Unique, so that the cleanup of an aborted call cannot delete the next call's archive.
  const outputDirectory = `${BACKUP_DIRECTORY}/${generateId()}`;
  const path = `${outputDirectory}/${fileName}`;
  try {
    const { byteCount } = await writeZip(fileSystem, sources, path, options);
    assertNotAborted(options.signal);
    options.onProgress?.(1);
    return { path, byteCount, createdAt };
  } catch (error) {
    await fileSystem.deletePath(outputDirectory);
    throw error;
  }
}
