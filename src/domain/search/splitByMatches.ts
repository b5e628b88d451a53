import { normalizeSearchText } from './searchKeys';

export interface TextSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

/** A character with the accents, Hangul jamo or half-width voicing marks that compose with it. */
const CHARACTER_CLUSTER = /[\s\S][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

/** Returns, for each code unit of `text`, whether an occurrence of one of `terms` covers it. */
function buildMatchMask(text: string, terms: readonly string[]): boolean[] {
  const mask = new Array<boolean>(text.length).fill(false);
  for (const term of terms) {
    for (let index = 0; index < text.length; index += 1) {
      if (text.startsWith(term, index)) mask.fill(true, index, index + term.length);
    }
  }
  return mask;
}

/** Splits `text` into alternating segments that do and do not match the normalized `terms`. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];

  const clusters = (text.match(CHARACTER_CLUSTER) ?? []).map((original) => ({
    original,
    normalized: normalizeSearchText(original),
  }));
  const mask = buildMatchMask(clusters.map(({ normalized }) => normalized).join(''), terms);

  const segments: { text: string; isMatch: boolean }[] = [];
  let offset = 0;
  for (const { original, normalized } of clusters) {
    const isMatch = mask.slice(offset, offset + normalized.length).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += original;
    else segments.push({ text: original, isMatch });
    offset += normalized.length;
  }
  return segments;
}
