import { type Database, Q } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';

import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import { buildHallWalks, type HallWalk } from '../domain/plan/walkingOrder';
import { getExhibitor } from './exhibitors';
import { getEntities, observeQuery } from './queries';
import { exhibitorsTable, visitsTable } from './tables';

/** Returns the exhibitor of the latest visit, active or not, that matches `exhibitorClauses`. */
async function getLastVisitedExhibitor(
  database: Database,
  showId: string,
  exhibitorClauses: Q.Where[],
): Promise<Exhibitor | null> {
  const [visit] = await getEntities(
    database,
    visitsTable,
    Q.where('show_id', showId),
    Q.on(exhibitorsTable.name, exhibitorClauses),
    Q.sortBy('started_at', Q.desc),
    Q.take(1),
  );
  return visit?.exhibitorId ? getExhibitor(database, visit.exhibitorId) : null;
}

/** `visitedExhibitors` has only those that decide the current hall and the start of each walk. */
async function getWalkInputs(database: Database, showId: string) {
  const targets = await getEntities(
    database,
    exhibitorsTable,
    Q.where('show_id', showId),
    Q.where('is_target', true),
    Q.where('is_visited', false),
    // Ordering by sort_key would make SQLite scan the whole show through exhibitors_by_name.
    Q.sortBy('location_key'),
  );
  const hallIds = new Set(targets.map(({ hallId }) => hallId));
  const clauseLists = [
    [Q.where('hall_id', Q.notEq(null))],
    ...[...hallIds].map((hallId) => [
      Q.where('hall_id', hallId),
      Q.where('position', Q.notEq(null)),
    ]),
  ];
  const exhibitors = await Promise.all(
    clauseLists.map((clauses) => getLastVisitedExhibitor(database, showId, clauses)),
  );
  return { targets, visitedExhibitors: exhibitors.filter((exhibitor) => exhibitor !== null) };
}

/** Emits the show's unvisited targets by hall, in walking order. */
export function observeWalkingOrder(database: Database, showId: string): Observable<HallWalk[]> {
  // Paths are computed outside the query, so a write that changes neither list computes none.
  return observeQuery(database, [exhibitorsTable, visitsTable], () =>
    getWalkInputs(database, showId),
  ).pipe(map(({ targets, visitedExhibitors }) => buildHallWalks(targets, visitedExhibitors)));
}
