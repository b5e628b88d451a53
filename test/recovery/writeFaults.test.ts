import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { MEDIA_DIRECTORY } from '../../src/domain/media/mediaPaths';
import { importPack } from '../../src/services/importPack';
import { readImportFile } from '../../src/services/readImportFile';
import { createTestContext, createTestPlatform, restartApp } from '../createTestContext';
import { buildPackJson, buildPlanBase64, PACK_SHOW } from '../factories/packs';
import { createTestVisit } from '../factories/records';
import { FAULT_MODES, injectFault } from './injectFault';
import { expectConsistentStorage, readRows } from './storageState';

let seedDirectory, seedRows, visit;

async function importShow({ services, platform }, show, hallNames) {
  const planImageBase64 = buildPlanBase64(64, 48);
  const packJson = buildPackJson({
    show,
    halls: hallNames.map((name) => ({ id: name, name, planImageBase64 })),
    exhibitors: hallNames.map((hall) => ({ name: `Gears ${hall}`, booth: `${hall}01`, hall })),
  });
  const file = platform.fileSystem.createExternalFile('pack.json', packJson);
  const { pack } = await readImportFile(services, file);
  await importPack(services, pack, pack.show);
}

async function savePhoto({ services, platform }) {
  const image = Buffer.from(buildPlanBase64(64, 48), 'base64');
  const { uri } = platform.fileSystem.createExternalFile('photo.png', image);
  await services.mediaStore.savePhoto({ visitId: visit.id, sourceUri: uri, kind: 'card' });
}

async function startClip({ services, platform }) {
  const languages = { sourceLanguage: 'zh', targetLanguage: 'en' };
  await services.recorder.startRecording({
    visitId: visit.id,
    question: null,
    kind: 'answer',
    ...languages,
  });
  platform.microphone.emitAudio(300);
}

async function recordClip(context) {
  await startClip(context);
  await context.services.recorder.stopRecording();
  await context.services.transcriptionQueue.processPendingClips();
}

function copySeedPlatform() {
  const platform = createTestPlatform();
  cpSync(seedDirectory, platform.rootDirectory, { recursive: true });
  return platform;
}

/**
 * Runs `runOperation` on a copy of the seed with a fault at write step 0, 1, ... and finally with
 * none. After each run it restarts the app, checks the storage and calls `expectOutcome`.
 */
async function enumerateFaults(mode, runOperation, expectOutcome) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const context = await createTestContext(copySeedPlatform());
    const stepNames = injectFault(context, mode, faultIndex);
    const [result] = await Promise.allSettled([runOperation(context)]);
    await context.services.transcriptionQueue.stopQueue();

    const restarted = await restartApp(context);
    await restarted.services.transcriptionQueue.processPendingClips();
    try {
      await expectConsistentStorage(restarted);
      expectOutcome({ context, result, rows: await readRows(restarted) });
    } catch (error) {
      error.message = `faultIndex ${faultIndex} of [${stepNames.join(', ')}]: ${error.message}`;
      throw error;
    }

    if (faultIndex >= stepNames.length) {
      expect(result).toMatchObject({ status: 'fulfilled' });
      expect(stepNames.length).toBeGreaterThan(1);
      return;
    }
  }
}

function countRows(rows) {
  return Object.fromEntries(Object.entries(rows).map(([name, { length }]) => [name, length]));
}

beforeAll(async () => {
  const context = await createTestContext();
  await importShow(context, PACK_SHOW, ['A']);
  const { exhibitors } = await readRows(context);
  visit = await createTestVisit(context.database, { exhibitorId: exhibitors[0].id });
  await recordClip(context);
  await savePhoto(context);
  seedDirectory = context.platform.rootDirectory;
  seedRows = await readRows(context);
});

const NO_VISIT_ROWS = { visits: 0, clips: 0, photos: 0 };

/** Each entry holds a name, an operation and the row counts that the operation changes. */
const ATOMIC_OPERATIONS = [
  ['saving a photo', savePhoto, { photos: 2 }],
  [
    'importing a pack',
    (context) => importShow(context, { ...PACK_SHOW, name: 'Nagoya Fair' }, ['A', 'B']),
    { shows: 2, halls: 3, exhibitors: 3 },
  ],
  [
    're-importing a pack',
    (context) => importShow(context, PACK_SHOW, ['A', 'B']),
    { halls: 2, exhibitors: 2 },
  ],
  [
    'deleting a clip',
    ({ services }) => services.mediaStore.deleteClip(seedRows.clips[0].id),
    { clips: 0 },
  ],
  [
    'deleting a photo',
    ({ services }) => services.mediaStore.deletePhoto(seedRows.photos[0].id),
    { photos: 0 },
  ],
  ['deleting a visit', ({ services }) => services.mediaStore.deleteVisit(visit.id), NO_VISIT_ROWS],
  [
    'deleting an exhibitor',
    ({ services }) => services.mediaStore.deleteExhibitor(visit.exhibitorId),
    { ...NO_VISIT_ROWS, exhibitors: 0 },
  ],
  [
    'deleting a show',
    ({ services }) => services.mediaStore.deleteShow(visit.showId),
    { ...NO_VISIT_ROWS, exhibitors: 0, halls: 0, shows: 0 },
  ],
];

describe.each(FAULT_MODES)('with a %s at each write step', (mode) => {
  test('recording keeps all audio that the timer counted', () =>
    enumerateFaults(mode, recordClip, ({ context, rows }) => {
      const [seedClip] = seedRows.clips;
      const newClip = rows.clips.find(({ id }) => id !== seedClip.id);
      const { durationMs } = context.services.recorder.meter.value;

      expect(newClip?.durationMs ?? 0).toBeGreaterThanOrEqual(durationMs);
      expect({ ...rows, clips: rows.clips.filter((clip) => clip !== newClip) }).toEqual(seedRows);
    }));

  test.each(ATOMIC_OPERATIONS)(
    '%s either completes or rejects with no change',
    (_, runOperation, changedCounts) =>
      enumerateFaults(mode, runOperation, ({ result, rows }) => {
        if (result.status === 'rejected') expect(rows).toEqual(seedRows);
        else expect(countRows(rows)).toEqual({ ...countRows(seedRows), ...changedCounts });
      }),
  );
});

test('a launch on a full disk leaves an unrepaired clip for the next launch', async () => {
  const context = await createTestContext(copySeedPlatform());
  await startClip(context);
  injectFault(context, 'kill', 0);
  const fullDiskPlatform = createTestPlatform(context.platform.rootDirectory);
  fullDiskPlatform.fileSystem.writeError = new Error('ENOSPC');

  const restarted = await restartApp(await createTestContext(fullDiskPlatform));
  await restarted.services.transcriptionQueue.processPendingClips();

  await expectConsistentStorage(restarted);
  expect((await readRows(restarted)).clips).toMatchObject([
    { durationMs: 300 },
    { durationMs: 300 },
  ]);
});

test('a lost database deletes no media on any later launch', async () => {
  const platform = copySeedPlatform();
  const expectedFiles = await platform.fileSystem.listFiles(MEDIA_DIRECTORY);
  rmSync(path.dirname(platform.fileSystem.databaseFilePath), { recursive: true });

  await expect(restartApp({ platform })).rejects.toMatchObject({ code: 'databaseMissing' });
  await expect(restartApp({ platform })).rejects.toMatchObject({ code: 'databaseMissing' });

  expect(await platform.fileSystem.listFiles(MEDIA_DIRECTORY)).toEqual(expectedFiles);
});
