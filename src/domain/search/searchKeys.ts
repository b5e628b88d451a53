import type { Exhibitor } from '../exhibitor/exhibitor';

type SearchFields = Pick<Exhibitor, 'name' | 'localName' | 'boothCode' | 'categories' | 'country'>;

/** Excludes the kana voicing marks U+3099 and U+309A, which distinguish words. */
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]/gu;

/** Lowercase letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Never occurs in normalized text, so that a term cannot match across two fields. */
const FIELD_SEPARATOR = ' ';

/** Folds case, accents and character width, and removes whitespace and punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATORS, '')
    .normalize('NFC');
}

/** Returns the normalized words of `query`. An exhibitor matches when its search text contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(query.split(/\s+/).map(normalizeSearchText))].filter(Boolean);
}

/** Returns the normalized searchable fields of `exhibitor` as one string. */
export function buildSearchText(exhibitor: SearchFields): string {
  const { name, localName, boothCode, categories, country } = exhibitor;
  return [name, localName ?? '', boothCode, ...categories, country ?? '']
    .filter(Boolean)
    .map(normalizeSearchText)
    .join(FIELD_SEPARATOR);
}

/** Returns a key whose binary order is the alphabetical order of names, grouped by script. */
export function buildSortKey(exhibitor: Pick<Exhibitor, 'name'>): string {
  return normalizeSearchText(exhibitor.name);
}
