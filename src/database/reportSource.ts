import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { ReportSource } from '../domain/report/tripReport';
import { getEntities, observeQuery } from './queries';
import { getSettings } from './settings';
import { getShow } from './shows';
import { exhibitorsTable, settingsTable, showsTable } from './tables';
import { getShowVisitRecords, RECORD_TABLES } from './visitRecords';

/** Returns null when no show has `showId`. */
export async function getReportSource(
  database: Database,
  showId: string,
): Promise<ReportSource | null> {
  const [show, { authorName, department }, records, targets] = await Promise.all([
    getShow(database, showId),
    getSettings(database),
    getShowVisitRecords(database, showId),
    getEntities(
      database,
      exhibitorsTable,
      Q.where('show_id', showId),
      Q.where('is_target', true),
      Q.sortBy('location_key'),
    ),
  ]);
  return show && { show, author: { authorName, department }, records, targets };
}

export function observeReportSource(
  database: Database,
  showId: string,
): Observable<ReportSource | null> {
  return observeQuery(database, [showsTable, settingsTable, ...RECORD_TABLES], () =>
    getReportSource(database, showId),
  );
}
