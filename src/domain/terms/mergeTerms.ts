import type { VisitRecord } from '../visit/visitRecord';
import type { CollectedTerm } from './collectTerms';
import { TERM_VALUE_FIELDS, type TermValue } from './term';
import type { Term } from './visitTerm';

function isSameValue(first: TermValue, second: TermValue): boolean {
  return TERM_VALUE_FIELDS.every((field) => first[field] === second[field]);
}

/** The second condition holds when the user made the same correction to the term and its source. */
function isReplacedBy(collected: CollectedTerm, edited: Term): boolean {
  return (
    edited.sourceKey === collected.sourceKey ||
    (edited.evidence?.sourceId === collected.evidence.sourceId &&
      isSameValue(edited.value, collected.value))
  );
}

/**
 * Returns the visit's terms after regeneration. Edited terms and deletions persist, and a
 * confirmation persists only while the value is unchanged.
 */
export function mergeTerms(
  { visit, clips, turns, terms }: VisitRecord,
  collectedTerms: readonly CollectedTerm[],
  generateId: () => string,
): Term[] {
  const sourceIds = new Set([visit, ...clips, ...turns].map(({ id }) => id));
  const dismissedKeys = new Set(visit.dismissedSourceKeys);
  const termsByKey = new Map(terms.map((term) => [term.sourceKey, term]));
  const editedTerms = terms
    .filter(({ isEdited }) => isEdited)
    .map((term) =>
      term.evidence && !sourceIds.has(term.evidence.sourceId) ? { ...term, evidence: null } : term,
    );

  function buildExtractedTerm(collected: CollectedTerm): Omit<Term, 'sortIndex'> {
    const previous = termsByKey.get(collected.sourceKey);
    return {
      ...collected,
      id: previous?.id ?? generateId(),
      visitId: visit.id,
      product: '',
      isConfirmed: previous?.isConfirmed === true && isSameValue(previous.value, collected.value),
      isEdited: false,
    };
  }

  const spokenTerms = collectedTerms
    .filter(({ sourceKey }) => !dismissedKeys.has(sourceKey))
    .map(
      (collected) =>
        editedTerms.find((edited) => isReplacedBy(collected, edited)) ??
        buildExtractedTerm(collected),
    );
  return [...new Set([...spokenTerms, ...editedTerms])].map((term, sortIndex) => ({
    ...term,
    sortIndex,
  }));
}
