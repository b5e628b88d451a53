import { Q, type Database } from '@nozbe/watermelondb';
import isDeepEqual from 'fast-deep-equal';
import type { Observable } from 'rxjs';

import { collectTerms } from '../domain/terms/collectTerms';
import { mergeTerms } from '../domain/terms/mergeTerms';
import { buildTermSourceKey, type Term, type TermContent } from '../domain/terms/visitTerm';
import type { VisitRecord } from '../domain/visit/visitRecord';
import { generateId } from './generateId';
import { type Operation, prepareCreate, prepareDelete, prepareUpdate } from './operations';
import { getEntities, observeQuery } from './queries';
import { getShow } from './shows';
import { termsTable, visitsTable } from './tables';
import { writeForEntity } from './writers';

export function getVisitTerms(database: Database, visitId: string): Promise<Term[]> {
  return getEntities(database, termsTable, Q.where('visit_id', visitId), Q.sortBy('sort_index'));
}

/** Observes the terms that were extracted from the clip or turn `sourceId`. */
export function observeSourceTerms(
  database: Database,
  visitId: string,
  sourceId: string,
): Observable<Term[]> {
  return observeQuery(database, [termsTable], async () =>
    (await getVisitTerms(database, visitId)).filter(
      ({ evidence }) => evidence?.sourceId === sourceId,
    ),
  );
}

/** Returns the regenerated terms and their writes. `record` must be read inside the same writer. */
export async function prepareTermRegeneration(
  database: Database,
  record: VisitRecord,
): Promise<{ terms: Term[]; operations: Operation[] }> {
  const show = await getShow(database, record.visit.showId);
  const collectedTerms = collectTerms(record, show?.localCurrency ?? undefined);
  const terms = mergeTerms(record, collectedTerms, generateId);
  const termIds = new Set(terms.map(({ id }) => id));
  const storedTermsById = new Map(record.terms.map((term) => [term.id, term]));
  const deletions = record.terms
    .filter(({ id }) => !termIds.has(id))
    .map(({ id }) => prepareDelete(termsTable, id));
  const writes = terms
    .filter((term) => !isDeepEqual(term, storedTermsById.get(term.id)))
    .map((term) =>
      storedTermsById.has(term.id)
        ? prepareUpdate(termsTable, term)
        : prepareCreate(termsTable, term),
    );
  return { terms, operations: [...deletions, ...writes] };
}

/**
 * Saves `content` as a confirmed term, replacing `original` when given. Inserts the row again if
 * regeneration deleted `original` while the user was editing it.
 */
export function saveTerm(
  database: Database,
  visitId: string,
  content: TermContent,
  original?: Term,
): Promise<void> {
  return writeForEntity(database, visitsTable, visitId, async () => {
    const terms = await getVisitTerms(database, visitId);
    const storedTerm = terms.find(({ id }) => id === original?.id);
    const changes = { ...content, isConfirmed: true, isEdited: true };
    if (storedTerm) return [prepareUpdate(termsTable, { ...storedTerm, ...changes })];
    return [
      prepareCreate(termsTable, {
        ...changes,
        id: generateId(),
        visitId,
        evidence: original?.evidence ?? null,
        sourceKey: original?.sourceKey ?? null,
        sortIndex: (terms.at(-1)?.sortIndex ?? -1) + 1,
      }),
    ];
  });
}

/** Dismisses the extracted value and the current value, so that regeneration restores neither. */
export function deleteTerm(
  database: Database,
  { id, visitId, sourceKey, evidence, value }: Term,
): Promise<void> {
  return writeForEntity(database, visitsTable, visitId, async (visit) => {
    const valueKey = evidence && buildTermSourceKey(evidence.sourceId, value);
    const terms = await getVisitTerms(database, visitId);
    const isValueKeyInUse = terms.some((term) => term.sourceKey === valueKey);
    const keys = [sourceKey, isValueKeyInUse ? null : valueKey].filter((key) => key !== null);
    const dismissedSourceKeys = [...visit.dismissedSourceKeys, ...keys];
    return [
      prepareDelete(termsTable, id),
      prepareUpdate(visitsTable, { ...visit, dismissedSourceKeys }),
    ];
  });
}

/** Takes the displayed `termIds`, so that a term extracted in the meantime stays unconfirmed. */
export function confirmTerms(
  database: Database,
  visitId: string,
  termIds: readonly string[],
): Promise<void> {
  return writeForEntity(database, visitsTable, visitId, async () =>
    (await getVisitTerms(database, visitId))
      .filter(({ id }) => termIds.includes(id))
      .map((term) => prepareUpdate(termsTable, { ...term, isConfirmed: true })),
  );
}
