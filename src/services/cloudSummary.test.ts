import waitForExpect from 'wait-for-expect';

import { createTestContext, createTestPlatform } from '../../test/createTestContext';
import { BACKEND_URL, enableCloudSummary } from '../../test/enableCloudSummary';
import {
  createTestClip,
  createTestPhoto,
  createTestTurn,
  createTestVisit,
} from '../../test/factories/records';
import { updateClip } from '../database/clips';
import { updateSettings } from '../database/settings';
import { deleteFollowUp, saveSummaryText } from '../database/summaryEdits';
import { getVisitRecord } from '../database/visitRecords';
import { updateVisit } from '../database/visits';
import { getSummaryStatus } from '../domain/summary/getSummaryStatus';
import { finishVisit } from './finishVisit';
import { refreshSummary } from './refreshSummary';

async function createCloudVisit(notes = 'Solid demo\nSend the flange drawing') {
  const context = await createTestContext();
  const { services, database, platform } = context;
  await enableCloudSummary(context);
  const { id: visitId } = await createTestVisit(database, { notes, template: null });
  const getRecord = () => getVisitRecord(database, visitId);
  const waitUntilSettled = () =>
    waitForExpect(async () => {
      expect((await getRecord()).visit.isCloudSummaryPending).toBe(false);
      expect(services.cloudSummary.requestingVisitIds.value).toEqual([]);
    });
  async function finishAndWait() {
    await finishVisit(services, visitId);
    await waitUntilSettled();
  }
  async function finishWithUnreadyClip() {
    const clip = await createTestClip(database, {
      visitId,
      status: 'recorded',
      errorCode: 'modelMissing',
      transcript: '你好',
    });
    await finishVisit(services, visitId);
    return async function completeClip() {
      await updateClip(database, clip.id, {
        status: 'done',
        errorCode: null,
        translation: 'Hello',
      });
      await waitUntilSettled();
    };
  }
  const { calls } = platform.summaryService;
  return {
    ...context,
    visitId,
    calls,
    getRecord,
    waitUntilSettled,
    finishAndWait,
    finishWithUnreadyClip,
  };
}

test('sends one request that holds only the specified text', async () => {
  const { database, visitId, calls, getRecord, finishAndWait } =
    await createCloudVisit('Solid demo');
  await createTestPhoto(database, { visitId });
  await createTestClip(database, { visitId, transcript: '起订量50台', translation: 'MOQ 50' });
  await createTestTurn(database, { visitId, side: 'me', original: 'In stock?', spokenAt: 1 });
  await createTestTurn(database, {
    visitId,
    side: 'them',
    original: '有',
    translation: 'Yes',
    spokenAt: 2,
  });

  await finishAndWait();

  const answers = [
    { transcript: '起订量50台', translation: 'MOQ 50' },
    { question: 'In stock?', transcript: '有', translation: 'Yes' },
  ];
  expect(calls).toEqual([
    {
      backendUrl: BACKEND_URL,
      request: { language: 'en', questions: [], answers, notes: 'Solid demo' },
    },
  ]);
  expect((await getRecord()).visit.summary).toMatchObject({
    source: 'cloud',
    text: 'Servo line, 400 W to 2 kW',
  });
});

test('saves the device summary at once and sends when the clips are done', async () => {
  const { calls, getRecord, finishWithUnreadyClip } = await createCloudVisit();

  const completeClip = await finishWithUnreadyClip();
  expect((await getRecord()).visit.summary.source).toBe('device');
  await completeClip();

  expect(calls).toMatchObject([{ request: { answers: [{ translation: 'Hello' }] } }]);
});

test('sends nothing when consent is withdrawn before the clips are done', async () => {
  const { database, calls, finishWithUnreadyClip } = await createCloudVisit();
  const completeClip = await finishWithUnreadyClip();

  await updateSettings(database, { isCloudSummaryEnabled: false });
  await completeClip();

  expect(calls).toEqual([]);
});

test('sends a pending request after a restart, having cleared its flag first', async () => {
  const { platform, visitId, finishWithUnreadyClip } = await createCloudVisit();
  await finishWithUnreadyClip();
  const nextPlatform = createTestPlatform(platform.rootDirectory);
  nextPlatform.network.setOnline(true);
  nextPlatform.summaryService.pauseCalls();

  const { database } = await createTestContext(nextPlatform);

  await waitForExpect(() => expect(nextPlatform.summaryService.calls).toHaveLength(1));
  expect((await getVisitRecord(database, visitId)).visit.isCloudSummaryPending).toBe(false);
});

test('shows the toast and sends nothing while offline', async () => {
  const { platform, calls, finishAndWait } = await createCloudVisit();
  platform.network.setOnline(false);

  await finishAndWait();

  expect(calls).toEqual([]);
  expect(platform.toaster.toasts).toMatchObject([{ title: 'cloud summary unavailable' }]);
});

test('sends nothing for a visit without text', async () => {
  const { platform, calls, finishAndWait } = await createCloudVisit('');

  await finishAndWait();

  expect([...calls, ...platform.toaster.toasts]).toEqual([]);
});

test('marks the cloud summary as outdated after an edit, and resends only on request', async () => {
  const { services, database, visitId, calls, getRecord, finishAndWait } = await createCloudVisit();
  await finishAndWait();

  await updateVisit(database, visitId, { notes: 'Noisy motor' });
  await refreshSummary(services, visitId);
  expect(getSummaryStatus(await getRecord(), 'en', true)).toBe('outdated');
  expect(calls).toHaveLength(1);

  await services.cloudSummary.regenerateSummary(visitId);
  expect(getSummaryStatus(await getRecord(), 'en', true)).toBe('cloud');
});

test('keeps an edit and a deletion made while the request is in flight', async () => {
  const { services, database, platform, visitId, getRecord, waitUntilSettled } =
    await createCloudVisit();
  const resumeCalls = platform.summaryService.pauseCalls();
  await finishVisit(services, visitId);

  await saveSummaryText(database, visitId, 'Best supplier so far');
  await deleteFollowUp(database, visitId, (await getRecord()).followUps[0].id);
  resumeCalls();
  await waitUntilSettled();

  expect(await getRecord()).toMatchObject({
    visit: { summary: { source: 'cloud', text: 'Best supplier so far' } },
    followUps: [],
  });
});
