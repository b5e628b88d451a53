import { readFileSync } from 'node:fs';

import { Q } from '@nozbe/watermelondb';

import { createTestContext, restartApp } from '../../test/createTestContext';
import { createTestPhoto, createTestVisit } from '../../test/factories/records';
import { injectFault } from '../../test/recovery/injectFault';
import { savePhrases } from '../database/phrases';
import { getEntities } from '../database/queries';
import { ALL_TABLES } from '../database/schema';
import { getPhotoPath, getTemporaryPath, MEDIA_DIRECTORY } from '../domain/media/mediaPaths';
import { listStarterPhrases } from '../domain/phrase/starterPhrases';
import { deleteAllData } from './deleteAllData';
import { saveInterfaceLanguage } from './interfaceLanguage';

const EXPORT_PATH = getTemporaryPath('report.pdf');
const EMPTY_STORAGE = { rows: [], files: [] };

async function createSeededContext() {
  const context = await createTestContext();
  const photo = await createTestPhoto(context.database);
  await context.platform.fileSystem.writeFile(photo.path, 'photo');
  await context.platform.fileSystem.writeFile(EXPORT_PATH, 'report');
  await savePhrases(context.database, listStarterPhrases('en', 'zh'), 1000);
  await saveInterfaceLanguage(context.services, 'ko');
  return context;
}

async function readStorage({ database, platform }) {
  const rows = await Promise.all(ALL_TABLES.map((table) => getEntities(database, table)));
  return { rows: rows.flat(), files: await platform.fileSystem.listFiles(MEDIA_DIRECTORY) };
}

test('deletes rows, media, exports, the cache and the language setting', async () => {
  const context = await createSeededContext();

  expect(await deleteAllData(context.services)).toEqual({ hasRemainingFiles: false });

  expect(await readStorage(context)).toEqual(EMPTY_STORAGE);
  expect(await context.platform.fileSystem.fileExists(EXPORT_PATH)).toBe(false);
  expect(context.platform.device.isCacheCleared).toBe(true);
  expect(context.services.i18n.language).toBe('en');
});

test('a kill at any write step leaves everything or nothing after a restart', async () => {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const context = await createSeededContext();
    const initialStorage = await readStorage(context);
    const stepNames = injectFault(context, 'kill', faultIndex);

    await Promise.allSettled([deleteAllData(context.services)]);

    expect(await readStorage(await restartApp(context))).toEqual(
      faultIndex === 0 ? initialStorage : EMPTY_STORAGE,
    );
    if (faultIndex >= stepNames.length) return;
  }
}, 30_000);

test('the retry of a failed file deletion keeps media saved since', async () => {
  const context = await createSeededContext();
  const path = getPhotoPath('laterVisit', 'photo');
  injectFault(context, 'failure', 1);
  expect(await deleteAllData(context.services)).toEqual({ hasRemainingFiles: true });
  await context.platform.fileSystem.writeFile(path, 'photo');

  const { files } = await readStorage(await restartApp(context));

  expect(files).toMatchObject([{ path }]);
});

test.each([
  ['completes', false],
  ['is killed after its batch', true],
])('no deleted text remains in the SQLite files when the deletion %s', async (_, isKilled) => {
  const context = await createTestContext();
  const { database, platform, services } = context;
  const hasNoteText = () =>
    ['', '-wal'].some((suffix) =>
      readFileSync(platform.fileSystem.databaseFilePath + suffix).includes('confidential'),
    );
  // The phone drivers enable the write-ahead log; the Node driver does not.
  await database
    .get('settings')
    .query(Q.unsafeSqlQuery('pragma journal_mode = wal'))
    .unsafeFetchRaw();
  await createTestVisit(database, { notes: 'confidential '.repeat(2000) });
  expect(hasNoteText()).toBe(true);
  if (isKilled) {
    jest
      .spyOn(services.mediaStore, 'processPendingDeletions')
      .mockRejectedValue(new Error('Injected kill'));
  }

  await Promise.allSettled([deleteAllData(services)]);
  if (isKilled) await restartApp(context);

  expect(hasNoteText()).toBe(false);
});
