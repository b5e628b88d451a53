import type { Database } from '@nozbe/watermelondb';

import type { Entity, Table } from './defineTable';
import { generateId } from './generateId';
import { commitOperations, prepareCreate, prepareUpdate, type Operation } from './operations';
import { getEntity } from './queries';

// Each function here takes the writer lock, so calling one inside `database.write` deadlocks.

/** Fields to change, or a function that computes them from the current entity inside the writer. */
export type Changes<T extends Entity, Fields = Omit<T, 'id'>> =
  Partial<Fields> | ((current: T) => Partial<Fields>);

/** Returns `entity` with `changes` applied. A field set to undefined keeps its value. */
export function applyChanges<T extends Entity, Fields>(entity: T, changes: Changes<T, Fields>): T {
  const fields = typeof changes === 'function' ? changes(entity) : changes;
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  return { ...entity, ...Object.fromEntries(definedFields) };
}

export function writeOperations(
  database: Database,
  operations: readonly Operation[],
): Promise<void> {
  return database.write(() => commitOperations(database, operations));
}

export async function createEntity<T extends Entity>(
  database: Database,
  table: Table<T>,
  fields: Omit<T, 'id'>,
): Promise<T> {
  const entity = { ...fields, id: generateId() } as T;
  await writeOperations(database, [prepareCreate(table, entity)]);
  return entity;
}

/**
 * Reads the entity and commits the result of `prepareOperations` under one writer lock.
 * Does nothing when no row has `id`, because background work can outlive the row.
 */
export function writeForEntity<T extends Entity>(
  database: Database,
  table: Table<T>,
  id: string,
  prepareOperations: (entity: T) => readonly Operation[] | Promise<readonly Operation[]>,
): Promise<void> {
  return database.write(async () => {
    const entity = await getEntity(database, table, id);
    if (entity) await commitOperations(database, await prepareOperations(entity));
  });
}

/** Does nothing when no row has `id`. */
export function updateEntity<T extends Entity>(
  database: Database,
  table: Table<T>,
  id: string,
  changes: Changes<T>,
): Promise<void> {
  return writeForEntity(database, table, id, (entity) => [
    prepareUpdate(table, applyChanges(entity, changes)),
  ]);
}
