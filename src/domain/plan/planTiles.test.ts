import fc from 'fast-check';

import { listDownsampleFactors, listLevelTiles } from './planTiles';

test.each([
  [2048, []],
  [2049, [1]],
  [8000, [1, 2]],
])('a plan %i px wide has the tile levels %j', (widthPx, expectedFactors) => {
  expect(listDownsampleFactors({ widthPx, heightPx: 1000 })).toEqual(expectedFactors);
});

test('the tiles of a level have the area of the plan', () => {
  const edge = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(edge, edge, fc.constantFrom(1, 2, 4), (widthPx, heightPx, factor) => {
      const tiles = listLevelTiles({ widthPx, heightPx }, factor);
      expect(tiles.reduce((area, tile) => area + tile.widthPx * tile.heightPx, 0)).toBe(
        widthPx * heightPx,
      );
    }),
  );
});
