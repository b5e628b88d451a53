import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { FollowUp } from '../domain/followUp/followUp';
import { getEntities, observeEntities, observeEntity } from './queries';
import { followUpsTable, visitsTable } from './tables';
import { updateEntity, type Changes } from './writers';

/** Oldest first. */
export function getVisitFollowUps(database: Database, visitId: string): Promise<FollowUp[]> {
  return getEntities(
    database,
    followUpsTable,
    Q.where('visit_id', visitId),
    Q.sortBy('created_at'),
  );
}

export function observeShowFollowUps(database: Database, showId: string): Observable<FollowUp[]> {
  return observeEntities(database, followUpsTable, Q.on(visitsTable.name, 'show_id', showId));
}

export function observeFollowUp(database: Database, id: string): Observable<FollowUp | null> {
  return observeEntity(database, followUpsTable, id);
}

export function updateFollowUp(
  database: Database,
  id: string,
  changes: Changes<FollowUp>,
): Promise<void> {
  return updateEntity(database, followUpsTable, id, changes);
}
