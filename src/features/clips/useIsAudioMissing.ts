import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../../hooks';

/**
 * Returns true when no file exists at `audioPath`, as after restoring a backup without audio.
 * It checks on each focus, because a later restore adds the file without changing the row.
 */
export function useIsAudioMissing(audioPath: string): boolean {
  const { fileSystem, logger } = useServices().platform;
  const [isMissing, setIsMissing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      fileSystem.fileExists(audioPath).then(
        (exists) => {
          if (isMissing !== !exists) setIsMissing(!exists);
        },
        (error: unknown) => logger.logError(`Failed to check for ${audioPath}`, error),
      );
    }, [fileSystem, logger, audioPath, isMissing]),
  );

  return isMissing;
}
