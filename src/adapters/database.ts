import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { SQLiteAdapterOptions } from '@nozbe/watermelondb/adapters/sqlite/type';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const DATABASE_NAME = 'visit-log';
const DATABASE_FILE_EXTENSIONS = ['db', 'db-wal', 'db-shm', 'db-journal'];

/** Resolves once the schema is set up or migrated. */
export async function createDatabaseAdapter(
  options: Pick<SQLiteAdapterOptions, 'schema' | 'migrations'>,
): Promise<SQLiteAdapter> {
  const adapter = new SQLiteAdapter({ ...options, dbName: DATABASE_NAME, jsi: false });
  await adapter.initializingPromise;
  return adapter;
}

/** On Android, WatermelonDB keeps its files in the parent of the document directory. */
export function listDatabaseFiles(): File[] {
  const directory = Platform.OS === 'android' ? Paths.document.parentDirectory : Paths.document;
  return DATABASE_FILE_EXTENSIONS.map(
    (extension) => new File(directory, `${DATABASE_NAME}.${extension}`),
  ).filter((file) => file.exists);
}
