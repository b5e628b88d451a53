import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { FollowUp } from '../domain/followUp/followUp';
import { generateId } from './generateId';
import { getEntities, observeQuery } from './queries';
import { followUpsTable } from './tables';
import { insertVisitChild } from './visits';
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

export function observeVisitFollowUps(database: Database, visitId: string): Observable<FollowUp[]> {
  return observeQuery(database, [followUpsTable], () => getVisitFollowUps(database, visitId));
}

export function createFollowUp(
  database: Database,
  fields: Omit<FollowUp, 'id'>,
): Promise<FollowUp> {
  return insertVisitChild(database, followUpsTable, { ...fields, id: generateId() });
}

export function updateFollowUp(
  database: Database,
  id: string,
  changes: Changes<FollowUp>,
): Promise<void> {
  return updateEntity(database, followUpsTable, id, changes);
}
