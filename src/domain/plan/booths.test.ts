import { buildExhibitor, buildHall } from '../../../test/factories/entities';
import { getBoothStatus, groupIntoBooths, numberBooths } from './booths';

const hall = buildHall({ widthPx: 800, heightPx: 600 });

function buildExhibitorAt(x, overrides = {}) {
  return buildExhibitor({ hallId: hall.id, position: { x, y: 10, source: 'pack' }, ...overrides });
}

test('groups the exhibitors of one position and omits those that are not on the plan', () => {
  const sharing = [buildExhibitorAt(10), buildExhibitorAt(10)];
  const omitted = [buildExhibitorAt(801), buildExhibitorAt(0, { position: null })];

  expect(groupIntoBooths([...sharing, ...omitted], hall)).toMatchObject([{ exhibitors: sharing }]);
});

test.each([
  ['target', [{ isVisited: true }, { isTarget: true }]],
  ['visited', [{ isTarget: true, isVisited: true }, {}]],
  ['default', [{}, {}]],
])('a shared booth has status %s for %j', (expected, overrides) => {
  const [booth] = groupIntoBooths(
    overrides.map((fields) => buildExhibitorAt(10, fields)),
    hall,
  );

  expect(getBoothStatus(booth)).toBe(expected);
});

test('numbers a shared booth once', () => {
  const targets = [buildExhibitorAt(10), buildExhibitorAt(10), buildExhibitorAt(20)];

  expect([...numberBooths(targets).values()]).toEqual([1, 2]);
});
