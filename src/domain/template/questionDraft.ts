import { LANGUAGES, type Language, type LocalizedText } from '../language/language';
import { listMissingLanguages } from './templateEdits';

/** A question's text while it is edited. */
export interface QuestionDraft {
  readonly sourceLanguage: Language;
  readonly text: LocalizedText;
  /** For each language, the source text at the time when that language was last written. */
  readonly sourceTexts: LocalizedText;
  /** Counts the machine translations applied to each language; an input remounts on a change. */
  readonly revisions: Readonly<Partial<Record<Language, number>>>;
}

export function getSourceText(draft: Pick<QuestionDraft, 'text' | 'sourceLanguage'>): string {
  return draft.text[draft.sourceLanguage]?.trim() ?? '';
}

/** The source is `preferredLanguage`, unless `text` exists only in other languages. */
export function createDraft(text: LocalizedText, preferredLanguage: Language): QuestionDraft {
  const candidates = [preferredLanguage, 'en', 'ko'] as const;
  const sourceLanguage = candidates.find((language) => text[language]) ?? preferredLanguage;
  const sourceText = getSourceText({ text, sourceLanguage });
  const sourceTexts = Object.fromEntries(LANGUAGES.map((language) => [language, sourceText]));
  return { sourceLanguage, text, sourceTexts, revisions: {} };
}

export function setDraftText(
  draft: QuestionDraft,
  language: Language,
  value: string,
): QuestionDraft {
  const nextDraft = { ...draft, text: { ...draft.text, [language]: value } };
  const sourceTexts = { ...draft.sourceTexts, [language]: getSourceText(nextDraft) };
  return { ...nextDraft, sourceTexts };
}

/** Returns the languages whose text translates an earlier wording of the source. */
export function listOutdatedLanguages(draft: QuestionDraft): Language[] {
  return LANGUAGES.filter((language) => {
    const sourceText = draft.sourceTexts[language];
    return draft.text[language]?.trim() && sourceText && sourceText !== getSourceText(draft);
  });
}

export function clearOutdatedTranslations(draft: QuestionDraft): LocalizedText {
  const blankEntries = listOutdatedLanguages(draft).map((language) => [language, ''] as const);
  return { ...draft.text, ...Object.fromEntries(blankEntries) };
}

/** Returns the languages that are blank or outdated; none while the source is blank. */
export function listPendingLanguages(draft: QuestionDraft): Language[] {
  return getSourceText(draft) ? listMissingLanguages(clearOutdatedTranslations(draft)) : [];
}

/** Applies `translations` of `requestDraft`, except where the user has typed since the request. */
export function applyTranslations(
  draft: QuestionDraft,
  requestDraft: QuestionDraft,
  translations: LocalizedText,
): QuestionDraft {
  if (getSourceText(draft) !== getSourceText(requestDraft)) return draft;
  return LANGUAGES.reduce((result, language) => {
    const translation = translations[language];
    if (!translation || draft.text[language] !== requestDraft.text[language]) return result;
    const revisions = { ...result.revisions, [language]: (result.revisions[language] ?? 0) + 1 };
    return { ...setDraftText(result, language, translation), revisions };
  }, draft);
}
