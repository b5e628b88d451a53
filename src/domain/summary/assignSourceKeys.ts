import hashString from '@emotion/hash';

import type { ExtractedItem } from './extractSummary';
import type { KeyPoint } from './summary';

const MIN_OVERLAP_RATIO = 0.6;
/** `rewriteAsTask` adds these verbs, which a rephrasing rarely repeats. */
const TASK_VERB_PATTERN = /^receive | 받기$/;

/** Character bigrams tolerate English inflections and Korean particles. */
function collectBigrams(text: string): Set<string> {
  const words =
    text
      .toLowerCase()
      .replace(TASK_VERB_PATTERN, '')
      .match(/[a-z\d가-힣]{2,}/g) ?? [];
  return new Set(
    words.flatMap((word) =>
      Array.from({ length: word.length - 1 }, (_, index) => word.slice(index, index + 2)),
    ),
  );
}

function calculateOverlapRatio(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter((bigram) => right.has(bigram)).length;
  return sharedCount / Math.max(1, Math.min(left.size, right.size));
}

/**
 * Gives each text the key of the known item that it rephrases, so that the user's edit or deletion
 * of that item applies to it. Any other text gets a key derived from its content.
 */
export function assignSourceKeys(
  texts: readonly string[],
  knownItems: readonly Pick<KeyPoint, 'sourceKey' | 'text'>[],
): ExtractedItem[] {
  const candidates = new Map(
    knownItems
      .filter(({ sourceKey }) => sourceKey !== null)
      .map((item) => [item.sourceKey, collectBigrams(item.text)]),
  );
  return [...new Set(texts)].map((text) => {
    const bigrams = collectBigrams(text);
    const [match] = [...candidates]
      .map(([key, candidate]) => ({ key, ratio: calculateOverlapRatio(bigrams, candidate) }))
      .filter(({ ratio }) => ratio >= MIN_OVERLAP_RATIO)
      .sort((left, right) => right.ratio - left.ratio);
    if (match) candidates.delete(match.key);
    return { sourceKey: match?.key ?? `cloud:${hashString(text)}`, text };
  });
}
