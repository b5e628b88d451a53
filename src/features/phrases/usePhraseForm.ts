import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findPhrase, savePhrase, updatePhrase } from '../../database/phrases';
import type { PhraseContent } from '../../domain/phrase/phrase';
import {
  applyMachineTranslation,
  createPhraseDraft,
  getDraftContent,
  isTranslationOutdated,
  type PhraseDraft,
} from '../../domain/phrase/phraseDraft';
import { useExclusiveAction, useServices } from '../../hooks';
import { translateText, type TranslationFailure } from '../../services/translateText';

/** Without `phraseId` the form creates a phrase. */
export function usePhraseForm(initialContent: PhraseContent, phraseId?: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { database, platform } = services;
  const [draft, setDraft] = useState(() => createPhraseDraft(initialContent));
  const [textError, setTextError] = useState<'blank' | 'duplicate' | null>(null);
  const [failure, setFailure] = useState<TranslationFailure | null>(null);
  const content = getDraftContent(draft);

  function updateDraft(getNextDraft: (currentDraft: PhraseDraft) => PhraseDraft) {
    setDraft(getNextDraft);
    setTextError(null);
    setFailure(null);
  }

  /** Resolves with an empty string after a failure. */
  async function requestTranslation(shouldDownloadModels: boolean): Promise<string> {
    Keyboard.dismiss();
    const result = await translateText(services, {
      text: content.text,
      sourceLanguage: content.language,
      targetLanguages: [content.targetLanguage],
      shouldDownloadModels,
    });
    const translation = result.translations[content.targetLanguage]?.trim() ?? '';
    if (translation) setDraft((current) => applyMachineTranslation(current, draft, translation));
    setFailure(translation ? null : (result.failure ?? 'failed'));
    return translation;
  }

  async function resolveTranslation(): Promise<string> {
    const shouldTranslate =
      content.translation === '' ||
      (isTranslationOutdated(draft) &&
        (await platform.dialogs.requestConfirmation({
          title: t('phrases.form.outdated.title'),
          message: t('phrases.form.outdated.message'),
          confirmLabel: t('phrases.form.outdated.confirm'),
          cancelLabel: t('phrases.form.outdated.cancel'),
        })));
    return shouldTranslate ? requestTranslation(false) : content.translation;
  }

  const [translateDraft, isTranslating] = useExclusiveAction(requestTranslation);

  const [submitForm, isSaving] = useExclusiveAction(async () => {
    if (content.text === '') return setTextError('blank');
    const duplicate = await findPhrase(database, content);
    if (duplicate && duplicate.id !== phraseId) return setTextError('duplicate');
    const fields = { ...content, translation: await resolveTranslation() };
    // The user can discard the form while the translation is pending.
    if (fields.translation === '' || !navigation.isFocused()) return;
    if (phraseId) await updatePhrase(database, phraseId, fields);
    else await savePhrase(database, { ...fields, createdAt: platform.clock.getTimestamp() });
    navigation.goBack();
  });

  return {
    draft,
    content,
    textError,
    failure,
    isTranslating,
    isSaving,
    updateDraft,
    translateDraft,
    submitForm,
  };
}
