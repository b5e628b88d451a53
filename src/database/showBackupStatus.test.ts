import { firstValueFrom } from 'rxjs';

import { createTestContext } from '../../test/createTestContext';
import { createTestPhoto, createTestVisit } from '../../test/factories/records';
import { markShowsBackedUp, observeShowBackupStatus } from './showBackupStatus';
import { saveFollowUp } from './summaryEdits';
import { updateVisit } from './visits';

async function createBackedUpVisit() {
  const { database } = await createTestContext();
  const visit = await createTestVisit(database, {
    status: 'finished',
    startedAt: 10,
    finishedAt: 20,
  });
  await markShowsBackedUp(database, [visit.showId], 30);
  const getStatus = () => firstValueFrom(observeShowBackupStatus(database, visit.showId));
  return { database, visit, getStatus };
}

test('counts a backed-up visit once after photos are added to it', async () => {
  const { database, visit, getStatus } = await createBackedUpVisit();

  for (const takenAt of [50, 40]) await createTestPhoto(database, { visitId: visit.id, takenAt });

  expect(await getStatus()).toEqual({ backedUpAt: 30, pendingVisitCount: 1, firstPendingAt: 40 });
});

test('counts a backed-up visit after its notes are edited', async () => {
  const { database, visit, getStatus } = await createBackedUpVisit();

  await updateVisit(database, visit.id, { notes: 'Ask for a sample' });

  expect(await getStatus()).toEqual({ backedUpAt: 30, pendingVisitCount: 1, firstPendingAt: 30 });
});

test('counts a backed-up visit after its follow-up is edited', async () => {
  const { database, visit, getStatus } = await createBackedUpVisit();
  const followUp = { id: 'followUp', visitId: visit.id, text: 'Send drawing', createdAt: 20 };
  await saveFollowUp(database, followUp);
  await markShowsBackedUp(database, [visit.showId], 40);

  await saveFollowUp(database, { ...followUp, text: 'Send both drawings' });

  expect(await getStatus()).toMatchObject({ pendingVisitCount: 1 });
});

test('ignores the records of another show', async () => {
  const { database, getStatus } = await createBackedUpVisit();

  await createTestPhoto(database, { takenAt: 40 });

  expect(await getStatus()).toMatchObject({ pendingVisitCount: 0, firstPendingAt: null });
});

test('keeps the later backup timestamp', async () => {
  const { database, visit, getStatus } = await createBackedUpVisit();

  await markShowsBackedUp(database, [visit.showId], 5);

  expect(await getStatus()).toMatchObject({ backedUpAt: 30 });
});
