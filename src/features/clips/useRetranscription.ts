import { useTranslation } from 'react-i18next';

import type { Clip } from '../../domain/clip/clip';
import { LANGUAGES } from '../../domain/language/language';
import { useServices } from '../../hooks';
import { useOptionPicker } from '../optionPicker';

/** Returns a function that asks for the spoken language, and for consent to replace any text. */
export function useRetranscription(clip: Clip): () => Promise<void> {
  const { t } = useTranslation();
  const { platform, transcriptionQueue } = useServices();
  const pickOption = useOptionPicker();

  return async () => {
    // Without the audio, the text that retranscription clears could not be produced again.
    if (!(await platform.fileSystem.fileExists(clip.audioPath))) {
      return platform.dialogs.showAlert({
        title: t('backup.missingAudio.title'),
        message: t('backup.missingAudio.message'),
        confirmLabel: t('common.ok'),
      });
    }

    const language = await pickOption({
      title: t('clips.retranscribe.pickerTitle'),
      options: LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) })),
      selectedValue: clip.sourceLanguage,
    });
    if (!language) return;

    const hasText = clip.transcript !== '' || clip.translation !== '';
    const isConfirmed =
      !hasText ||
      (await platform.dialogs.requestConfirmation({
        title: t('clips.retranscribe.title', { language: t(`common.languages.${language}`) }),
        message: t('clips.retranscribe.message'),
        confirmLabel: t('clips.retranscribe.confirm'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) await transcriptionQueue.retranscribeClip(clip.id, language);
  };
}
