import fc from 'fast-check';
import waitForExpect from 'wait-for-expect';

import { createTestContext } from '../../test/createTestContext';
import { rejectWrites } from '../../test/createTestDatabase';
import { createTestExhibitor, createTestShow } from '../../test/factories/records';
import { EXHIBITOR_FILTERS } from '../domain/search/search';
import { updateExhibitor } from './exhibitors';
import { observeExhibitorSearch, searchExhibitors } from './exhibitorSearch';
import { prepareDelete } from './operations';
import { exhibitorsTable } from './tables';
import { writeOperations } from './writers';

const DEFAULT_REQUEST = { query: '', filter: 'all', hallId: null, limit: 50 };
const EXHIBITORS = [
  { name: 'Hengli Servo', localName: '恒力伺服', boothCode: 'B-042', isTarget: true },
  { name: 'brückner Servotechnik', country: 'Germany', isVisited: true },
  { name: "O'Neil Cable", categories: ['Connectors'] },
  { name: '深圳市明川科技' },
  { name: '東京ガス' },
  { name: '대한모션' },
];

async function searchTestShow(request) {
  const { database } = await createTestContext();
  const show = await createTestShow(database);
  for (const fields of EXHIBITORS)
    await createTestExhibitor(database, { showId: show.id, ...fields });
  await createTestExhibitor(database, { name: 'Servo at another show' });
  const result = await searchExhibitors(database, {
    ...DEFAULT_REQUEST,
    showId: show.id,
    ...request,
  });
  return { names: result.exhibitors.map(({ name }) => name), counts: result.counts };
}

test.each([
  ['a name regardless of case and accents', 'BRUCKNER', ['brückner Servotechnik']],
  ['a local name', '恒力', ['Hengli Servo']],
  ['a booth code regardless of punctuation', 'b042', ['Hengli Servo']],
  ['a category', 'connector', ["O'Neil Cable"]],
  ['a country', 'germany', ['brückner Servotechnik']],
  ['words in any order', '科技 深圳', ['深圳市明川科技']],
  ['part of a Korean name', '모션', ['대한모션']],
  ['a name with a quote', "o'neil", ["O'Neil Cable"]],
  ['no voiced kana for unvoiced kana', 'カス', []],
  ['nothing through wildcards', 'h%servo', []],
])('matches %s', async (_description, query, expectedNames) => {
  expect((await searchTestShow({ query })).names).toEqual(expectedNames);
});

test.each([
  ['all', ['brückner Servotechnik', 'Hengli Servo']],
  ['targets', ['Hengli Servo']],
  ['visited', ['brückner Servotechnik']],
  ['notVisited', ['Hengli Servo']],
])('combines the query with the %s filter', async (filter, expectedNames) => {
  expect((await searchTestShow({ query: 'servo', filter })).names).toEqual(expectedNames);
});

test('limits the rows but not the counts', async () => {
  expect(await searchTestShow({ limit: 1 })).toEqual({
    names: ['brückner Servotechnik'],
    counts: { all: 6, targets: 1, visited: 1, notVisited: 5 },
  });
});

test('a blank query gives the same result as a query that matches every exhibitor', async () => {
  const { database } = await createTestContext();
  const fieldsArbitrary = fc.record({
    name: fc.constantFrom(...EXHIBITORS.map(({ name }) => name)),
    boothCode: fc.constantFrom('', 'A9', 'A10'),
    hallId: fc.constantFrom(null, 'north', 'south'),
    country: fc.constant('Japan'),
    isTarget: fc.boolean(),
    isVisited: fc.boolean(),
  });
  for (const fields of fc.sample(fieldsArbitrary, 30))
    await createTestExhibitor(database, { showId: 'show', ...fields });
  const requestArbitrary = fc.record({
    showId: fc.constant('show'),
    filter: fc.constantFrom(...EXHIBITOR_FILTERS),
    hallId: fc.constantFrom(null, 'north'),
    limit: fc.integer({ min: 1, max: 30 }),
  });

  await fc.assert(
    fc.asyncProperty(requestArbitrary, async (request) => {
      const { exhibitors, counts } = await searchExhibitors(database, {
        ...request,
        query: 'japan',
      });
      expect(await searchExhibitors(database, { ...request, query: '' })).toMatchObject({
        exhibitors,
        counts,
      });
    }),
    { numRuns: 30 },
  );
});

describe('after the first search', () => {
  async function createIndexedShow() {
    const { database } = await createTestContext();
    const exhibitor = await createTestExhibitor(database, { name: 'Beta' });
    const request = { ...DEFAULT_REQUEST, showId: exhibitor.showId, query: exhibitor.boothCode };
    async function searchNames(overrides = {}) {
      const { exhibitors } = await searchExhibitors(database, { ...request, ...overrides });
      return exhibitors.map(({ name }) => name);
    }
    await searchNames();
    return { database, exhibitor, request, searchNames };
  }

  test('lists an added exhibitor in order, and only in its own show', async () => {
    const { database, exhibitor, searchNames } = await createIndexedShow();

    await createTestExhibitor(database, { showId: exhibitor.showId, name: 'Alpha' });
    await createTestExhibitor(database, { showId: 'otherShow', name: 'Gamma' });

    expect(await searchNames()).toEqual(['Alpha', 'Beta']);
    expect(await searchNames({ showId: 'otherShow' })).toEqual(['Gamma']);
  });

  test('finds a renamed exhibitor only by its new name', async () => {
    const { database, exhibitor, searchNames } = await createIndexedShow();

    await updateExhibitor(database, exhibitor.id, { name: '汇川' });

    expect(await searchNames({ query: 'huichuan' })).toEqual(['汇川']);
    expect(await searchNames({ query: 'beta' })).toEqual([]);
  });

  test('finds an exhibitor by an edited category', async () => {
    const { database, exhibitor, searchNames } = await createIndexedShow();

    await updateExhibitor(database, exhibitor.id, { categories: ['Grippers'] });

    expect(await searchNames({ query: 'grippers' })).toEqual(['Beta']);
  });

  test('lists a starred exhibitor as a target', async () => {
    const { database, exhibitor, searchNames } = await createIndexedShow();

    await updateExhibitor(database, exhibitor.id, { isTarget: true });

    expect(await searchNames({ filter: 'targets' })).toEqual(['Beta']);
  });

  test('does not count a deleted exhibitor', async () => {
    const { database, exhibitor, request } = await createIndexedShow();

    await writeOperations(database, [prepareDelete(exhibitorsTable, exhibitor.id)]);

    expect((await searchExhibitors(database, request)).counts.all).toBe(0);
  });

  test('ignores a write that failed', async () => {
    const { database, exhibitor, searchNames } = await createIndexedShow();
    await rejectWrites(database, 'update', exhibitorsTable.name);

    await expect(updateExhibitor(database, exhibitor.id, { isTarget: true })).rejects.toBeDefined();

    expect(await searchNames({ filter: 'targets' })).toEqual([]);
  });
});

test('emits the new counts when an exhibitor is starred', async () => {
  const { database } = await createTestContext();
  const { id, showId } = await createTestExhibitor(database);
  const targetCounts = [];
  const subscription = observeExhibitorSearch(database, { ...DEFAULT_REQUEST, showId }).subscribe(
    ({ counts }) => targetCounts.push(counts.targets),
  );
  await waitForExpect(() => expect(targetCounts).toEqual([0]));

  await updateExhibitor(database, id, { isTarget: true });

  await waitForExpect(() => expect(targetCounts).toEqual([0, 1]));
  subscription.unsubscribe();
});
