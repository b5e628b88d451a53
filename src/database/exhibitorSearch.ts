import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import { findMatches } from '../domain/search/findMatches';
import type { SearchRequest, SearchResult } from '../domain/search/search';
import type { Row } from './defineTable';
import { getIndexContents } from './exhibitorSearchIndex';
import { observeQuery } from './queries';
import { exhibitorsTable } from './tables';

/** Matches against the show's search index and decodes only the rows within `request.limit`. */
export async function searchExhibitors(
  database: Database,
  request: SearchRequest,
): Promise<SearchResult> {
  const { entries, rowsById } = await getIndexContents(database, request.showId);
  const { ids, terms, counts } = findMatches(entries, request);
  const exhibitors = ids.flatMap<Row>((id) => rowsById.get(id) ?? []).map(exhibitorsTable.toEntity);
  return { request, terms, counts, exhibitors };
}

export function observeExhibitorSearch(
  database: Database,
  request: SearchRequest,
): Observable<SearchResult> {
  return observeQuery(database, [exhibitorsTable], () => searchExhibitors(database, request));
}
