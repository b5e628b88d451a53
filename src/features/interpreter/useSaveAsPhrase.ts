import { useTranslation } from 'react-i18next';

import { savePhrase } from '../../database/phrases';
import {
  getTurnTexts,
  type TurnContent,
  type TurnText,
} from '../../domain/interpreter/interpreterTurn';
import { useAction, useServices } from '../../hooks';

/**
 * Returns undefined for a turn without a translation. The phrase's source is the user's language,
 * regardless of which side spoke.
 */
export function useSaveAsPhrase(turn: TurnContent | null): (() => void) | undefined {
  const { t } = useTranslation();
  const { database, platform } = useServices();

  const saveTexts = useAction(async (source: TurnText, target: TurnText) => {
    await savePhrase(database, {
      ...source,
      translation: target.text,
      targetLanguage: target.language,
      createdAt: platform.clock.getTimestamp(),
    });
    platform.toaster.showToast(t('interpreter.phrase.saved'), 'success');
  });

  if (!turn) return undefined;
  const { primary, secondary } = getTurnTexts(turn, 'me');
  return secondary ? () => saveTexts(primary, secondary) : undefined;
}
