import { createTestContext } from '../../test/createTestContext';
import { createTestClip } from '../../test/factories/records';
import { updateClip } from '../database/clips';
import { updateFollowUp } from '../database/followUps';
import {
  deleteFollowUp,
  deleteKeyPoint,
  saveFollowUp,
  saveKeyPoint,
  saveSummaryText,
} from '../database/summaryEdits';
import { getVisitRecord } from '../database/visitRecords';
import { finishVisit } from './finishVisit';
import { refreshSummary } from './refreshSummary';

async function createFinishedVisit() {
  const { services, database } = await createTestContext();
  const clip = await createTestClip(database, {
    translation: 'We make motors. The MOQ is 50. I will send a catalog.',
  });
  const { visitId } = clip;
  await finishVisit(services, visitId);
  const { visit, followUps } = await getVisitRecord(database, visitId);

  async function correctTranslation(
    translation = 'We make motors. The MOQ is 15. I will send a drawing.',
  ) {
    await updateClip(database, clip.id, { translation });
    await refreshSummary(services, visitId);
    const record = await getVisitRecord(database, visitId);
    return {
      text: record.visit.summary.text,
      keyPoints: record.visit.summary.keyPoints.map(({ text }) => text),
      followUps: record.followUps.map(({ text }) => text),
    };
  }

  return {
    database,
    visitId,
    keyPoint: visit.summary.keyPoints[0],
    followUp: followUps[0],
    correctTranslation,
  };
}

test('replaces generated items after a correction', async () => {
  const { correctTranslation } = await createFinishedVisit();

  expect(await correctTranslation()).toMatchObject({
    keyPoints: ['The MOQ is 15.'],
    followUps: ['Receive a drawing'],
  });
});

test('keeps edited and added text', async () => {
  const { database, visitId, keyPoint, followUp, correctTranslation } = await createFinishedVisit();
  await saveSummaryText(database, visitId, 'Best supplier so far');
  await saveKeyPoint(database, visitId, { id: keyPoint.id, text: 'MOQ is negotiable' });
  await saveKeyPoint(database, visitId, { id: 'added', text: 'Quiet motor' });
  await saveFollowUp(database, { ...followUp, text: 'Chase the catalog' });

  expect(await correctTranslation()).toEqual({
    text: 'Best supplier so far',
    keyPoints: ['MOQ is negotiable', 'Quiet motor'],
    followUps: ['Chase the catalog'],
  });
});

test('does not restore deleted items', async () => {
  const { database, visitId, keyPoint, followUp, correctTranslation } = await createFinishedVisit();
  await deleteKeyPoint(database, visitId, keyPoint.id);
  await deleteFollowUp(database, visitId, followUp.id);

  expect(await correctTranslation()).toMatchObject({ keyPoints: [], followUps: [] });
});

test('keeps an edited key point and a completed follow-up whose source is gone', async () => {
  const { database, visitId, keyPoint, followUp, correctTranslation } = await createFinishedVisit();
  await saveKeyPoint(database, visitId, { id: keyPoint.id, text: 'MOQ is negotiable' });
  await updateFollowUp(database, followUp.id, { isDone: true });

  expect(await correctTranslation('')).toMatchObject({
    keyPoints: ['MOQ is negotiable'],
    followUps: [followUp.text],
  });
});

test('does not summarize an active visit', async () => {
  const { services, database } = await createTestContext();
  const { visitId } = await createTestClip(database, { translation: 'The MOQ is 50.' });

  await refreshSummary(services, visitId);

  expect((await getVisitRecord(database, visitId)).visit).toMatchObject({
    status: 'active',
    summary: null,
  });
});
