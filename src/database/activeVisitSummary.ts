import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Visit } from '../domain/visit/visit';
import { getExhibitor } from './exhibitors';
import { observeQuery } from './queries';
import { exhibitorsTable, visitsTable } from './tables';
import { getActiveVisit } from './visits';

/** Omits the fields edited during a visit, so that typing a note does not notify observers. */
interface ActiveVisitSummary extends Pick<Visit, 'id' | 'exhibitorId' | 'startedAt'> {
  /** Null for a quick visit that has no name yet. */
  readonly companyName: string | null;
}

export async function getActiveVisitSummary(
  database: Database,
): Promise<ActiveVisitSummary | null> {
  const visit = await getActiveVisit(database);
  if (!visit) return null;
  const { id, exhibitorId, startedAt } = visit;
  const exhibitor = exhibitorId ? await getExhibitor(database, exhibitorId) : null;
  return {
    id,
    exhibitorId,
    startedAt,
    companyName: exhibitor?.name ?? (visit.companyName.trim() || null),
  };
}

export function observeActiveVisitSummary(
  database: Database,
): Observable<ActiveVisitSummary | null> {
  return observeQuery(database, [visitsTable, exhibitorsTable], () =>
    getActiveVisitSummary(database),
  );
}
