import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { buildTermCondition, parseSearchTerms } from '../domain/search/searchQuery';
import type { VisitSearchRequest, VisitSearchResult } from '../domain/search/visitSearch';
import { getLocalDate, type IsoDate } from '../domain/time/time';
import type { VisitRecord } from '../domain/visit/visitRecord';
import { countEntities, getEntityIds, observeQuery } from './queries';
import { visitsTable } from './tables';
import { getVisitRecords, RECORD_TABLES } from './visitRecords';

const JOINED_TABLES = RECORD_TABLES.filter(
  (table) => table !== visitsTable && 'search_text' in table.schema.columns,
);

function buildTermClause(term: string): Q.Where {
  return Q.or(
    buildTermCondition(term).map((substrings) =>
      Q.and(substrings.map((substring) => Q.where('search_text', Q.includes(substring)))),
    ),
  );
}

/** Returns a clause for the visits of `visitClause` that contain `term`. */
async function narrowByTerm(
  database: Database,
  visitClause: Q.Clause,
  term: string,
): Promise<Q.Clause> {
  const termClause = buildTermClause(term);
  let ids = await getEntityIds(database, visitsTable, visitClause, termClause);
  for (const { name } of JOINED_TABLES) {
    const clauses = [visitClause, Q.where('id', Q.notIn(ids)), Q.on(name, termClause)];
    ids = ids.concat(await getEntityIds(database, visitsTable, ...clauses));
  }
  return Q.where('id', Q.oneOf(ids));
}

/** Counts the visits of `visitClause` on each local date that occurs in `records`. */
async function countVisitsByDate(
  database: Database,
  visitClause: Q.Clause,
  records: readonly VisitRecord[],
): Promise<Record<IsoDate, number>> {
  const counts: Record<IsoDate, number> = {};
  for (const { visit } of records) {
    const date = getLocalDate(visit.startedAt, visit.utcOffsetMinutes);
    counts[date] ??= await countEntities(
      database,
      visitsTable,
      visitClause,
      Q.where('local_date', date),
    );
  }
  return counts;
}

/** A visit matches when each term occurs in its own text, its exhibitor or one of its child rows. */
export async function searchVisits(
  database: Database,
  request: VisitSearchRequest,
): Promise<VisitSearchResult> {
  const terms = parseSearchTerms(request.query);
  let visitClause: Q.Clause = Q.where('show_id', request.showId);
  for (const term of terms) visitClause = await narrowByTerm(database, visitClause, term);

  const ids = await getEntityIds(
    database,
    visitsTable,
    visitClause,
    Q.sortBy('started_at', Q.desc),
    Q.take(request.limit + 1),
  );
  const records = await getVisitRecords(
    database,
    Q.where('id', Q.oneOf(ids.slice(0, request.limit))),
  );
  return {
    request,
    terms,
    records: records.reverse(),
    matchCountsByDate: await countVisitsByDate(database, visitClause, records),
    hasNextPage: ids.length > request.limit,
  };
}

export function observeVisitSearch(
  database: Database,
  request: VisitSearchRequest,
): Observable<VisitSearchResult> {
  return observeQuery(database, RECORD_TABLES, () => searchVisits(database, request));
}
