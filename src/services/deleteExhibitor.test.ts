import { createTestContext } from '../../test/createTestContext';
import { rejectWrites } from '../../test/createTestDatabase';
import { createTestClip, createTestVisit } from '../../test/factories/records';
import { getExhibitor } from '../database/exhibitors';
import { getShowVisits } from '../database/visits';
import { MEDIA_DIRECTORY } from '../domain/media/mediaPaths';
import { deleteExhibitor } from './deleteExhibitor';

async function createVisitWithAudio({ database, platform }, showId?) {
  const visit = await createTestVisit(database, { showId, status: 'finished' });
  const { audioPath } = await createTestClip(database, { visitId: visit.id });
  await platform.fileSystem.writeFile(audioPath, 'audio');
  return { visit, audioPath };
}

async function listMediaPaths({ platform }) {
  return (await platform.fileSystem.listFiles(MEDIA_DIRECTORY)).map((file) => file.path);
}

test('deletes the visits and files of that exhibitor only', async () => {
  const context = await createTestContext();
  const { visit } = await createVisitWithAudio(context);
  const other = await createVisitWithAudio(context, visit.showId);

  await deleteExhibitor(context.services, visit.exhibitorId);

  expect(await getExhibitor(context.database, visit.exhibitorId)).toBeNull();
  expect(await getShowVisits(context.database, visit.showId)).toEqual([other.visit]);
  expect(await listMediaPaths(context)).toEqual([other.audioPath]);
});

test('keeps the visits and files when the deletion fails', async () => {
  const context = await createTestContext();
  const { visit, audioPath } = await createVisitWithAudio(context);
  await rejectWrites(context.database, 'delete', 'exhibitors');

  await expect(deleteExhibitor(context.services, visit.exhibitorId)).rejects.toBeDefined();

  expect(await getShowVisits(context.database, visit.showId)).toEqual([visit]);
  expect(await listMediaPaths(context)).toEqual([audioPath]);
});

test('stops a recording of the exhibitor’s active visit', async () => {
  const context = await createTestContext();
  const { recorder } = context.services;
  const visit = await createTestVisit(context.database);
  const languages = { sourceLanguage: 'en', targetLanguage: 'en' };
  await recorder.startRecording({ visitId: visit.id, kind: 'memo', question: null, ...languages });
  context.platform.microphone.emitAudio(2000);

  await deleteExhibitor(context.services, visit.exhibitorId);

  expect(recorder.state.value.status).toBe('idle');
  expect(await listMediaPaths(context)).toEqual([]);
});
