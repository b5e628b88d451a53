import type { Database } from '@nozbe/watermelondb';

import { generateId } from './generateId';
import { prepareCreate, prepareDelete, type Operation } from './operations';
import { getEntities } from './queries';
import { pendingDeletionsTable, type PendingDeletion } from './tables';
import { writeOperations } from './writers';

export function getPendingDeletions(database: Database): Promise<PendingDeletion[]> {
  return getEntities(database, pendingDeletionsTable);
}

/** Schedules `path` for deletion. Commit it in the batch that removes the last reference to it. */
export function preparePendingDeletion(path: string): Operation {
  return prepareCreate(pendingDeletionsTable, { id: generateId(), path });
}

/** Schedules `paths` for deletion, and returns the operations that cancel the deletion. */
export async function createPendingDeletions(
  database: Database,
  paths: readonly string[],
): Promise<Operation[]> {
  const operations = paths.map(preparePendingDeletion);
  await writeOperations(database, operations);
  return operations.map(({ id }) => prepareDelete(pendingDeletionsTable, id));
}

export function deletePendingDeletions(database: Database, ids: readonly string[]): Promise<void> {
  return writeOperations(
    database,
    ids.map((id) => prepareDelete(pendingDeletionsTable, id)),
  );
}
