import { useEffect, useState } from 'react';

import type { Logger } from './platform/device';
import type { Services } from './services/Services';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown };

/** Calls `loadServices` at mount and after each `retryStartup`. Both arguments must be stable. */
export function useStartup(loadServices: () => Promise<Services>, logger: Logger) {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (startup.status !== 'loading') return;
    loadServices().then(
      (services) => setStartup({ status: 'ready', services }),
      (error: unknown) => {
        logger.logError('loadServices failed', error);
        setStartup({ status: 'failed', error });
      },
    );
  }, [startup.status, loadServices, logger]);

  return { startup, retryStartup: () => setStartup({ status: 'loading' }) };
}
