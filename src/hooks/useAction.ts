import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { useServices } from './useServices';

/**
 * Wraps an asynchronous action as a stable event handler that tells the user when it fails.
 * Every call runs, so it suits saving text as it is typed.
 */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): (...parameters: Parameters) => void {
  const { platform, i18n } = useServices();
  const actionRef = useRef(action);
  const isAlertOpenRef = useRef(false);

  useLayoutEffect(() => {
    actionRef.current = action;
  });

  return useCallback(
    (...parameters) => {
      actionRef.current(...parameters).catch(async (error: unknown) => {
        platform.logger.logError('User action failed', error);
        if (isAlertOpenRef.current) return;
        isAlertOpenRef.current = true;
        await platform.dialogs.showAlert({
          title: i18n.t('common.actionFailed.title'),
          message: i18n.t('common.actionFailed.message'),
          confirmLabel: i18n.t('common.ok'),
        });
        isAlertOpenRef.current = false;
      });
    },
    [platform, i18n],
  );
}

/** Like useAction, but ignores calls while one is pending, so that a double tap runs once. */
export function useExclusiveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): [runAction: (...parameters: Parameters) => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the state update renders.
  const isPendingRef = useRef(false);

  const runAction = useAction(async (...parameters: Parameters) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  });

  return [runAction, isPending];
}
