import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Hall } from '../domain/show/hall';
import { getEntities, observeQuery } from './queries';
import { hallsTable } from './tables';
import { createEntity } from './writers';

/** Sorted by name, with "Hall 2" before "Hall 10". */
export async function getShowHalls(database: Database, showId: string): Promise<Hall[]> {
  const halls = await getEntities(database, hallsTable, Q.where('show_id', showId));
  const collator = new Intl.Collator('en', { numeric: true });
  return halls.sort((first, second) => collator.compare(first.name, second.name));
}

export function observeShowHalls(database: Database, showId: string): Observable<Hall[]> {
  return observeQuery(database, [hallsTable], () => getShowHalls(database, showId));
}

export function createHall(database: Database, fields: Omit<Hall, 'id'>): Promise<Hall> {
  return createEntity(database, hallsTable, fields);
}
