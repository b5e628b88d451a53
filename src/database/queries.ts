import { Q, type Database } from '@nozbe/watermelondb';
import isDeepEqual from 'fast-deep-equal';
import { distinctUntilChanged, switchMap, type Observable } from 'rxjs';

import type { Entity, Table } from './defineTable';

/** Reads raw rows, so results hold only committed values and never enter the model cache. */
export async function getEntities<T extends Entity>(
  database: Database,
  table: Table<T>,
  ...clauses: Q.Clause[]
): Promise<T[]> {
  const rows = await database.get(table.name).query(clauses).unsafeFetchRaw();
  return rows.map(table.toEntity);
}

export async function getEntity<T extends Entity>(
  database: Database,
  table: Table<T>,
  id: string,
): Promise<T | null> {
  const [entity] = await getEntities(database, table, Q.where('id', id));
  return entity ?? null;
}

export function getEntityIds(
  database: Database,
  table: Table<Entity>,
  ...clauses: Q.Clause[]
): Promise<string[]> {
  return database.get(table.name).query(clauses).fetchIds();
}

export function countEntities(
  database: Database,
  table: Table<Entity>,
  ...clauses: Q.Clause[]
): Promise<number> {
  return database.get(table.name).query(clauses).fetchCount();
}

/** Emits the result of `loadResult` on subscription and whenever a write to `tables` changes it. */
export function observeQuery<Result>(
  database: Database,
  tables: readonly Table<Entity>[],
  loadResult: () => Promise<Result>,
): Observable<Result> {
  return database
    .withChangesForTables(tables.map((table) => table.name))
    .pipe(switchMap(loadResult), distinctUntilChanged<Result>(isDeepEqual));
}

export function observeEntities<T extends Entity>(
  database: Database,
  table: Table<T>,
  ...clauses: Q.Clause[]
): Observable<T[]> {
  return observeQuery(database, [table], () => getEntities(database, table, ...clauses));
}

/** Emits null while no row has `id`. */
export function observeEntity<T extends Entity>(
  database: Database,
  table: Table<T>,
  id: string,
): Observable<T | null> {
  return observeQuery(database, [table], () => getEntity(database, table, id));
}
