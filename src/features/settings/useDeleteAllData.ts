import { StackActions, useNavigation } from '@react-navigation/native';

import { countAllContents } from '../../database/allData';
import { useExclusiveAction, useServices } from '../../hooks';
import { formatDeletedContents } from '../../i18n';
import { deleteAllData } from '../../services/deleteAllData';

export function useDeleteAllData() {
  const navigation = useNavigation();
  const services = useServices();
  const { dialogs, toaster } = services.platform;
  // Unlike the `t` of useTranslation, this one follows the language reset within the action.
  const { t } = services.i18n;

  const [runDeletion, isDeleting] = useExclusiveAction(async () => {
    const { hasRemainingFiles } = await deleteAllData(services);
    navigation.dispatch(StackActions.popTo('Shows'));
    if (!hasRemainingFiles) return toaster.showToast(t('settings.deletion.done'), 'neutral');
    await dialogs.showAlert({
      title: t('settings.deletion.incompleteTitle'),
      message: t('settings.deletion.incompleteMessage'),
      confirmLabel: t('common.ok'),
    });
  });

  const [confirmDeletion] = useExclusiveAction(async () => {
    const contents = formatDeletedContents(t, await countAllContents(services.database));
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('settings.deletion.title'),
      message: `${t('settings.deletion.message')} ${contents ?? t('settings.deletion.emptyMessage')}`,
      confirmLabel: t('settings.deletion.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) runDeletion();
  });

  return { confirmDeletion, isDeleting };
}
