import fs from 'node:fs';

import { addColumns, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { createTestPlatform } from '../../test/createTestContext';
import { createSqliteAdapterFactory } from '../../test/createTestDatabase';
import { createTestShow } from '../../test/factories/records';
import { migrations } from '../database/migrations';
import { schema } from '../database/schema';
import { getShows } from '../database/shows';
import { getClipAudioPath } from '../domain/media/mediaPaths';
import { openDatabase } from './openDatabase';

let fileSystem;
let show;
beforeEach(async () => {
  fileSystem = createTestPlatform().fileSystem;
  show = await createTestShow(await openTestDatabase());
});

function openTestDatabase(definition) {
  return openDatabase(
    { fileSystem },
    createSqliteAdapterFactory(fileSystem.databaseFilePath),
    definition,
  );
}

function buildLaterDefinition(version, earlierMigrations = migrations.sortedMigrations) {
  const steps = [addColumns({ table: 'shows', columns: [{ name: 'added', type: 'string' }] })];
  return {
    schema: { ...schema, version },
    migrations: schemaMigrations({
      migrations: [...earlierMigrations, { toVersion: version, steps }],
    }),
  };
}

test('keeps rows across launches', async () => {
  expect(await getShows(await openTestDatabase())).toEqual([show]);
});

test('keeps rows across a migration', async () => {
  const database = await openTestDatabase(buildLaterDefinition(schema.version + 1));

  expect(await getShows(database)).toEqual([show]);
});

test('rejects a newer database without resetting it', async () => {
  const laterDefinition = buildLaterDefinition(schema.version + 1);
  await openTestDatabase(laterDefinition);

  await expect(openTestDatabase()).rejects.toMatchObject({ code: 'newerVersion' });

  expect(await getShows(await openTestDatabase(laterDefinition))).toEqual([show]);
});

test('rejects incomplete migrations without resetting the database', async () => {
  const definition = buildLaterDefinition(schema.version + 2, []);

  await expect(openTestDatabase(definition)).rejects.toMatchObject({ code: 'noMigrationPath' });

  expect(await getShows(await openTestDatabase())).toEqual([show]);
});

test('rejects a new database beside existing media on every launch', async () => {
  const audioPath = getClipAudioPath('visit', 'clip');
  await fileSystem.writeFile(audioPath, 'audio');
  fs.rmSync(fileSystem.databaseFilePath);

  await expect(openTestDatabase()).rejects.toMatchObject({ code: 'databaseMissing' });
  await expect(openTestDatabase()).rejects.toMatchObject({ code: 'databaseMissing' });

  expect(await fileSystem.fileExists(audioPath)).toBe(true);
});

test('rejects a corrupt database file and leaves it unchanged', async () => {
  const corruptContent = 'corrupt'.repeat(1000);
  fs.writeFileSync(fileSystem.databaseFilePath, corruptContent);

  await expect(openTestDatabase()).rejects.toMatchObject({ code: 'databaseCorrupt' });

  expect(fs.readFileSync(fileSystem.databaseFilePath, 'utf8')).toBe(corruptContent);
});

test('opens an existing database when file writes fail', async () => {
  fileSystem.writeError = new Error('ENOSPC');

  expect(await getShows(await openTestDatabase())).toEqual([show]);
});
