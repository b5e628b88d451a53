import type { Language } from '../language/language';
import { normalizeSearchText, normalizeWords } from '../search/normalizeText';
import type { Phrase } from './phrase';

/** Keeps the phrases that contain every word of `query`. A null `targetLanguage` matches all. */
export function filterPhrases(
  phrases: readonly Phrase[],
  query: string,
  targetLanguage: Language | null,
): Phrase[] {
  const words = normalizeWords(query).split(' ');
  return phrases.filter((phrase) => {
    if (targetLanguage && phrase.targetLanguage !== targetLanguage) return false;
    const texts = [phrase.text, phrase.translation].map(normalizeSearchText);
    return words.every((word) => texts.some((text) => text.includes(word)));
  });
}
