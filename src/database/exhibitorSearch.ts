import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { ExhibitorFilter, SearchRequest, SearchResult } from '../domain/search/search';
import { parseSearchTerms } from '../domain/search/searchKeys';
import { countEntities, getEntities, observeQuery } from './queries';
import { exhibitorsTable } from './tables';

const FILTER_CLAUSES: Readonly<Record<ExhibitorFilter, readonly Q.Clause[]>> = {
  all: [],
  targets: [Q.where('is_target', true)],
  visited: [Q.where('is_visited', true)],
  notVisited: [Q.where('is_visited', false)],
};

export async function searchExhibitors(
  database: Database,
  request: SearchRequest,
): Promise<SearchResult> {
  const terms = parseSearchTerms(request.query);
  const buildClauses = (filter: ExhibitorFilter) => [
    Q.where('show_id', request.showId),
    ...FILTER_CLAUSES[filter],
    // Q.like is unusable here: Q.sanitizeLikeString turns CJK characters into wildcards.
    ...terms.map((term) => Q.where('search_text', Q.includes(term))),
  ];
  const countMatches = (filter: ExhibitorFilter) =>
    countEntities(database, exhibitorsTable, ...buildClauses(filter));

  const [exhibitors, all, targets, visited] = await Promise.all([
    getEntities(
      database,
      exhibitorsTable,
      ...buildClauses(request.filter),
      Q.sortBy('sort_key'),
      Q.sortBy('booth_code'),
      Q.take(request.limit),
    ),
    countMatches('all'),
    countMatches('targets'),
    countMatches('visited'),
  ]);
  return {
    request,
    terms,
    exhibitors,
    counts: { all, targets, visited, notVisited: all - visited },
  };
}

export function observeExhibitorSearch(
  database: Database,
  request: SearchRequest,
): Observable<SearchResult> {
  return observeQuery(database, [exhibitorsTable], () => searchExhibitors(database, request));
}
