import { createTestContext } from '../../test/createTestContext';
import {
  createTestClip,
  createTestFollowUp,
  createTestPhoto,
  createTestVisit,
} from '../../test/factories/records';
import { getShowVisitRecords, getVisitRecord } from './visitRecords';

test("returns each of a show's visits with its own children, oldest first", async () => {
  const { database } = await createTestContext();
  const visit = await createTestVisit(database, { status: 'finished', startedAt: 2000 });
  const quickVisit = await createTestVisit(database, {
    showId: visit.showId,
    exhibitorId: null,
    startedAt: 1000,
  });
  const clip = await createTestClip(database, { visitId: visit.id });
  const followUp = await createTestFollowUp(database, { visitId: visit.id });
  const photo = await createTestPhoto(database, { visitId: quickVisit.id });
  await createTestVisit(database, { status: 'finished' });

  expect(await getShowVisitRecords(database, visit.showId)).toMatchObject([
    { visit: quickVisit, exhibitor: null, clips: [], photos: [photo], followUps: [] },
    {
      visit,
      exhibitor: { id: visit.exhibitorId },
      clips: [clip],
      photos: [],
      followUps: [followUp],
    },
  ]);
});

test('returns null for an unknown visitId', async () => {
  const { database } = await createTestContext();

  expect(await getVisitRecord(database, 'unknown')).toBeNull();
});
