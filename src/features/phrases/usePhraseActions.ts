import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { deletePhrase, incrementUsedCount } from '../../database/phrases';
import type { Phrase } from '../../domain/phrase/phrase';
import { useAction, useDeleteConfirmation, useServices } from '../../hooks';
import { useOptionPicker } from '../optionPicker';

export function usePhraseActions() {
  const { t } = useTranslation();
  const confirmDeletion = useDeleteConfirmation();
  const { database, platform } = useServices();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();

  function openPhrase({ id }: Phrase) {
    // A second tap can arrive during the transition, after the rows have been reordered.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    navigation.navigate('Phrase', { phraseId: id });
    // An alert would cover the phrase while the counterpart reads it.
    incrementUsedCount(database, id).catch((error: unknown) =>
      platform.logger.logError(`Failed to increment usedCount of phrase ${id}`, error),
    );
  }

  const openMenu = useAction(async ({ id, text }: Phrase) => {
    const action = await pickOption({
      title: text,
      options: [
        { value: 'edit', label: t('common.edit'), icon: Pencil },
        { value: 'delete', label: t('common.delete'), icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'edit') navigation.navigate('PhraseForm', { phraseId: id });
    if (action !== 'delete') return;
    const isConfirmed = await confirmDeletion({
      title: t('phrases.deleteTitle'),
      message: text,
    });
    if (isConfirmed) await deletePhrase(database, id);
  });

  return { openPhrase, openMenu };
}
