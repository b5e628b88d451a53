import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { deleteUnattachedTurns } from '../../database/interpreterTurns';
import type { InterpreterTurn } from '../../domain/interpreter/interpreterTurn';
import { useDeleteConfirmation, useExclusiveAction, useServices } from '../../hooks';
import { IconButton } from '../../ui';

export function ClearHistoryButton({ turns }: { turns: readonly InterpreterTurn[] }) {
  const { t } = useTranslation();
  const confirmDeletion = useDeleteConfirmation();
  const { database, interpreter } = useServices();
  const unattachedTurns = turns.filter(({ visitId }) => visitId === null);

  const [clearHistory] = useExclusiveAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('interpreter.history.clearTitle', { count: unattachedTurns.length }),
      message: t('interpreter.history.clearMessage'),
    });
    if (!isConfirmed) return;
    await deleteUnattachedTurns(database);
    for (const { id } of unattachedTurns) interpreter.conversation.value?.dismissTurn(id);
  });

  if (unattachedTurns.length === 0) return null;
  return <IconButton icon={Trash} label={t('interpreter.history.clear')} onPress={clearHistory} />;
}
