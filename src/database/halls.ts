import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Hall } from '../domain/show/hall';
import { buildIdentityKey } from '../domain/show/identityKey';
import { getEntities, observeQuery } from './queries';
import { hallsTable } from './tables';

/** Sorted by name, with "Hall 2" before "Hall 10". */
export async function getShowHalls(database: Database, showId: string): Promise<Hall[]> {
  const halls = await getEntities(database, hallsTable, Q.where('show_id', showId));
  const collator = new Intl.Collator('en', { numeric: true });
  return halls.sort((first, second) => collator.compare(first.name, second.name));
}

/** Ignores case, character width and repeated spaces. */
export async function getHallByName(
  database: Database,
  showId: string,
  name: string,
): Promise<Hall | null> {
  const halls = await getShowHalls(database, showId);
  return halls.find((hall) => buildIdentityKey(hall.name) === buildIdentityKey(name)) ?? null;
}

export function observeShowHalls(database: Database, showId: string): Observable<Hall[]> {
  return observeQuery(database, [hallsTable], () => getShowHalls(database, showId));
}
