import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/**
 * One entry for each released change to tables.ts; the highest `toVersion` is the schema version.
 * Never remove an entry: WatermelonDB resets a database for which it has no migration path.
 */
export const migrations = schemaMigrations({ migrations: [] });
