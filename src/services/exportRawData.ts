import { Zip, ZipPassThrough } from 'fflate';

import { getTemporaryPath, MEDIA_DIRECTORY } from '../domain/media/mediaPaths';
import { getLocalDate } from '../domain/time/time';
import type { FileEntry, FileSystem } from '../platform/FileSystem';
import type { Platform } from '../platform/Platform';

const EXPORT_DIRECTORY = getTemporaryPath('raw-export');
const CHUNK_BYTE_COUNT = 1024 * 1024;

/** fflate writes no ZIP64 records, so an archive must stay well below 4 GiB. */
const MAX_ARCHIVE_BYTE_COUNT = 2_000_000_000;

function partitionFiles(files: readonly FileEntry[], maxByteCount: number): FileEntry[][] {
  const partitions: FileEntry[][] = [];
  let byteCount = 0;
  for (const file of files) {
    const partition = partitions.at(-1);
    if (partition && byteCount + file.byteCount <= maxByteCount) {
      partition.push(file);
      byteCount += file.byteCount;
    } else {
      partitions.push([file]);
      byteCount = file.byteCount;
    }
  }
  return partitions;
}

async function appendFile(fileSystem: FileSystem, zip: Zip, file: FileEntry): Promise<void> {
  const entry = new ZipPassThrough(file.path.replace(`${EXPORT_DIRECTORY}/`, ''));
  zip.add(entry);
  const input = fileSystem.openFile(file.path);
  try {
    for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
      entry.push(input.readBytes(offset, CHUNK_BYTE_COUNT));
      // File handles are synchronous; yielding to the event loop keeps the screen responsive.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    entry.push(new Uint8Array(), true);
  } finally {
    input.close();
  }
}

async function writeArchive(
  fileSystem: FileSystem,
  files: readonly FileEntry[],
  outputPath: string,
): Promise<void> {
  const output = fileSystem.openFile(outputPath);
  try {
    let offset = 0;
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      output.writeBytes(offset, bytes);
      offset += bytes.length;
    });
    for (const file of files) await appendFile(fileSystem, zip, file);
    zip.end();
  } finally {
    output.close();
  }
}

/**
 * Shares the database files and all media as a zip archive, without opening the database. Data over
 * `maxArchiveByteCount` is shared as several archives in sequence. Memory use is one chunk.
 */
export async function exportRawData(
  { clock, fileSystem, shareSheet }: Pick<Platform, 'clock' | 'fileSystem' | 'shareSheet'>,
  maxArchiveByteCount = MAX_ARCHIVE_BYTE_COUNT,
): Promise<void> {
  const date = getLocalDate(clock.getTimestamp(), clock.getUtcOffsetMinutes());
  await fileSystem.deletePath(EXPORT_DIRECTORY);
  try {
    await fileSystem.copyDatabaseFiles(`${EXPORT_DIRECTORY}/database`);
    const files = [
      ...(await fileSystem.listFiles(EXPORT_DIRECTORY)),
      ...(await fileSystem.listFiles(MEDIA_DIRECTORY)),
    ];
    if (files.length === 0) throw new Error('No database or media file exists to export');
    const partitions = partitionFiles(files, maxArchiveByteCount);
    for (const [index, partition] of partitions.entries()) {
      const suffix = partitions.length > 1 ? `-${index + 1}-of-${partitions.length}` : '';
      const archivePath = `${EXPORT_DIRECTORY}/visit-log-data-${date}${suffix}.zip`;
      await writeArchive(fileSystem, partition, archivePath);
      await shareSheet.shareFile(archivePath, 'application/zip');
    }
  } catch (error) {
    // A partial archive may have filled the disk.
    await fileSystem.deletePath(EXPORT_DIRECTORY);
    throw error;
  }
}
