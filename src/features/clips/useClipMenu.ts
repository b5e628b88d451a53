import Languages from 'lucide-react-native/icons/languages';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { Clip } from '../../domain/clip/clip';
import { useDeleteConfirmation, useExclusiveAction, useServices } from '../../hooks';
import { formatDuration } from '../../i18n';
import { refreshSummary } from '../../services/refreshSummary';
import { useOptionPicker } from '../optionPicker';
import { useRetranscription } from './useRetranscription';

/** Returns an event handler that opens the clip's menu and runs the selected action. */
export function useClipMenu(clip: Clip): () => void {
  const { t } = useTranslation();
  const confirmDeletion = useDeleteConfirmation();
  const services = useServices();
  const pickOption = useOptionPicker();
  const retranscribeClip = useRetranscription(clip);
  const duration = formatDuration(clip.durationMs);

  async function confirmAndDeleteClip() {
    const isConfirmed = await confirmDeletion({
      title: t('clips.delete.title', { duration }),
      message: t('clips.delete.message'),
    });
    if (!isConfirmed) return;
    await services.mediaStore.deleteClip(clip.id);
    await refreshSummary(services, clip.visitId);
  }

  const [openMenu] = useExclusiveAction(async () => {
    const runAction = await pickOption({
      title: t('clips.menuTitle', {
        duration,
        language: t(`common.languages.${clip.sourceLanguage}`),
      }),
      options: [
        {
          value: retranscribeClip,
          label: t('clips.retranscribe.label'),
          description: t('clips.retranscribe.description'),
          icon: Languages,
        },
        {
          value: confirmAndDeleteClip,
          label: t('clips.delete.label'),
          icon: Trash2,
          isDestructive: true,
        },
      ],
    });
    await runAction?.();
  });
  return openMenu;
}
