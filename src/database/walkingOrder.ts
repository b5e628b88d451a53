import { type Database, Q } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';

import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import { buildHallWalks, type HallWalk } from '../domain/plan/walkingOrder';
import { getEntities, observeQuery } from './queries';
import { exhibitorsTable, visitsTable } from './tables';
import { getShowVisits } from './visits';

/** Ordered from the latest visit, which may be active, to the earliest. */
async function getVisitedExhibitors(database: Database, showId: string): Promise<Exhibitor[]> {
  const ids = (await getShowVisits(database, showId))
    .sort((first, second) => second.startedAt - first.startedAt)
    .flatMap(({ exhibitorId }) => exhibitorId ?? []);
  const exhibitors = await getEntities(database, exhibitorsTable, Q.where('id', Q.oneOf(ids)));
  const exhibitorsById = new Map(exhibitors.map((exhibitor) => [exhibitor.id, exhibitor]));
  return ids.flatMap((id) => exhibitorsById.get(id) ?? []);
}

/** Emits the show's unvisited targets by hall, in walking order. */
export function observeWalkingOrder(database: Database, showId: string): Observable<HallWalk[]> {
  // Paths are computed outside the query, so a write that changes neither list computes none.
  return observeQuery(database, [exhibitorsTable, visitsTable], async () => ({
    targets: await getEntities(
      database,
      exhibitorsTable,
      Q.where('show_id', showId),
      Q.where('is_target', true),
      Q.where('is_visited', false),
      Q.sortBy('sort_key'),
    ),
    visitedExhibitors: await getVisitedExhibitors(database, showId),
  })).pipe(map(({ targets, visitedExhibitors }) => buildHallWalks(targets, visitedExhibitors)));
}
