import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Exhibitor } from '../domain/exhibitor/exhibitor';
import { getEntities, getEntity, getEntityIds, observeEntity } from './queries';
import { exhibitorsTable, visitsTable } from './tables';
import { updateEntity, type Changes } from './writers';

/** Loads every exhibitor of the show, ordered by sort key. */
export function getShowExhibitors(database: Database, showId: string): Promise<Exhibitor[]> {
  return getEntities(database, exhibitorsTable, Q.where('show_id', showId), Q.sortBy('sort_key'));
}

export function getExhibitor(database: Database, id: string): Promise<Exhibitor | null> {
  return getEntity(database, exhibitorsTable, id);
}

export function observeExhibitor(database: Database, id: string): Observable<Exhibitor | null> {
  return observeEntity(database, exhibitorsTable, id);
}

export function getExhibitorVisitIds(database: Database, id: string): Promise<string[]> {
  return getEntityIds(database, visitsTable, Q.where('exhibitor_id', id));
}

export function updateExhibitor(
  database: Database,
  id: string,
  changes: Changes<Exhibitor>,
): Promise<void> {
  return updateEntity(database, exhibitorsTable, id, changes);
}
