import { StackActions, useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { countShowContents } from '../../database/showContents';
import type { Show } from '../../domain/show/show';
import { useAction, useDeleteConfirmation, useServices } from '../../hooks';
import { formatDeletedContents } from '../../i18n';
import { deleteShow } from '../../services/deleteShow';
import { useOptionPicker } from '../optionPicker';
import { useImportPack } from '../packImport';
import { useSharePack } from './useSharePack';

/** Returns a function that opens a show's edit, import, share and delete actions. */
export function useShowMenu(): (show: Show) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const pickOption = useOptionPicker();
  const startImport = useImportPack();
  const sharePack = useSharePack();
  const confirmDeletion = useDeleteConfirmation();

  async function confirmAndDeleteShow(show: Show) {
    const counts = await countShowContents(services.database, show.id);
    const isConfirmed = await confirmDeletion({
      title: t('shows.deletion.title', { name: show.name }),
      message: formatDeletedContents(t, counts) ?? t('shows.deletion.emptyMessage'),
    });
    if (!isConfirmed) return;
    await deleteShow(services, show.id);
    navigation.dispatch(StackActions.popTo('Shows'));
    services.platform.toaster.showToast(t('shows.deletion.done'), 'neutral');
  }

  return useAction(async (show: Show) => {
    const action = await pickOption({
      title: show.name,
      options: [
        { value: 'edit', label: t('shows.menu.edit'), icon: Pencil },
        {
          value: 'import',
          label: t('shows.menu.import'),
          description: t('shows.menu.importDescription'),
          icon: Import,
        },
        {
          value: 'share',
          label: t('shows.menu.share'),
          description: t('shows.menu.shareDescription'),
          icon: Share,
        },
        { value: 'delete', label: t('shows.menu.delete'), icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'edit') navigation.navigate('ShowForm', { showId: show.id });
    if (action === 'import') startImport(show);
    if (action === 'share') sharePack(show);
    if (action === 'delete') await confirmAndDeleteShow(show);
  });
}
