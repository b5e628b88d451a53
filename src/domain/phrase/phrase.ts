import type { Language } from '../language/language';
import type { Timestamp } from '../time/time';

export interface Phrase {
  readonly id: string;
  readonly text: string;
  readonly language: Language;
  readonly translation: string;
  readonly targetLanguage: Language;
  readonly usedCount: number;
  readonly createdAt: Timestamp;
}

export type PhraseContent = Pick<Phrase, 'text' | 'language' | 'translation' | 'targetLanguage'>;

export function trimPhrase(content: PhraseContent): PhraseContent {
  const { text, language, translation, targetLanguage } = content;
  return { text: text.trim(), language, translation: translation.trim(), targetLanguage };
}

/** Phrases with equal keys are duplicates. Inner punctuation counts, since 3.5 is not 35. */
export function getPhraseKey({ text, language, targetLanguage }: PhraseContent): string {
  const words = text.normalize('NFKC').toLowerCase().trim().split(/\s+/);
  return `${language}:${targetLanguage}:${words.join(' ').replace(/[.。]$/, '')}`;
}

/** Returns `preferredLanguage`, or an alternative when it equals `sourceLanguage`. */
export function selectTargetLanguage(
  sourceLanguage: Language,
  preferredLanguage: Language,
): Language {
  if (preferredLanguage !== sourceLanguage) return preferredLanguage;
  return sourceLanguage === 'en' ? 'zh' : 'en';
}
