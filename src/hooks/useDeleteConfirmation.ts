import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/** Returns a function that resolves with true when the user presses Delete. */
export function useDeleteConfirmation() {
  const { t } = useTranslation();
  const { dialogs } = useServices().platform;

  return (prompt: { title: string; message?: string }): Promise<boolean> =>
    dialogs.requestConfirmation({
      ...prompt,
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
}
