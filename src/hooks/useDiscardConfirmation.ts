import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/** Returns a function that resolves with true when the user agrees to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices().platform;

  return () =>
    dialogs.requestConfirmation({
      title: t('shows.form.discard.title'),
      confirmLabel: t('shows.form.discard.confirm'),
      cancelLabel: t('shows.form.discard.cancel'),
      isDestructive: true,
    });
}
