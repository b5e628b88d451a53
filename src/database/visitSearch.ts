import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { buildTermCondition, parseSearchTerms } from '../domain/search/searchQuery';
import type { VisitSearchRequest, VisitSearchResult } from '../domain/search/visitSearch';
import { getLocalDate, type IsoDate } from '../domain/time/time';
import type { Visit } from '../domain/visit/visit';
import type { Entity, Table } from './defineTable';
import { getEntities, observeQuery } from './queries';
import {
  clipsTable,
  contactsTable,
  exhibitorsTable,
  followUpsTable,
  interpreterTurnsTable,
  visitsTable,
} from './tables';
import { getVisitRecords, RECORD_TABLES } from './visitRecords';
import { getShowVisits } from './visits';

const CHILD_TABLES: readonly Table<Entity & { readonly visitId: string | null }>[] = [
  followUpsTable,
  contactsTable,
  clipsTable,
  interpreterTurnsTable,
];

function buildTermClause(term: string): Q.Clause {
  return Q.or(
    buildTermCondition(term).map((substrings) =>
      Q.and(substrings.map((substring) => Q.where('search_text', Q.includes(substring)))),
    ),
  );
}

/** Reads child rows only for visits that have not matched yet, so a common term reads few clips. */
async function filterByTerm(
  database: Database,
  visits: readonly Visit[],
  term: string,
): Promise<Visit[]> {
  const termClause = buildTermClause(term);
  const getMatchingIds = async (table: Table<Entity>, ids: string[]) =>
    new Set(
      await database
        .get(table.name)
        .query(Q.where('id', Q.oneOf(ids)), termClause)
        .fetchIds(),
    );

  const visitIds = visits.map(({ id }) => id);
  const matchingIds = await getMatchingIds(visitsTable, visitIds);
  const matchingExhibitorIds = await getMatchingIds(
    exhibitorsTable,
    visits.flatMap(({ exhibitorId }) => exhibitorId ?? []),
  );
  for (const { id, exhibitorId } of visits) {
    if (exhibitorId !== null && matchingExhibitorIds.has(exhibitorId)) matchingIds.add(id);
  }
  for (const table of CHILD_TABLES) {
    const parentClause = Q.where(
      'visit_id',
      Q.oneOf(visitIds.filter((id) => !matchingIds.has(id))),
    );
    const children = await getEntities(database, table, parentClause, termClause);
    for (const { visitId } of children) if (visitId !== null) matchingIds.add(visitId);
  }
  return visits.filter(({ id }) => matchingIds.has(id));
}

function countVisitsByDate(visits: readonly Visit[]): Record<IsoDate, number> {
  const counts: Record<IsoDate, number> = {};
  for (const { startedAt, utcOffsetMinutes } of visits) {
    const date = getLocalDate(startedAt, utcOffsetMinutes);
    counts[date] = (counts[date] ?? 0) + 1;
  }
  return counts;
}

/** A visit matches when each term occurs in its own text, its exhibitor or one of its child rows. */
export async function searchVisits(
  database: Database,
  request: VisitSearchRequest,
): Promise<VisitSearchResult> {
  const terms = parseSearchTerms(request.query);
  let visits = (await getShowVisits(database, request.showId)).reverse();
  for (const term of terms) visits = await filterByTerm(database, visits, term);

  const pageIds = visits.slice(0, request.limit).map(({ id }) => id);
  const records = await getVisitRecords(database, Q.where('id', Q.oneOf(pageIds)));
  return {
    request,
    terms,
    records: records.reverse(),
    matchCountsByDate: countVisitsByDate(visits),
    hasNextPage: visits.length > request.limit,
  };
}

export function observeVisitSearch(
  database: Database,
  request: VisitSearchRequest,
): Observable<VisitSearchResult> {
  return observeQuery(database, RECORD_TABLES, () => searchVisits(database, request));
}
