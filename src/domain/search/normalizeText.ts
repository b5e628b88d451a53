const NON_ASCII_CHARACTER = /[^ -~]/;
/** Excludes the kana voicing marks U+3099 and U+309A, which distinguish words. */
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;
const ASCII_SEPARATORS = /[^a-z0-9]+/g;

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

function foldText(text: string, separator: string): string {
  if (!NON_ASCII_CHARACTER.test(text))
    return text.toLowerCase().replace(ASCII_SEPARATORS, separator);
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC')
    .replace(SEPARATORS, separator);
}

/** Folds case, accents and character width, and removes whitespace and punctuation. */
export function normalizeSearchText(text: string): string {
  return foldText(text, '');
}

/** Like normalizeSearchText, but each run of whitespace and punctuation becomes one space. */
export function normalizeWords(text: string): string {
  return foldText(text, ' ');
}

export function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}
