import fc from 'fast-check';

import { buildExhibitor } from '../../../test/factories/entities';
import { buildHallWalks, orderTargets } from './walkingOrder';

function buildTarget(boothCode, x?, hallName = null) {
  const position = x === undefined ? null : { x, y: 0, source: 'pack' };
  return buildExhibitor({ boothCode, position, hallName, hallId: hallName });
}

const listBoothCodes = (targets) => targets.map(({ boothCode }) => boothCode);

test('uses natural booth order without coordinates, with unknown booths last', () => {
  const targets = ['B1', '', 'A10', 'A2'].map((code) => buildTarget(code));
  expect(listBoothCodes(orderTargets(targets, null))).toEqual(['A2', 'A10', 'B1', '']);
});

test('skips the nearest target when that shortens the path', () => {
  const targets = [buildTarget('A1', 110), buildTarget('A2', 80), buildTarget('A3', 200)];
  expect(listBoothCodes(orderTargets(targets, { x: 100, y: 0 }))).toEqual(['A2', 'A1', 'A3']);
});

test('puts targets that have no position after the path', () => {
  const targets = [buildTarget('A1'), buildTarget('B1', 10)];
  expect(listBoothCodes(orderTargets(targets, null))).toEqual(['B1', 'A1']);
});

test('returns each target once, with those of a shared booth consecutive', () => {
  const point = fc.record({ x: fc.nat(5), y: fc.nat(5) });
  const targetList = fc.array(fc.record({ boothCode: fc.string(), position: fc.option(point) }));
  fc.assert(
    fc.property(targetList, fc.option(point), (targets, start) => {
      const orderedTargets = orderTargets(targets, start);
      const keys = orderedTargets.map(({ position }) => JSON.stringify(position));
      expect(orderedTargets).toHaveLength(targets.length);
      expect(new Set(orderedTargets)).toEqual(new Set(targets));
      expect(keys.filter((key, index) => key !== keys[index - 1])).toEqual([...new Set(keys)]);
    }),
  );
});

test('orders halls from the most recently visited one, then by name', () => {
  const targets = [null, '10', '2', '3'].map((hallName) => buildTarget('A1', 0, hallName));
  const walks = buildHallWalks(targets, [buildTarget('A2', 0, '3'), buildTarget('A2', 0, '10')]);
  expect(walks.map(({ hallId }) => hallId)).toEqual(['3', '2', '10', null]);
});

test('starts at the latest visited booth of the same hall that has a position', () => {
  const targets = [buildTarget('A1', 10, '1'), buildTarget('A9', 90, '1')];
  const visited = [
    buildTarget('C1', 0, '2'),
    buildTarget('B1', undefined, '1'),
    buildTarget('B9', 95, '1'),
  ];
  expect(listBoothCodes(buildHallWalks(targets, visited)[0].targets)).toEqual(['A9', 'A1']);
});
