import { normalizeWords, removeSpaces } from './normalizeText';
import { buildTermCondition } from './searchQuery';
import { findKeywords } from './synonyms';
import { transliterateText } from './transliterate';

export interface TextSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

interface TextRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

/** A character with the accents, Hangul jamo or half-width voicing marks that compose with it. */
const CHARACTER_CLUSTER = /[\s\S][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

function findOccurrences(text: string, substring: string): TextRange[] {
  const ranges: TextRange[] = [];
  let startIndex = text.indexOf(substring);
  while (startIndex !== -1) {
    ranges.push({ startIndex, endIndex: startIndex + substring.length });
    startIndex = text.indexOf(substring, startIndex + 1);
  }
  return ranges;
}

/** Converts ranges of code units in the concatenation of `parts` to ranges of part indexes. */
function convertToPartRanges(parts: readonly string[], ranges: readonly TextRange[]): TextRange[] {
  if (ranges.length === 0) return [];
  const partIndexes = parts.flatMap((part, index) => new Array<number>(part.length).fill(index));
  return ranges.map(({ startIndex, endIndex }) => ({
    startIndex: partIndexes[startIndex] ?? 0,
    endIndex: (partIndexes[endIndex - 1] ?? 0) + 1,
  }));
}

/** Returns the code unit ranges of `words` that contain a substring, as written or transliterated. */
function findSpellingRanges(words: string, substrings: readonly string[]): TextRange[] {
  const characters = [...words];
  const getOffset = (index: number) => characters.slice(0, index).join('').length;
  return [characters, ...transliterateText(words)]
    .flatMap((spelling) => {
      const parts = spelling.map(removeSpaces);
      const text = parts.join('');
      const ranges = substrings.flatMap((substring) => findOccurrences(text, substring));
      return convertToPartRanges(parts, ranges);
    })
    .map((range) => ({
      startIndex: getOffset(range.startIndex),
      endIndex: getOffset(range.endIndex),
    }));
}

/** Returns, for each of `clusters`, whether a match of one of `terms` covers it. */
function buildMatchMask(clusters: readonly string[], terms: readonly string[]): boolean[] {
  const substrings = terms.flatMap(buildTermCondition).flat();
  const normalizedClusters = clusters.map(normalizeWords);
  const words = normalizedClusters.join('');
  const ranges = convertToPartRanges(normalizedClusters, [
    ...findSpellingRanges(words, substrings),
    ...findKeywords(words).filter(({ tag }) => substrings.includes(tag)),
  ]);
  const mask = new Array<boolean>(clusters.length).fill(false);
  for (const { startIndex, endIndex } of ranges) mask.fill(true, startIndex, endIndex);
  return mask;
}

/** Splits `text` into alternating segments that do and do not match the normalized `terms`. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];

  const clusters = text.match(CHARACTER_CLUSTER) ?? [];
  const mask = buildMatchMask(clusters, terms);
  const segments: { text: string; isMatch: boolean }[] = [];
  clusters.forEach((cluster, index) => {
    const isMatch = mask[index] ?? false;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
  });
  return segments;
}
