import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { getExhibitorVisitIds } from '../../database/exhibitors';
import { countVisitContents } from '../../database/showContents';
import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import { useAction, useServices } from '../../hooks';
import { formatDeletedContents } from '../../i18n';
import { deleteExhibitor } from '../../services/deleteExhibitor';
import { useOptionPicker } from '../optionPicker';

/** Returns a function that opens the edit and delete actions. Deleting closes the screen. */
export function useExhibitorMenu({ id, name }: Exhibitor): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();
  const services = useServices();
  const { database, platform } = services;

  async function confirmAndDeleteExhibitor() {
    const counts = await countVisitContents(database, await getExhibitorVisitIds(database, id));
    const isConfirmed = await platform.dialogs.requestConfirmation({
      title: t('exhibitors.deletion.title', { name }),
      message: formatDeletedContents(t, counts) ?? t('exhibitors.deletion.emptyMessage'),
      confirmLabel: t(counts.visitCount > 0 ? 'exhibitors.deletion.withVisits' : 'common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Closing first prevents the screen from flashing its missing-exhibitor state.
    navigation.goBack();
    await deleteExhibitor(services, id);
    platform.toaster.showToast(t('exhibitors.deletion.done'), 'neutral');
  }

  return useAction(async () => {
    const action = await pickOption({
      title: name,
      options: [
        { value: 'edit', label: t('exhibitors.edit'), icon: Pencil },
        { value: 'delete', label: t('exhibitors.delete'), icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'edit') navigation.navigate('ExhibitorForm', { exhibitorId: id });
    if (action === 'delete') await confirmAndDeleteExhibitor();
  });
}
