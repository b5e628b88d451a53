import { StackActions, useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Import from 'lucide-react-native/icons/import';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { countShowContents, type ShowContentCounts } from '../../database/showContents';
import type { Show } from '../../domain/show/show';
import { useAction, useServices } from '../../hooks';
import { deleteShow } from '../../services/deleteShow';
import { useOptionPicker } from '../optionPicker';
import { useImportPack } from '../packImport';

function formatDeletionMessage(t: TFunction, counts: ShowContentCounts): string {
  const entries = [
    ['exhibitors', counts.exhibitorCount],
    ['visits', counts.visitCount],
    ['clips', counts.clipCount],
    ['photos', counts.photoCount],
  ] as const;
  const items = entries
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`shows.counts.${kind}`, { count }));
  const lastItem = items.pop();
  if (!lastItem) return t('shows.deletion.emptyMessage');
  const contents =
    items.length > 0
      ? t('shows.deletion.listEnd', { items: items.join(', '), lastItem })
      : lastItem;
  return t('shows.deletion.message', { contents });
}

/** Returns a function that opens a show's edit, import and delete actions. */
export function useShowMenu(): (show: Show) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const pickOption = useOptionPicker();
  const startImport = useImportPack();

  async function confirmAndDeleteShow(show: Show) {
    const isConfirmed = await services.platform.dialogs.requestConfirmation({
      title: t('shows.deletion.title', { name: show.name }),
      message: formatDeletionMessage(t, await countShowContents(services.database, show.id)),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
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
        { value: 'delete', label: t('shows.menu.delete'), icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'edit') navigation.navigate('ShowForm', { showId: show.id });
    if (action === 'import') startImport(show);
    if (action === 'delete') await confirmAndDeleteShow(show);
  });
}
