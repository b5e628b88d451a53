import { Directory, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';

import type { Logger } from '../platform/device';

export const INCOMING_DIRECTORY_NAME = 'IncomingFiles';

/** Cache subdirectories in which the Expo libraries and "Open in" leave their output. */
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Print',
  INCOMING_DIRECTORY_NAME,
];

const INBOX_DIRECTORY_NAME = 'Inbox';

/** Compares directory names, because iOS reports the same path with and without `/private`. */
export function isTemporaryCopy(uri: string): boolean {
  const directoryNames = [...CACHE_DIRECTORY_NAMES, INBOX_DIRECTORY_NAME];
  return uri.startsWith('file:') && directoryNames.some((name) => uri.includes(`/${name}/`));
}

/** iOS copies each "Open in" file to Documents/Inbox. The one that launched the app is still needed. */
function deleteInboxFiles(logger: Logger): void {
  try {
    const inbox = new Directory(Paths.document, INBOX_DIRECTORY_NAME);
    if (!inbox.exists || getLinkingURL() !== null) return;
    for (const entry of inbox.list()) entry.delete();
  } catch (error) {
    logger.logError('Failed to delete the files in Documents/Inbox', error);
  }
}

/**
 * Deletes full-size originals and picked files, which would otherwise outlive their records.
 * Call it only when none of them is in use, such as at launch.
 */
export function deleteCachedMedia(logger: Logger): void {
  deleteInboxFiles(logger);
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    try {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    } catch (error) {
      logger.logError(`Failed to delete cache directory ${directoryName}`, error);
    }
  }
}
