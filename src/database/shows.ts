import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Show } from '../domain/show/show';
import { getEntities, getEntity, observeEntity } from './queries';
import { showsTable } from './tables';
import { createEntity, updateEntity, type Changes } from './writers';

/** Latest start date first. */
export function getShows(database: Database): Promise<Show[]> {
  return getEntities(database, showsTable, Q.sortBy('start_date', Q.desc), Q.sortBy('name'));
}

export function getShow(database: Database, id: string): Promise<Show | null> {
  return getEntity(database, showsTable, id);
}

export function observeShow(database: Database, id: string): Observable<Show | null> {
  return observeEntity(database, showsTable, id);
}

export function createShow(database: Database, fields: Omit<Show, 'id'>): Promise<Show> {
  return createEntity(database, showsTable, fields);
}

export function updateShow(database: Database, id: string, changes: Changes<Show>): Promise<void> {
  return updateEntity(database, showsTable, id, changes);
}
