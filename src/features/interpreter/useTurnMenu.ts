import Bookmark from 'lucide-react-native/icons/bookmark';
import Languages from 'lucide-react-native/icons/languages';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { getTurnTexts, type InterpreterTurn } from '../../domain/interpreter/interpreterTurn';
import { useAction, useDeleteConfirmation, useServices } from '../../hooks';
import { deleteTurn } from '../../services/interpreter/deleteTurn';
import { translateStoredTurn } from '../../services/interpreter/translateStoredTurn';
import { useOptionPicker } from '../optionPicker';
import { useSaveAsPhrase } from './useSaveAsPhrase';

export function useTurnMenu(turn: InterpreterTurn): () => void {
  const { t } = useTranslation();
  const confirmDeletion = useDeleteConfirmation();
  const services = useServices();
  const pickOption = useOptionPicker();
  const saveAsPhrase = useSaveAsPhrase(turn);

  const confirmAndDeleteTurn = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('interpreter.deleteTurn'),
      message: turn.visitId === null ? undefined : t('interpreter.deleteAttachedTurn'),
    });
    if (isConfirmed) await deleteTurn(services, turn);
  });

  const addTranslation = useAction(async () => {
    if (await translateStoredTurn(services, turn)) return;
    await services.platform.dialogs.showAlert({
      title: t('interpreter.translation.failedTitle'),
      message: t('interpreter.translation.failedMessage'),
      confirmLabel: t('common.ok'),
    });
  });

  return useAction(async () => {
    const needsTranslation = turn.translation === '' && turn.sourceLanguage !== turn.targetLanguage;
    const runAction = await pickOption({
      title: getTurnTexts(turn, 'me').primary.text,
      options: [
        ...(needsTranslation
          ? [{ value: addTranslation, label: t('interpreter.translation.add'), icon: Languages }]
          : []),
        ...(saveAsPhrase
          ? [{ value: saveAsPhrase, label: t('interpreter.phrase.save'), icon: Bookmark }]
          : []),
        {
          value: confirmAndDeleteTurn,
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
        },
      ],
    });
    runAction?.();
  });
}
