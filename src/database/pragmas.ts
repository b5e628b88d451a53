import { Q, type Database } from '@nozbe/watermelondb';

import { settingsTable } from './tables';

/** Without JSI, a raw query is WatermelonDB's only way to run SQL outside a transaction. */
async function runPragma(database: Database, pragma: string): Promise<void> {
  await database
    .get(settingsTable.name)
    .query(Q.unsafeSqlQuery(`pragma ${pragma}`))
    .unsafeFetchRaw();
}

/** Makes SQLite overwrite deleted and replaced content with zeros, until the connection closes. */
export function enableSecureDelete(database: Database): Promise<void> {
  return runPragma(database, 'secure_delete = on');
}

/** Empties the write-ahead log, which holds earlier versions of changed pages. */
export function truncateWriteAheadLog(database: Database): Promise<void> {
  return runPragma(database, 'wal_checkpoint(truncate)');
}
