import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { CreateDatabaseAdapter } from '../src/services/openDatabase';

/** `databaseFilePath` is absolute and ends in `.db`, or is `:memory:`. */
export function createSqliteAdapterFactory(databaseFilePath: string): CreateDatabaseAdapter {
  return async (definition) => {
    const adapter = new SQLiteAdapter({ ...definition, dbName: databaseFilePath });
    await adapter.initializingPromise;
    return adapter;
  };
}
