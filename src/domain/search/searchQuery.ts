import { disassemble } from 'es-hangul';

import { removeLeadingLegalForm } from './legalForms';
import { normalizeSearchText } from './normalizeText';
import { formatBoothToken, formatNameToken, formatWordToken } from './searchKeys';
import { KEYWORD_PHRASE_SOURCE, translateTerm } from './synonyms';
import { convertToInitialConsonants } from './transliterate';

/** A text satisfies the condition when it contains every substring of at least one alternative. */
export type TextCondition = readonly (readonly string[])[];

const WORD_SEPARATORS = /[\s,;|()，；、（）]+/;
const TERM = new RegExp(`${KEYWORD_PHRASE_SOURCE}(?!\\S)|\\S+`, 'g');
const KEYBOARD_CONSONANTS = /[ㄱ-ㅎ]+/g;
const NORMALIZED_CONSONANTS = /[\u1100-\u1112]+/;

/** 삼성ㅈㅈ requires both the initial consonants ㅅㅅㅈㅈ and the syllables 삼성. */
function expandInitialConsonants(term: string): string[] {
  if (!NORMALIZED_CONSONANTS.test(term)) return [term];
  return [convertToInitialConsonants(term), ...term.split(NORMALIZED_CONSONANTS).filter(Boolean)];
}

/** Returns the distinct normalized words of `query`. A keyword such as "circuit board" is one term. */
export function parseSearchTerms(query: string): string[] {
  const words = query
    // A Korean keyboard combines consecutive consonants: ㅂ and ㅅ arrive as ㅄ.
    .replace(KEYBOARD_CONSONANTS, (consonants) => disassemble(consonants))
    .split(WORD_SEPARATORS)
    .map(normalizeSearchText);
  const terms = words.join(' ').match(TERM) ?? [];
  return [...new Set(terms.flatMap(expandInitialConsonants))];
}

/** Returns the condition on SearchKeys.searchText: the term's own words, or their translation. */
export function buildTermCondition(term: string): TextCondition {
  const words = term.split(' ');
  const tags = translateTerm(term);
  return tags.length > 0 ? [words, tags] : [words];
}

/**
 * Returns conditions on SearchKeys.rankText, from the highest rank: an exact booth or a name
 * prefix, then names in which every term starts a word.
 */
export function buildRankConditions(query: string): TextCondition[] {
  const words = parseSearchTerms(query).flatMap((term) => term.split(' '));
  if (words.length === 0) return [];
  const boothToken = formatBoothToken(normalizeSearchText(query));
  const nameToken = formatNameToken(normalizeSearchText(removeLeadingLegalForm(query)));
  return [[[boothToken], [nameToken]], [words.map(formatWordToken)]];
}
