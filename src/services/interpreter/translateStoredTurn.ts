import { saveTurnTranslation } from '../../database/interpreterTurns';
import type { InterpreterTurn } from '../../domain/interpreter/interpreterTurn';
import { LanguageError } from '../../domain/language/LanguageError';
import { translateTranscript } from '../languageCalls';
import { refreshSummary } from '../refreshSummary';
import type { Services } from '../Services';

/** Completes a turn whose translation failed. Resolves with false when the translator rejects. */
export async function translateStoredTurn(
  services: Pick<Services, 'database' | 'platform' | 'i18n'>,
  turn: InterpreterTurn,
): Promise<boolean> {
  try {
    const translation = await translateTranscript(services.platform, turn.original, turn);
    await saveTurnTranslation(services.database, turn.id, translation);
  } catch (error) {
    if (error instanceof LanguageError) return false;
    throw error;
  }
  if (turn.visitId !== null) await refreshSummary(services, turn.visitId);
  return true;
}
