import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../../hooks';
import type { PermissionKind, PermissionStatus } from '../../platform/Permissions';

interface Permission {
  /** Null until the first check completes. */
  readonly status: PermissionStatus | null;
  /** Prompts when the status is `undetermined`, and resolves with whether it is granted. */
  readonly requestPermission: () => Promise<boolean>;
}

/** Rechecks the status when the screen regains focus or the app returns from system settings. */
export function usePermission(kind: PermissionKind): Permission {
  const { appLifecycle, logger, permissions } = useServices().platform;
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      function checkStatus() {
        permissions
          .getStatus(kind)
          .then(setStatus, (error: unknown) =>
            logger.logError(`Failed to read the ${kind} permission`, error),
          );
      }
      checkStatus();
      return appLifecycle.addListener((appState) => {
        if (appState === 'foreground') checkStatus();
      });
    }, [appLifecycle, logger, permissions, kind]),
  );

  const requestPermission = useCallback(async () => {
    const nextStatus = await permissions.requestPermission(kind);
    setStatus(nextStatus);
    return nextStatus === 'granted';
  }, [permissions, kind]);

  return { status, requestPermission };
}
