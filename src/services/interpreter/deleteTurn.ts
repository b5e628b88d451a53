import { deleteInterpreterTurnRow } from '../../database/cascadingDeletes';
import type { InterpreterTurn } from '../../domain/interpreter/interpreterTurn';
import { refreshSummary } from '../refreshSummary';
import type { Services } from '../Services';

/** Deletes the turn with its audio, and removes its sentences from the visit's summary. */
export async function deleteTurn(
  services: Pick<Services, 'database' | 'platform' | 'i18n' | 'mediaStore' | 'interpreter'>,
  { id, visitId }: InterpreterTurn,
): Promise<void> {
  await deleteInterpreterTurnRow(services.database, id);
  services.interpreter.conversation.value?.dismissTurn(id);
  await services.mediaStore.processPendingDeletions();
  if (visitId !== null) await refreshSummary(services, visitId);
}
