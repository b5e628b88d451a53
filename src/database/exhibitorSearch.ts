import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import { findMatches } from '../domain/search/findMatches';
import type { SearchRequest, SearchResult } from '../domain/search/search';
import { getSearchEntries } from './exhibitorSearchIndex';
import { buildIdClauses } from './idClauses';
import { getEntities, observeQuery } from './queries';
import { exhibitorsTable } from './tables';

/** Returns the exhibitors in the order of `ids`. */
async function getExhibitorsByIds(
  database: Database,
  ids: readonly string[],
): Promise<Exhibitor[]> {
  const batches = await Promise.all(
    buildIdClauses(ids).map((clause) => getEntities(database, exhibitorsTable, clause)),
  );
  const exhibitorsById = new Map(batches.flat().map((exhibitor) => [exhibitor.id, exhibitor]));
  return ids.flatMap((id) => exhibitorsById.get(id) ?? []);
}

/** Matches against the show's search index and loads only the rows within `request.limit`. */
export async function searchExhibitors(
  database: Database,
  request: SearchRequest,
): Promise<SearchResult> {
  const entries = await getSearchEntries(database, request.showId);
  const { ids, terms, counts } = findMatches(entries, request);
  return { request, terms, counts, exhibitors: await getExhibitorsByIds(database, ids) };
}

export function observeExhibitorSearch(
  database: Database,
  request: SearchRequest,
): Observable<SearchResult> {
  return observeQuery(database, [exhibitorsTable], () => searchExhibitors(database, request));
}
