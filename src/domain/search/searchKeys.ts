import type { Exhibitor } from '../exhibitor/exhibitor';
import { removeLeadingLegalForm } from './legalForms';
import { normalizeSearchText, normalizeWords, removeSpaces } from './normalizeText';
import { findKeywords } from './synonyms';
import { transliterateText } from './transliterate';

/** Stored with each exhibitor, so a change to their format needs the rows to be rewritten. */
export interface SearchKeys {
  /** Decides whether the exhibitor matches a query. */
  readonly searchText: string;
  /** Decides the rank of a match. Consists of name, word and booth tokens. */
  readonly rankText: string;
  /** Its binary order is the word-by-word order of names, grouped by script. */
  readonly sortKey: string;
  /** Its binary order is hall, then booth, with numbers by value and unknown values last. */
  readonly locationKey: string;
}

/** Never occurs in a normalized word, so that a word cannot match across two fields. */
const FIELD_SEPARATOR = ' ';
const BOOTH_SEPARATORS = /[,;|\n，；、]/;
/** Separate two booths in "A1/A2", but the parts of one in "A 101". */
const AMBIGUOUS_BOOTH_SEPARATORS = /[\s/&+~]+/;
const PADDED_DIGIT_COUNT = 8;

export const formatNameToken = (name: string) => `^${name}`;
export const formatWordToken = (word: string) => ` ${word}`;
export const formatBoothToken = (boothCode: string) => `[${boothCode}]`;

function joinDistinct(values: readonly string[], separator: string): string {
  return [...new Set(values)].filter(Boolean).join(separator);
}

/** Returns every normalized code that counts as an exact match for the cell `boothCode`. */
function listExactBoothCodes(boothCode: string): string[] {
  const booths = boothCode.split(BOOTH_SEPARATORS);
  if (booths.length === 1 && !AMBIGUOUS_BOOTH_SEPARATORS.test(boothCode)) {
    return [normalizeSearchText(boothCode)];
  }
  const numberedParts = booths
    .flatMap((booth) => booth.split(AMBIGUOUS_BOOTH_SEPARATORS))
    .filter((part) => /\d/.test(part));
  return [...new Set([boothCode, ...booths, ...numberedParts])].map(normalizeSearchText);
}

function buildNaturalSortKey(text: string): string {
  const key = removeSpaces(
    normalizeWords(text).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0')),
  );
  // ":" precedes "?", so an unknown value follows the values of every script.
  return key ? `:${key}` : '?';
}

/** Returns the searchable form of a name or category: its text and the tags of its keywords. */
export function buildFieldKeys(text: string): string[] {
  const words = normalizeWords(text);
  return [removeSpaces(words), ...findKeywords(words).map(({ tag }) => tag)];
}

export function buildSearchKeys(exhibitor: Exhibitor): SearchKeys {
  const { name, localName, boothCode, hallName, categories, country } = exhibitor;
  const names = localName ? [name, localName] : [name];
  const baseNames = names.map(removeLeadingLegalForm).map(normalizeWords);
  const compactNames = baseNames.map(removeSpaces);
  const transliteratedNames = baseNames
    .flatMap(transliterateText)
    .map((transliteration) => removeSpaces(transliteration.join('')));

  const searchFields = names
    .concat(categories)
    .flatMap(buildFieldKeys)
    .concat(
      transliteratedNames,
      boothCode.split(BOOTH_SEPARATORS).map(normalizeSearchText),
      normalizeSearchText(country ?? ''),
    );
  const rankTokens = compactNames
    .concat(transliteratedNames)
    .map(formatNameToken)
    .concat(baseNames.map(formatWordToken), listExactBoothCodes(boothCode).map(formatBoothToken));
  const sortName = baseNames[0]?.trim();
  const locationKey = [hallName ?? '', boothCode].map(buildNaturalSortKey).join(FIELD_SEPARATOR);
  return {
    searchText: joinDistinct(searchFields, FIELD_SEPARATOR),
    rankText: joinDistinct(rankTokens, ''),
    sortKey: [sortName, locationKey].join(FIELD_SEPARATOR),
    locationKey: [locationKey, sortName].join(FIELD_SEPARATOR),
  };
}
