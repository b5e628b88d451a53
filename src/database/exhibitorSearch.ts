import { type Database, Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { findMatches } from '../domain/search/findMatches';
import type { ExhibitorFilter, SearchRequest, SearchResult } from '../domain/search/search';
import type { Row } from './defineTable';
import { getIndexContents } from './exhibitorSearchIndex';
import { countEntities, getEntities, observeQuery } from './queries';
import { exhibitorsTable } from './tables';

const CLAUSES_BY_FILTER: Readonly<Record<ExhibitorFilter, readonly Q.Clause[]>> = {
  all: [],
  targets: [Q.where('is_target', true)],
  visited: [Q.where('is_visited', true)],
  notVisited: [Q.where('is_visited', false)],
};

/** Reads one page through SQLite's indexes, so opening the list does not load the search index. */
async function listExhibitors(database: Database, request: SearchRequest): Promise<SearchResult> {
  const { showId, hallId, limit } = request;
  const buildClauses = (filter: ExhibitorFilter) => [
    Q.where('show_id', showId),
    ...(hallId ? [Q.where('hall_id', hallId)] : []),
    ...CLAUSES_BY_FILTER[filter],
  ];
  const [all, targets, visited, exhibitors] = await Promise.all([
    countEntities(database, exhibitorsTable, ...buildClauses('all')),
    countEntities(database, exhibitorsTable, ...buildClauses('targets')),
    countEntities(database, exhibitorsTable, ...buildClauses('visited')),
    getEntities(
      database,
      exhibitorsTable,
      ...buildClauses(request.filter),
      Q.sortBy(request.filter === 'targets' ? 'location_key' : 'sort_key'),
      Q.sortBy('id'),
      Q.take(limit),
    ),
  ]);
  const counts = { all, targets, visited, notVisited: all - visited };
  return { request, terms: [], counts, exhibitors };
}

/** Decodes only the rows within `request.limit`. */
export async function searchExhibitors(
  database: Database,
  request: SearchRequest,
): Promise<SearchResult> {
  if (request.query.trim() === '') return listExhibitors(database, request);
  const { index, rowsById } = await getIndexContents(database, request.showId);
  const { ids, terms, counts } = findMatches(index, request);
  const exhibitors = ids.flatMap<Row>((id) => rowsById.get(id) ?? []).map(exhibitorsTable.toEntity);
  return { request, terms, counts, exhibitors };
}

export function observeExhibitorSearch(
  database: Database,
  request: SearchRequest,
): Observable<SearchResult> {
  return observeQuery(database, [exhibitorsTable], () => searchExhibitors(database, request));
}
