import { useEffect, useState } from 'react';

import { useServices } from '../../hooks';

/** Returns true until the first check completes. */
export function useIsOnline(): boolean {
  const { logger, network } = useServices().platform;
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    network
      .isOnline()
      .then(setIsOnline, (error: unknown) => logger.logError('Failed to read connectivity', error));
    return network.addListener(setIsOnline);
  }, [logger, network]);

  return isOnline;
}
