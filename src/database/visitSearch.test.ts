import { createTestContext } from '../../test/createTestContext';
import {
  createTestClip,
  createTestExhibitor,
  createTestFollowUp,
  createTestShow,
  createTestVisit,
} from '../../test/factories/records';
import { updateClip } from './clips';
import { clipsTable } from './tables';
import { searchVisits } from './visitSearch';

async function createSearchContext() {
  const { database } = await createTestContext();
  const { id: showId } = await createTestShow(database);
  const runSearch = (query, limit = 20) => searchVisits(database, { showId, query, limit });
  return {
    database,
    showId,
    runSearch,
    createVisit: (fields) =>
      createTestVisit(database, { showId, exhibitorId: null, status: 'finished', ...fields }),
    findIds: async (query) => (await runSearch(query)).records.map(({ visit }) => visit.id),
  };
}

test.each([
  ['the exhibitor name', 'lanshan'],
  ['the booth', 'e301'],
  ['the notes, ignoring case and accents', 'MULLER'],
  ['a transcript', '起订量'],
  ['a translation, ignoring spacing', '최소주문'],
  ['a follow-up', 'drawing'],
  ['terms in different texts', 'lanshan 起订量 drawing'],
])('finds a visit by %s', async (_, query) => {
  const { database, showId, createVisit, findIds } = await createSearchContext();
  const exhibitor = await createTestExhibitor(database, {
    showId,
    name: 'Lanshan',
    boothCode: 'E301',
  });
  const { id: visitId } = await createVisit({ exhibitorId: exhibitor.id, notes: 'Met Ms Müller' });
  await createTestClip(database, {
    visitId,
    transcript: '起订量是50台。',
    translation: '최소 주문 수량은 50대',
  });
  await createTestFollowUp(database, { visitId, text: 'Send the drawing' });
  await createVisit({ notes: 'Unrelated' });

  expect(await findIds(query)).toEqual([visitId]);
});

test('finds a quick visit by its typed name', async () => {
  const { createVisit, findIds } = await createSearchContext();
  const visit = await createVisit({ companyName: 'Blue gripper booth' });

  expect(await findIds('gripper')).toEqual([visit.id]);
});

test('requires every term', async () => {
  const { createVisit, findIds } = await createSearchContext();
  await createVisit({ notes: 'Cheap' });

  expect(await findIds('cheap reliable')).toEqual([]);
});

test('excludes the visits of other shows', async () => {
  const { database, findIds } = await createSearchContext();
  await createTestVisit(database, { notes: 'Cheap' });

  expect(await findIds('cheap')).toEqual([]);
});

test('matches the current text of an edited transcript', async () => {
  const { database, createVisit, findIds } = await createSearchContext();
  const visit = await createVisit();
  const clip = await createTestClip(database, { visitId: visit.id, transcript: 'fifteen' });

  await updateClip(database, clip.id, { transcript: 'fifty' });

  expect(await findIds('fifteen')).toEqual([]);
  expect(await findIds('fifty')).toEqual([visit.id]);
});

test('reads only the clips of the newest visits within the limit, but counts every visit', async () => {
  const { database, createVisit, runSearch } = await createSearchContext();
  for (const hour of [1, 2, 3]) {
    const visit = await createVisit({ startedAt: Date.UTC(2027, 2, 16, hour) });
    await createTestClip(database, { visitId: visit.id, transcript: `Hour ${hour}` });
  }
  const decodeClip = jest.spyOn(clipsTable, 'toEntity');

  expect(await runSearch('', 1)).toMatchObject({
    records: [{ clips: [{ transcript: 'Hour 3' }] }],
    matchCountsByDate: { '2027-03-16': 3 },
    hasNextPage: true,
  });
  expect(decodeClip).toHaveBeenCalledTimes(1);
});
