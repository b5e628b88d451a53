import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from './useAction';
import { useServices } from './useServices';

/** Returns a handler that closes the sheet, after a confirmation when `hasChanges` is true. */
export function useCloseSheet(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices().platform;

  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasChanges });
  }, [navigation, hasChanges]);

  const [closeSheet] = useExclusiveAction(async () => {
    const canClose =
      !hasChanges ||
      (await dialogs.requestConfirmation({
        title: t('shows.form.discard.title'),
        confirmLabel: t('shows.form.discard.confirm'),
        cancelLabel: t('shows.form.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) navigation.goBack();
  });
  return closeSheet;
}
