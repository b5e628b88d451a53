import type { Language } from '../language/language';
import { type PhraseContent, trimPhrase } from './phrase';

interface DraftTranslation {
  readonly text: string;
  /** The phrase's trimmed text when the translation was written. */
  readonly sourceText: string;
}

export interface PhraseDraft extends Omit<PhraseContent, 'translation'> {
  /** Keyed by language, so that changing `targetLanguage` neither loses nor mislabels a text. */
  readonly translations: Readonly<Partial<Record<Language, DraftTranslation>>>;
  /** Incremented by each machine translation, to remount the uncontrolled input. */
  readonly revision: number;
}

export function setTranslation(draft: PhraseDraft, text: string, source = draft): PhraseDraft {
  const translation = { text, sourceText: source.text.trim() };
  return {
    ...draft,
    translations: { ...draft.translations, [source.targetLanguage]: translation },
  };
}

export function createPhraseDraft({
  text,
  language,
  translation,
  targetLanguage,
}: PhraseContent): PhraseDraft {
  return setTranslation(
    { text, language, targetLanguage, translations: {}, revision: 0 },
    translation,
  );
}

export function getDraftContent(draft: PhraseDraft): PhraseContent {
  return trimPhrase({
    ...draft,
    translation: draft.translations[draft.targetLanguage]?.text ?? '',
  });
}

export function isTranslationOutdated(draft: PhraseDraft): boolean {
  return draft.translations[draft.targetLanguage]?.sourceText !== draft.text.trim();
}

/** Swaps the two languages when `language` is already selected in the other field. */
export function setDraftLanguage(
  draft: PhraseDraft,
  field: 'language' | 'targetLanguage',
  language: Language,
): PhraseDraft {
  const nextDraft = { ...draft, [field]: language };
  if (nextDraft.language !== nextDraft.targetLanguage) return nextDraft;
  return { ...draft, language: draft.targetLanguage, targetLanguage: draft.language };
}

/** Ignores `text` when the user has edited that translation since `requestDraft`. */
export function applyMachineTranslation(
  draft: PhraseDraft,
  requestDraft: PhraseDraft,
  text: string,
): PhraseDraft {
  const { targetLanguage, translations } = requestDraft;
  if (draft.translations[targetLanguage] !== translations[targetLanguage]) return draft;
  return { ...setTranslation(draft, text, requestDraft), revision: draft.revision + 1 };
}
