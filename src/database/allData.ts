import type { Database } from '@nozbe/watermelondb';

import { commitOperations, prepareDeleteWhere } from './operations';
import { preparePendingDeletion } from './pendingDeletions';
import { countEntities } from './queries';
import { ALL_TABLES } from './schema';
import type { ShowContentCounts } from './showContents';
import {
  clipsTable,
  exhibitorsTable,
  interpreterTurnsTable,
  pendingDeletionsTable,
  photosTable,
  visitsTable,
} from './tables';

export async function countAllContents(database: Database): Promise<ShowContentCounts> {
  return {
    exhibitorCount: await countEntities(database, exhibitorsTable),
    visitCount: await countEntities(database, visitsTable),
    clipCount: await countEntities(database, clipsTable),
    photoCount: await countEntities(database, photosTable),
    turnCount: await countEntities(database, interpreterTurnsTable),
  };
}

/** Deletes every row and schedules `mediaPaths` for deletion, in one batch. */
export function deleteAllRows(database: Database, mediaPaths: readonly string[]): Promise<void> {
  return database.write(async () => {
    const tables = ALL_TABLES.filter(({ name }) => name !== pendingDeletionsTable.name);
    const deletes = await Promise.all(tables.map((table) => prepareDeleteWhere(database, table)));
    await commitOperations(database, [
      ...deletes.flat(),
      ...mediaPaths.map(preparePendingDeletion),
    ]);
  });
}
