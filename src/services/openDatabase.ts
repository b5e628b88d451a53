import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { createDatabase, type Database } from '../database/createDatabase';
import { generateId } from '../database/generateId';
import { migrations } from '../database/migrations';
import { enableSecureDelete } from '../database/pragmas';
import { schema } from '../database/schema';
import { MEDIA_DIRECTORY } from '../domain/media/mediaPaths';
import type { FileSystem } from '../platform/FileSystem';
import type { Platform } from '../platform/Platform';

export interface DatabaseDefinition {
  readonly schema: AppSchema;
  readonly migrations: SchemaMigrations;
}

/** Resolves once the adapter has created or migrated the database. */
export type CreateDatabaseAdapter = (definition: DatabaseDefinition) => Promise<DatabaseAdapter>;

/**
 * - `newerVersion`: a later release of the app wrote the database.
 * - `noMigrationPath`: the migrations do not cover every earlier schema version.
 * - `databaseMissing`: the database is new although media files exist.
 * - `databaseCorrupt`: SQLite reports that the file is damaged.
 * - `failed`: any other failure, such as a full disk.
 */
export type DatabaseOpenErrorCode =
  'newerVersion' | 'noMigrationPath' | 'databaseMissing' | 'databaseCorrupt' | 'failed';

class DatabaseOpenError extends Error {
  constructor(
    readonly code: DatabaseOpenErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'DatabaseOpenError';
  }
}

const SCHEMA_VERSION_PATH = 'schema-version.txt';
const LOSS_ACCEPTED_PATH = 'database-loss-accepted.txt';
const INITIALIZED_KEY = 'isInitialized';

/** The messages of SQLITE_NOTADB and SQLITE_CORRUPT. The adapters do not pass the result code. */
const CORRUPTION_MESSAGE = /not a database|disk image is malformed/;

/** Classifies an error from openDatabase or from a query during startup. */
export function getDatabaseErrorCode(error: unknown): DatabaseOpenErrorCode {
  if (error instanceof DatabaseOpenError) return error.code;
  return CORRUPTION_MESSAGE.test(String(error)) ? 'databaseCorrupt' : 'failed';
}

function assertMigrationPath(definition: DatabaseDefinition): void {
  const { minVersion, maxVersion } = definition.migrations;
  const { version } = definition.schema;
  if (minVersion !== 1 || maxVersion !== version) {
    throw new DatabaseOpenError(
      'noMigrationPath',
      `migrations cover versions ${minVersion} to ${maxVersion}, expected 1 to ${version}`,
    );
  }
}

/**
 * WatermelonDB resets a newer database as soon as an adapter is constructed, so the version is kept
 * in a separate file. It is written before migrating and is never lower than the database's.
 */
async function recordSchemaVersion(fileSystem: FileSystem, version: number): Promise<void> {
  const storedVersion = (await fileSystem.fileExists(SCHEMA_VERSION_PATH))
    ? Number(new TextDecoder().decode(await fileSystem.readFile(SCHEMA_VERSION_PATH)))
    : 0;
  if (storedVersion > version) {
    throw new DatabaseOpenError(
      'newerVersion',
      `Stored schema version ${storedVersion} exceeds supported version ${version}`,
    );
  }
  if (storedVersion !== version) await fileSystem.writeFile(SCHEMA_VERSION_PATH, String(version));
}

/** Lets the next openDatabase call initialize a new database beside the existing media files. */
export function acceptDatabaseLoss({ fileSystem }: Pick<Platform, 'fileSystem'>): Promise<void> {
  return fileSystem.writeFile(LOSS_ACCEPTED_PATH, 'accepted');
}

/** Moves the database files into the media directory, where exportRawData includes them. */
export async function archiveDatabaseFiles({
  fileSystem,
}: Pick<Platform, 'fileSystem'>): Promise<void> {
  await fileSystem.copyDatabaseFiles(`${MEDIA_DIRECTORY}/corrupt-databases/${generateId()}`);
  await fileSystem.deleteDatabaseFiles();
}

/**
 * Android replaces a corrupt database with an empty one. Beside existing media that database is
 * not marked as initialized, so every launch detects the loss until acceptDatabaseLoss is called.
 */
async function markInitialized(database: Database, fileSystem: FileSystem): Promise<void> {
  const isLossAccepted = await fileSystem.fileExists(LOSS_ACCEPTED_PATH);
  // Deleting the marker first prevents a process kill from leaving it to hide a later loss.
  if (isLossAccepted) await fileSystem.deletePath(LOSS_ACCEPTED_PATH);
  if (await database.localStorage.get(INITIALIZED_KEY)) return;
  const mediaFiles = await fileSystem.listFiles(MEDIA_DIRECTORY);
  if (mediaFiles.length > 0 && !isLossAccepted) {
    throw new DatabaseOpenError(
      'databaseMissing',
      `The database is new, but ${mediaFiles.length} media files exist`,
    );
  }
  await database.localStorage.set(INITIALIZED_KEY, true);
}

/** Opens, creates or migrates the database, and never resets it. Rejects with DatabaseOpenError. */
export async function openDatabase(
  { fileSystem }: Pick<Platform, 'fileSystem'>,
  createDatabaseAdapter: CreateDatabaseAdapter,
  definition: DatabaseDefinition = { schema, migrations },
): Promise<Database> {
  try {
    assertMigrationPath(definition);
    await recordSchemaVersion(fileSystem, definition.schema.version);
    const database = createDatabase(await createDatabaseAdapter(definition));
    await enableSecureDelete(database);
    await markInitialized(database, fileSystem);
    return database;
  } catch (error) {
    if (error instanceof DatabaseOpenError) throw error;
    throw new DatabaseOpenError(getDatabaseErrorCode(error), 'Failed to open the database', {
      cause: error,
    });
  }
}
