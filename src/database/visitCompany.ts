import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { SearchRequest, SearchResult } from '../domain/search/search';
import { getExhibitor } from './exhibitors';
import { searchExhibitors } from './exhibitorSearch';
import { observeQuery } from './queries';
import { exhibitorsTable, visitsTable } from './tables';
import { prepareVisitUpdate, updateVisit } from './visits';
import { writeForEntity } from './writers';

/** Detaches the visit from its exhibitor, if any. An empty `companyName` leaves it unnamed. */
export function setVisitCompanyName(
  database: Database,
  visitId: string,
  companyName: string,
): Promise<void> {
  return updateVisit(database, visitId, { exhibitorId: null, companyName: companyName.trim() });
}

/** Clears the typed name. Rejects unless the exhibitor exists in the visit's show. */
export function setVisitExhibitor(
  database: Database,
  visitId: string,
  exhibitorId: string,
): Promise<void> {
  return writeForEntity(database, visitsTable, visitId, async (visit) => {
    const exhibitor = await getExhibitor(database, exhibitorId);
    if (exhibitor?.showId !== visit.showId) {
      throw new Error(`exhibitorId ${exhibitorId} does not exist in show ${visit.showId}`);
    }
    return prepareVisitUpdate(database, visit, { exhibitorId, companyName: '' });
  });
}

/** Emits the matching exhibitors. For an empty query it emits the show's targets, if it has any. */
export function observeCompanySuggestions(
  database: Database,
  request: Pick<SearchRequest, 'showId' | 'query' | 'limit'>,
): Observable<SearchResult> {
  return observeQuery(database, [exhibitorsTable], async () => {
    const result = await searchExhibitors(database, { ...request, filter: 'all', hallId: null });
    return result.terms.length === 0 && result.counts.targets > 0
      ? searchExhibitors(database, { ...result.request, filter: 'targets' })
      : result;
  });
}
