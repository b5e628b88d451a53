import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import logger from '@nozbe/watermelondb/utils/common/logger';

import { createDatabase, type Database } from '../src/database/createDatabase';
import { migrations } from '../src/database/migrations';
import { schema } from '../src/database/schema';
import type { CreateDatabaseAdapter } from '../src/services/openDatabase';

// WatermelonDB logs every schema setup.
logger.silence();

/** `databaseFilePath` is absolute and ends in `.db`, or is `:memory:`. */
export function createSqliteAdapterFactory(databaseFilePath: string): CreateDatabaseAdapter {
  return async (definition) => {
    const adapter = new SQLiteAdapter({ ...definition, dbName: databaseFilePath });
    await adapter.initializingPromise;
    return adapter;
  };
}

/** Returns an empty in-memory SQLite database, for tests that need no platform. */
export async function createTestDatabase(): Promise<Database> {
  return createDatabase(await createSqliteAdapterFactory(':memory:')({ schema, migrations }));
}

/**
 * Makes SQLite abort every transaction that runs `statementType` on `tableName`, until the returned
 * function is called.
 */
export async function rejectWrites(
  database: Database,
  statementType: 'insert' | 'update' | 'delete',
  tableName: string,
): Promise<() => Promise<void>> {
  const triggerName = `reject_${statementType}_${tableName}`;
  await database.adapter.unsafeExecute({
    sqls: [
      [
        `create trigger ${triggerName} before ${statementType} on ${tableName}
         begin select raise(abort, 'database or disk is full'); end`,
        [],
      ],
    ],
  });
  return () => database.adapter.unsafeExecute({ sqls: [[`drop trigger ${triggerName}`, []]] });
}
