import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../../hooks';

/** Returns undefined until the first check completes, and null when the check fails. */
export function useFreeByteCount(): number | null | undefined {
  const { appLifecycle, fileSystem, logger } = useServices().platform;
  const [freeByteCount, setFreeByteCount] = useState<number | null>();

  useFocusEffect(
    useCallback(() => {
      function readFreeByteCount() {
        fileSystem.getFreeByteCount().then(setFreeByteCount, (error: unknown) => {
          logger.logError('Failed to read the free byte count', error);
          setFreeByteCount(null);
        });
      }
      readFreeByteCount();
      return appLifecycle.addListener(readFreeByteCount);
    }, [appLifecycle, fileSystem, logger]),
  );

  return freeByteCount;
}
