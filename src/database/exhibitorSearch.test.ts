import { createTestContext } from '../../test/createTestContext';
import { createTestExhibitor, createTestShow } from '../../test/factories/records';
import { searchExhibitors } from './exhibitorSearch';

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
    showId: show.id,
    query: '',
    filter: 'all',
    limit: 50,
    ...request,
  });
  return { names: result.exhibitors.map(({ name }) => name), counts: result.counts };
}

test.each([
  ['a name regardless of case and accents', 'BRUCKNER', ['brückner Servotechnik']],
  ['a local name', '伺服', ['Hengli Servo']],
  ['a booth code regardless of punctuation', 'b042', ['Hengli Servo']],
  ['a category', 'connector', ["O'Neil Cable"]],
  ['a country', 'germany', ['brückner Servotechnik']],
  ['words in any order', '科技 深圳', ['深圳市明川科技']],
  ['part of a Korean name', '모션', ['대한모션']],
  ['a name with a quote', "o'neil", ["O'Neil Cable"]],
  ['no voiced kana for unvoiced kana', 'カス', []],
  ['nothing through SQL wildcards', 'h%servo', []],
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
