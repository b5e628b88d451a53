import { Directory, Paths } from 'expo-file-system';

import type { Logger } from '../platform/device';

/** Cache subdirectories in which the Expo libraries leave their output. */
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Print',
];

/**
 * Deletes full-size originals and picked files, which would otherwise outlive their records.
 * Call it only at launch, when none of them is in use.
 */
export function deleteCachedMedia(logger: Logger): void {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    try {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    } catch (error) {
      logger.logError(`Failed to delete cache directory ${directoryName}`, error);
    }
  }
}
