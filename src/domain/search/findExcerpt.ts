import type { VisitRecord } from '../visit/visitRecord';
import { normalizeSearchText } from './normalizeText';
import {
  listClipTexts,
  listContactTexts,
  listFollowUpTexts,
  listTurnTexts,
  listVisitTexts,
  type SearchableText,
} from './visitSearch';

/** In code points. One line holds about 20 CJK characters, so the match is within two lines. */
const LEADING_CONTEXT_LENGTH = 24;
const MAX_EXCERPT_LENGTH = 140;

/** Converts an offset in the normalized form of `characters` to an index of `characters`. */
function findCharacterIndex(characters: readonly string[], normalizedOffset: number): number {
  let normalizedLength = 0;
  return characters.findIndex((character) => {
    normalizedLength += normalizeSearchText(character).length;
    return normalizedLength > normalizedOffset;
  });
}

/** Starts at a word boundary, unless the leading context has no space. */
function findStartIndex(characters: readonly string[], matchIndex: number): number {
  const contextIndex = matchIndex - LEADING_CONTEXT_LENGTH;
  if (contextIndex <= 0) return 0;
  return contextIndex + characters.slice(contextIndex, matchIndex).indexOf(' ') + 1;
}

function truncateAroundMatch(text: string, normalizedOffset: number): string {
  const characters = [...text.normalize('NFC').replace(/\s+/g, ' ').trim()];
  const startIndex = findStartIndex(characters, findCharacterIndex(characters, normalizedOffset));
  const endIndex = startIndex + MAX_EXCERPT_LENGTH;
  const prefix = startIndex > 0 ? '…' : '';
  const suffix = endIndex < characters.length ? '…' : '';
  return prefix + characters.slice(startIndex, endIndex).join('') + suffix;
}

/**
 * Returns the text that contains the most of the normalized `terms`, truncated around its first
 * match, or null when no text of the visit contains one.
 */
export function findExcerpt(
  { visit, clips, turns, followUps, contacts }: VisitRecord,
  terms: readonly string[],
): SearchableText | null {
  if (terms.length === 0) return null;
  const words = terms.flatMap((term) => term.split(' '));
  const { source, text, offsets } = [
    ...contacts.flatMap(listContactTexts),
    ...clips.flatMap(listClipTexts),
    ...turns.flatMap(listTurnTexts),
    ...listVisitTexts(visit),
    ...followUps.flatMap(listFollowUpTexts),
  ]
    .map((candidate) => {
      const normalizedText = normalizeSearchText(candidate.text);
      const wordOffsets = words.map((word) => normalizedText.indexOf(word));
      return { ...candidate, offsets: wordOffsets.filter((offset) => offset !== -1) };
    })
    .reduce((best, next) => (next.offsets.length > best.offsets.length ? next : best));
  if (offsets.length === 0) return null;
  return { source, text: truncateAroundMatch(text, Math.min(...offsets)) };
}
