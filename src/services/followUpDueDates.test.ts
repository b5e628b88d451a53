import { createTestContext } from '../../test/createTestContext';
import { createTestClip, createTestVisit } from '../../test/factories/records';
import { getVisitFollowUps, updateFollowUp } from '../database/followUps';
import { finishVisit } from './finishVisit';
import { refreshSummary } from './refreshSummary';

const PROMISE_CLIP = {
  translation: 'I will send you the datasheet tomorrow.',
  recordedAt: Date.parse('2027-03-10T07:00+08:00'),
};

async function setUpVisit({ notes = '', clip = undefined }) {
  const context = await createTestContext();
  const { id: visitId } = await createTestVisit(context.database, { notes, utcOffsetMinutes: 480 });
  if (clip) await createTestClip(context.database, { ...clip, visitId });
  await finishVisit(context.services, visitId);
  return { ...context, visitId, followUps: await getVisitFollowUps(context.database, visitId) };
}

test('counts a spoken deadline from the local date of the recording', async () => {
  const { followUps } = await setUpVisit({ clip: PROMISE_CLIP });

  expect(followUps).toMatchObject([{ text: 'Receive the datasheet', dueDate: '2027-03-11' }]);
});

test('keeps the due date of a note when the summary is regenerated on a later day', async () => {
  const { services, platform, database, visitId, followUps } = await setUpVisit({
    notes: 'Call Lin tomorrow',
  });
  jest.spyOn(platform.clock, 'getTimestamp').mockReturnValue(Date.parse('2028-01-01'));

  await refreshSummary(services, visitId);

  expect(await getVisitFollowUps(database, visitId)).toEqual(followUps);
});

test('does not restore a due date that the user removed', async () => {
  const { services, database, visitId, followUps } = await setUpVisit({ clip: PROMISE_CLIP });
  await updateFollowUp(database, followUps[0].id, { dueDate: null, isEdited: true });

  await refreshSummary(services, visitId);

  expect(await getVisitFollowUps(database, visitId)).toMatchObject([{ dueDate: null }]);
});
