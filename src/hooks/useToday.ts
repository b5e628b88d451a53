import { useCallback, useSyncExternalStore } from 'react';

import { getLocalDate, type IsoDate } from '../domain/time/time';
import { useServices } from './useServices';

/** Returns the device's calendar date, re-rendering when the app resumes on another day. */
export function useToday(): IsoDate {
  const { appLifecycle, clock } = useServices().platform;
  const subscribe = useCallback(
    (onChange: () => void) => appLifecycle.addListener(onChange),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () =>
    getLocalDate(clock.getTimestamp(), clock.getUtcOffsetMinutes()),
  );
}
