import type { Database, Model, Q } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';

import type { Entity, Row, Table } from './defineTable';
import { buildIdClauses } from './idClauses';

/** A write as plain data. It has no effect until it is passed to commitOperations. */
export type Operation = { readonly tableName: string; readonly id: string } & (
  { readonly type: 'create' | 'update'; readonly row: Row } | { readonly type: 'delete' }
);

export function prepareCreate<T extends Entity>(table: Table<T>, entity: T): Operation {
  return { type: 'create', tableName: table.name, id: entity.id, row: table.toRow(entity) };
}

/** Replaces the whole row, so `entity` must derive from a read inside the same writer. */
export function prepareUpdate<T extends Entity>(table: Table<T>, entity: T): Operation {
  return { type: 'update', tableName: table.name, id: entity.id, row: table.toRow(entity) };
}

/** The operation has no effect when no row has `id`. */
export function prepareDelete(table: Table<Entity>, id: string): Operation {
  return { type: 'delete', tableName: table.name, id };
}

export async function prepareDeleteWhere(
  database: Database,
  table: Table<Entity>,
  ...clauses: Q.Clause[]
): Promise<Operation[]> {
  const ids = await database.get(table.name).query(clauses).fetchIds();
  return ids.map((id) => prepareDelete(table, id));
}

function getRowKey(tableName: string, id: string): string {
  return `${tableName}#${id}`;
}

function groupExistingIdsByTable(operations: readonly Operation[]): Map<string, Set<string>> {
  const idsByTable = new Map<string, Set<string>>();
  for (const { type, tableName, id } of operations) {
    if (type === 'create') continue;
    const ids = idsByTable.get(tableName) ?? new Set();
    if (ids.has(id))
      throw new Error(`operations change ${getRowKey(tableName, id)} more than once`);
    idsByTable.set(tableName, ids.add(id));
  }
  return idsByTable;
}

/** Returns the models that `operations` update or delete, by row key. */
async function fetchModels(
  database: Database,
  operations: readonly Operation[],
): Promise<Map<string, Model>> {
  const models = new Map<string, Model>();
  for (const [tableName, idSet] of groupExistingIdsByTable(operations)) {
    for (const idClause of buildIdClauses([...idSet])) {
      for (const model of await database.get(tableName).query(idClause).fetch()) {
        models.set(getRowKey(tableName, model.id), model);
      }
    }
  }
  for (const { type, tableName, id } of operations) {
    if (type === 'update' && !models.has(getRowKey(tableName, id))) {
      throw new Error(`Cannot update ${getRowKey(tableName, id)}: the row does not exist`);
    }
  }
  return models;
}

/**
 * Commits `operations` in one transaction. Call it inside `database.write`.
 *
 * A failed batch leaves WatermelonDB's cached models changed. That state is never visible, because
 * queries read raw rows and an update replaces the model's entire raw record.
 */
export async function commitOperations(
  database: Database,
  operations: readonly Operation[],
): Promise<void> {
  if (operations.length === 0) return;
  const models = await fetchModels(database, operations);
  await database.batch(
    operations.flatMap((operation) => {
      const collection = database.get(operation.tableName);
      if (operation.type === 'create') return collection.prepareCreateFromDirtyRaw(operation.row);
      const model = models.get(getRowKey(operation.tableName, operation.id));
      if (!model) return [];
      if (operation.type === 'delete') return model.prepareDestroyPermanently();
      return model.prepareUpdate(() => {
        model._raw = sanitizedRaw(operation.row, collection.schema);
      });
    }),
  );
}
