import type { Term } from '../terms/visitTerm';
import type { Sentence } from './collectSentences';
import { compileVocabulary, RESTATEMENT_VOCABULARY } from './summaryVocabulary';

const RESTATEMENT_PATTERN = new RegExp(compileVocabulary(RESTATEMENT_VOCABULARY), 'gi');

/** True when `sentence` states a warranty or certification in `terms`, and nothing else. */
export function isTermRestatement(
  { text, topics }: Sentence,
  terms: readonly Pick<Term, 'value'>[],
): boolean {
  const remainder = terms
    .filter(({ value }) => topics.some((topic) => topic === value.kind))
    .reduce((rest, { value }) => rest.replace(value.code ?? String(value.min), ' '), text);
  return remainder !== text && /^[\s.,:]*$/.test(remainder.replace(RESTATEMENT_PATTERN, ''));
}
