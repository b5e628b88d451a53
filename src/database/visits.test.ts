import { createTestDatabase } from '../../test/createTestDatabase';
import { createTestExhibitor, createTestVisit } from '../../test/factories/records';
import { deleteVisitRows } from './cascadingDeletes';
import { getExhibitor } from './exhibitors';
import { ActiveVisitError, getActiveVisit, startVisit, updateVisit } from './visits';

let database;
let exhibitor;
beforeEach(async () => {
  database = await createTestDatabase();
  exhibitor = await createTestExhibitor(database);
});

function startExhibitorVisit({ id, showId }) {
  return startVisit(database, {
    showId,
    exhibitorId: id,
    template: null,
    startedAt: 1000,
    utcOffsetMinutes: 480,
    counterpartLanguage: 'zh',
  });
}

function createFinishedVisit() {
  return createTestVisit(database, { exhibitorId: exhibitor.id, status: 'finished' });
}

async function isVisited({ id }) {
  return (await getExhibitor(database, id)).isVisited;
}

describe('startVisit', () => {
  test('accepts only the first of two concurrent starts, even in different shows', async () => {
    const otherExhibitor = await createTestExhibitor(database);

    const [first, second] = await Promise.allSettled(
      [exhibitor, otherExhibitor].map(startExhibitorVisit),
    );

    expect(await getActiveVisit(database)).toEqual(first.value);
    expect(second.reason).toBeInstanceOf(ActiveVisitError);
    expect(second.reason.activeVisit).toEqual(first.value);
  });

  test('starts a second visit to an exhibitor after the first is finished', async () => {
    await createFinishedVisit();

    const visit = await startExhibitorVisit(exhibitor);

    expect(await getActiveVisit(database)).toEqual(visit);
  });

  test('rejects a deleted show', async () => {
    await expect(startExhibitorVisit({ id: null, showId: 'deleted' })).rejects.toThrow(
      'showId deleted',
    );
  });
});

describe('Exhibitor.isVisited', () => {
  test('becomes true only when the visit finishes', async () => {
    const visit = await startExhibitorVisit(exhibitor);
    expect(await isVisited(exhibitor)).toBe(false);

    await updateVisit(database, visit.id, { status: 'finished', finishedAt: 2000 });

    expect(await isVisited(exhibitor)).toBe(true);
  });

  test('stays true until the last finished visit is deleted', async () => {
    const firstVisit = await createFinishedVisit();
    const secondVisit = await createFinishedVisit();

    await deleteVisitRows(database, firstVisit.id);
    expect(await isVisited(exhibitor)).toBe(true);

    await deleteVisitRows(database, secondVisit.id);
    expect(await isVisited(exhibitor)).toBe(false);
  });

  test('follows a finished visit that is reassigned', async () => {
    const visit = await createFinishedVisit();
    const otherExhibitor = await createTestExhibitor(database, { showId: exhibitor.showId });

    await updateVisit(database, visit.id, { exhibitorId: otherExhibitor.id });

    expect(await isVisited(exhibitor)).toBe(false);
    expect(await isVisited(otherExhibitor)).toBe(true);
  });
});

test.each([0, 6, 2.5, NaN])('updateVisit rejects the rating %p', async (rating) => {
  const visit = await createFinishedVisit();

  await expect(updateVisit(database, visit.id, { rating })).rejects.toThrow(RangeError);
});
