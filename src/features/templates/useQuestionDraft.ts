import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language, LocalizedText } from '../../domain/language/language';
import {
  applyTranslations,
  clearOutdatedTranslations,
  createDraft,
  getSourceText,
  listOutdatedLanguages,
  listPendingLanguages,
  setDraftText,
} from '../../domain/template/questionDraft';
import { listMissingLanguages } from '../../domain/template/templateEdits';
import { useExclusiveAction, useServices } from '../../hooks';
import { useInterfaceLanguage } from '../../i18n';
import { translateText, type TranslationFailure } from '../../services/translateText';

export function useQuestionDraft(initialText: LocalizedText) {
  const { t } = useTranslation();
  const services = useServices();
  const interfaceLanguage = useInterfaceLanguage();
  const [draft, setDraft] = useState(() => createDraft(initialText, interfaceLanguage));
  const [failure, setFailure] = useState<TranslationFailure | null>(null);
  const source = { text: getSourceText(draft), sourceLanguage: draft.sourceLanguage };
  const pendingLanguages = listPendingLanguages(draft);

  function setText(language: Language, value: string) {
    setDraft((currentDraft) => setDraftText(currentDraft, language, value));
  }

  const [translateDraft, isTranslating] = useExclusiveAction(
    async (shouldDownloadModels: boolean) => {
      const request = { ...source, targetLanguages: pendingLanguages, shouldDownloadModels };
      const result = await translateText(services, request);
      setDraft((currentDraft) => applyTranslations(currentDraft, draft, result.translations));
      setFailure(result.failure);
    },
  );

  /** Translates blank languages, and outdated ones after a confirmation. A failure leaves a blank. */
  async function completeText(): Promise<LocalizedText> {
    const shouldRetranslate =
      listOutdatedLanguages(draft).length > 0 &&
      (await services.platform.dialogs.requestConfirmation({
        title: t('templates.question.outdated.title'),
        message: t('templates.question.outdated.message'),
        confirmLabel: t('templates.question.outdated.confirm'),
        cancelLabel: t('templates.question.outdated.cancel'),
      }));
    const text = shouldRetranslate ? clearOutdatedTranslations(draft) : draft.text;
    const targetLanguages = listMissingLanguages(text);
    const { translations } = await translateText(services, { ...source, targetLanguages });
    return { ...text, ...translations };
  }

  return { draft, pendingLanguages, failure, isTranslating, setText, translateDraft, completeText };
}
