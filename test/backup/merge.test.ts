import { getClip, updateClip } from '../../src/database/clips';
import { savePhrase } from '../../src/database/phrases';
import { updateSettings } from '../../src/database/settings';
import { hallsTable } from '../../src/database/tables';
import { getActiveVisit, getVisit, updateVisit } from '../../src/database/visits';
import { updateEntity } from '../../src/database/writers';
import { EMPTY_PLAN } from '../../src/domain/show/hall';
import { deleteAllData } from '../../src/services/deleteAllData';
import { refreshSummary } from '../../src/services/refreshSummary';
import { createTestContext } from '../createTestContext';
import { exportArchive, readState, restoreArchive, seedShow } from './backupContext';

const PHRASE = {
  text: 'Hello',
  language: 'en',
  translation: '你好',
  targetLanguage: 'zh',
  createdAt: 0,
};

let context, database, services;

beforeEach(async () => {
  context = await createTestContext();
  ({ database, services } = context);
});

async function expectNoChange(archive) {
  const expectedState = await readState(context);
  await restoreArchive(context, archive);
  expect(await readState(context)).toEqual(expectedState);
}

/** Replaces the data with its backup without audio, and returns the full backup. */
async function restoreWithoutAudio() {
  const smallArchive = await exportArchive(context, { includesAudio: false });
  const fullArchive = await exportArchive(context);
  await deleteAllData(services);
  await restoreArchive(context, smallArchive);
  return fullArchive;
}

test('keeps the rows and files that changed after the backup', async () => {
  const { visit, photo } = await seedShow(context);
  await updateSettings(database, { authorName: 'Kim' });
  const archive = await exportArchive(context);
  await updateVisit(database, visit.id, { notes: 'Edited' });
  await updateSettings(database, { authorName: 'Lee' });
  await context.platform.fileSystem.writeFile(photo.path, 'changed');
  await seedShow(context);

  await expectNoChange(archive);
});

test('a full backup adds the audio to a backup without it', async () => {
  await seedShow(context);
  const expectedState = await readState(context);

  const { added } = await restoreArchive(context, await restoreWithoutAudio());

  expect(added).toMatchObject({ rowCount: 0, fileCount: 1, audioFileCount: 1 });
  expect(await readState(context)).toEqual(expectedState);
});

test('queues an untranscribed clip only once its audio is restored', async () => {
  await services.transcriptionQueue.stopQueue();
  const { clip } = await seedShow(context, { clip: { status: 'recorded' } });

  const fullArchive = await restoreWithoutAudio();
  expect(await getClip(database, clip.id)).toMatchObject({ status: 'failed' });

  await restoreArchive(context, fullArchive);
  expect(await getClip(database, clip.id)).toEqual(clip);
});

test('restoring a deleted visit marks its exhibitor as visited', async () => {
  const { visit } = await seedShow(context);
  const archive = await exportArchive(context);
  await services.mediaStore.deleteVisit(visit.id);

  await restoreArchive(context, archive);

  expect((await readState(context)).rows.exhibitors).toMatchObject([{ isVisited: true }]);
});

test('finishes an archived active visit when another visit is active', async () => {
  const source = await createTestContext();
  const archived = await seedShow(source, {
    visit: { status: 'active', notes: 'MOQ is 50 units.' },
  });
  const stored = await seedShow(context, { visit: { status: 'active' } });

  await restoreArchive(context, await exportArchive(source));

  expect(await getActiveVisit(database)).toEqual(stored.visit);
  expect(await getVisit(database, archived.visit.id)).toMatchObject({
    status: 'finished',
    finishedAt: expect.any(Number),
    summary: { source: 'device' },
  });
});

test('does not restore a term that a corrected transcript replaced', async () => {
  const { visit, clip } = await seedShow(context, { clip: { transcript: '起订量是五十台。' } });
  await refreshSummary(services, visit.id);
  const archive = await exportArchive(context);
  await updateClip(database, clip.id, { transcript: '起订量是五百台。' });
  await refreshSummary(services, visit.id);

  await restoreArchive(context, archive);

  expect((await readState(context)).rows.terms).toMatchObject([{ value: { min: 500 } }]);
});

test('does not duplicate a phrase that was saved again', async () => {
  await savePhrase(database, PHRASE);
  const archive = await exportArchive(context);
  await deleteAllData(services);
  await savePhrase(database, PHRASE);

  await expectNoChange(archive);
});

test('restores neither the files nor the positions of a removed plan', async () => {
  const { hall, exhibitor } = await seedShow(context);
  const archive = await exportArchive(context);
  await services.mediaStore.deleteExhibitor(exhibitor.id);
  await updateEntity(database, hallsTable, hall.id, EMPTY_PLAN);
  await context.platform.fileSystem.deletePath(hall.planImagePath);

  await restoreArchive(context, archive);

  expect((await readState(context)).rows.exhibitors).toMatchObject([
    { hallId: hall.id, position: null },
  ]);
  expect(await context.platform.fileSystem.listFiles(hall.planImagePath)).toEqual([]);
});

test('rejects while a failed deletion would remove the restored files', async () => {
  const { visit } = await seedShow(context);
  const archive = await exportArchive(context);
  jest.spyOn(context.platform.fileSystem, 'deletePath').mockRejectedValue(new Error('EIO'));
  await services.mediaStore.deleteVisit(visit.id);

  await expect(restoreArchive(context, archive)).rejects.toThrow('is pending');
});
