import { deleteAllRows } from '../database/allData';
import { truncateWriteAheadLog } from '../database/pragmas';
import { MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from '../domain/media/mediaPaths';
import type { FileSystem } from '../platform/FileSystem';
import { applyInterfaceLanguage } from './interfaceLanguage';
import type { Services } from './Services';

/** The segment count of `media/visits/<visitId>` and `media/plans/<planId>`. */
const ENTITY_PATH_DEPTH = 3;

/** A pending deletion of MEDIA_DIRECTORY itself would, when retried, also delete later media. */
async function listEntityPaths(fileSystem: FileSystem): Promise<string[]> {
  const files = await fileSystem.listFiles(MEDIA_DIRECTORY);
  return [...new Set(files.map(({ path }) => path.split('/', ENTITY_PATH_DEPTH).join('/')))];
}

/**
 * Returns the app to its first-launch state. One batch deletes the rows and schedules the media, so
 * after a process kill either nothing is deleted or the next launch deletes the remaining files.
 */
export async function deleteAllData(
  services: Pick<
    Services,
    'database' | 'i18n' | 'mediaStore' | 'platform' | 'playback' | 'recorder'
  >,
): Promise<{ hasRemainingFiles: boolean }> {
  const { database, mediaStore, platform, playback, recorder } = services;
  const { device, fileSystem, logger } = platform;
  await recorder.stopRecording();
  playback.stopPlayback();
  // The next launch does not clear the cache, so this precedes the batch.
  device.clearCache();
  await deleteAllRows(database, await listEntityPaths(fileSystem));

  await mediaStore.processPendingDeletions();
  await mediaStore.clearTemporaryFiles();
  await applyInterfaceLanguage(services, null);
  try {
    await truncateWriteAheadLog(database);
    const listings = [MEDIA_DIRECTORY, TEMPORARY_DIRECTORY].map((path) =>
      fileSystem.listFiles(path),
    );
    return { hasRemainingFiles: (await Promise.all(listings)).flat().length > 0 };
  } catch (error) {
    logger.logError('Failed to truncate the write-ahead log or list remaining files', error);
    return { hasRemainingFiles: true };
  }
}
