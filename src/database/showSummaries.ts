import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Show } from '../domain/show/show';
import { countEntities, observeQuery } from './queries';
import { getShow, getShows } from './shows';
import { exhibitorsTable, showsTable, visitsTable } from './tables';

export interface ShowSummary {
  readonly show: Show;
  readonly exhibitorCount: number;
  readonly targetCount: number;
  /** Exhibitors with at least one finished visit. */
  readonly visitedCount: number;
  readonly visitedTargetCount: number;
  /** Includes the active visit. */
  readonly visitCount: number;
}

const SUMMARY_TABLES = [showsTable, exhibitorsTable, visitsTable];

async function summarizeShow(database: Database, show: Show): Promise<ShowSummary> {
  const inShow = Q.where('show_id', show.id);
  const isTarget = Q.where('is_target', true);
  const isVisited = Q.where('is_visited', true);
  const [exhibitorCount, targetCount, visitedCount, visitedTargetCount, visitCount] =
    await Promise.all([
      countEntities(database, exhibitorsTable, inShow),
      countEntities(database, exhibitorsTable, inShow, isTarget),
      countEntities(database, exhibitorsTable, inShow, isVisited),
      countEntities(database, exhibitorsTable, inShow, isTarget, isVisited),
      countEntities(database, visitsTable, inShow),
    ]);
  return { show, exhibitorCount, targetCount, visitedCount, visitedTargetCount, visitCount };
}

export function observeShowSummary(
  database: Database,
  showId: string,
): Observable<ShowSummary | null> {
  return observeQuery(database, SUMMARY_TABLES, async () => {
    const show = await getShow(database, showId);
    return show && summarizeShow(database, show);
  });
}

/** Latest start date first. */
export function observeShowSummaries(database: Database): Observable<ShowSummary[]> {
  return observeQuery(database, SUMMARY_TABLES, async () => {
    const shows = await getShows(database);
    return Promise.all(shows.map((show) => summarizeShow(database, show)));
  });
}
