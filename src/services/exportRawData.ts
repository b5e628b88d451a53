import { getTemporaryPath, MEDIA_DIRECTORY } from '../domain/media/mediaPaths';
import { getLocalDate } from '../domain/time/time';
import type { FileEntry } from '../platform/FileSystem';
import type { Platform } from '../platform/Platform';
import { writeZip } from './backup/writeZip';

const EXPORT_DIRECTORY = getTemporaryPath('raw-export');

/** Below 2 GiB, an archive opens in readers without ZIP64 support. */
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
      const sources = partition.map((file) => ({
        ...file,
        name: file.path.replace(`${EXPORT_DIRECTORY}/`, ''),
      }));
      await writeZip(fileSystem, sources, archivePath);
      await shareSheet.shareFile(archivePath, 'application/zip');
    }
  } catch (error) {
    // A partial archive may have filled the disk.
    await fileSystem.deletePath(EXPORT_DIRECTORY);
    throw error;
  }
}
