import type { InterfaceLanguage } from '../language/language';
import { parseQuantities } from '../terms/parseQuantities';
import type { Term } from '../terms/visitTerm';
import { NOTES_SOURCE_ID, type Sentence } from './collectSentences';

const HEADLINE_KINDS = [
  { kind: 'unitPrice', topic: 'price' },
  { kind: 'moq', topic: 'moq' },
  { kind: 'leadTime', topic: 'leadTime' },
] as const;
const MAX_TERMS_PER_KIND = 3;

/** Returns the terms that the summary text states, grouped by kind. No group is empty. */
export function groupHeadlineTerms<T extends Pick<Term, 'value'>>(terms: readonly T[]) {
  return HEADLINE_KINDS.map(({ kind, topic }) => ({
    kind,
    topic,
    terms: terms.filter(({ value }) => value.kind === kind).slice(0, MAX_TERMS_PER_KIND),
  })).filter((group) => group.terms.length > 0);
}

/**
 * Returns the sentences that the headline terms replace. Where no sentence has a term's amount,
 * because the translation garbled it or the user corrected it, the topic identifies the sentence.
 */
export function findHeadlineSentences(
  sentences: readonly Sentence[],
  terms: readonly Pick<Term, 'value' | 'evidence'>[],
  language: InterfaceLanguage,
): Sentence[] {
  return groupHeadlineTerms(terms).flatMap((group) =>
    group.terms.flatMap(({ value, evidence }) => {
      const keyPrefix = evidence?.sourceKind === 'notes' ? NOTES_SOURCE_ID : evidence?.sourceId;
      const candidates = sentences
        .map((sentence) => ({
          sentence,
          hasSource: keyPrefix !== undefined && sentence.sourceKey.startsWith(`${keyPrefix}:`),
          hasTopic: sentence.topics.includes(group.topic),
        }))
        .filter(({ hasSource, hasTopic }) => hasSource || hasTopic)
        .map((candidate) => ({
          ...candidate,
          amounts: parseQuantities(candidate.sentence.text, language).map(({ min }) => min),
        }));
      const equal = candidates.filter(({ amounts }) => amounts.some((min) => min === value.min));
      const match =
        equal.find(({ hasSource, hasTopic }) => hasSource && hasTopic) ??
        equal[0] ??
        candidates.find(
          ({ hasSource, hasTopic, amounts }) => hasSource && hasTopic && amounts.length > 0,
        );
      return match?.sentence ?? [];
    }),
  );
}
