import { type Database, Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Clip } from '../domain/clip/clip';
import { commitOperations, prepareUpdate } from './operations';
import { getEntities, observeQuery } from './queries';
import { clipsTable, visitsTable } from './tables';
import { getVisit } from './visits';

function isAwaitingText({ status, errorCode }: Clip): boolean {
  return status !== 'done' && status !== 'failed' && errorCode !== 'unsupported';
}

/** Emits the ids of the visits that have a pending request and no clip still awaiting its text. */
export function observeReadyVisitIds(database: Database): Observable<string[]> {
  return observeQuery(database, [visitsTable, clipsTable], async () => {
    const visits = await getEntities(
      database,
      visitsTable,
      Q.where('is_cloud_summary_pending', true),
    );
    if (visits.length === 0) return [];
    const visitIds = visits.map(({ id }) => id);
    const clips = await getEntities(database, clipsTable, Q.where('visit_id', Q.oneOf(visitIds)));
    const waitingIds = new Set(clips.filter(isAwaitingText).map(({ visitId }) => visitId));
    return visitIds.filter((id) => !waitingIds.has(id));
  });
}

/** Clears the visit's pending flag. Resolves with true for the one caller that cleared it. */
export function claimPendingRequest(database: Database, visitId: string): Promise<boolean> {
  return database.write(async () => {
    const visit = await getVisit(database, visitId);
    if (!visit?.isCloudSummaryPending) return false;
    await commitOperations(database, [
      prepareUpdate(visitsTable, { ...visit, isCloudSummaryPending: false }),
    ]);
    return true;
  });
}
