import fc from 'fast-check';

import { getVisibleRegion } from './viewport';
import { selectVisibleTiles } from './viewportTiles';

const PIXEL_RATIO = 3;
const BYTES_PER_PIXEL = 4;
const originArbitrary = fc.record({ x: fc.nat(7999), y: fc.nat(5999) });

function selectTiles({ x, y }, scale) {
  const region = getVisibleRegion(
    { x: -x * scale, y: -y * scale, scale },
    { width: 430, height: 800 },
    0,
  );
  return selectVisibleTiles({ widthPx: 8000, heightPx: 6000 }, region, scale * PIXEL_RATIO);
}

test('selects only the overview for a fitted plan', () => {
  expect(selectTiles({ x: 0, y: 0 }, 0.05)).toMatchObject([{ widthPx: 8000, heightPx: 6000 }]);
});

test('selects full-resolution tiles anywhere on a zoomed plan', () => {
  fc.assert(
    fc.property(originArbitrary, fc.double({ min: 0.4, max: 2, noNaN: true }), (origin, scale) => {
      expect(selectTiles(origin, scale).at(-1).downsampleFactor).toBe(1);
    }),
  );
});

test('decodes at most 64 MiB of an 8000 x 6000 plan', () => {
  fc.assert(
    fc.property(originArbitrary, fc.integer({ min: 4, max: 200 }), (origin, scalePercent) => {
      const pixelCount = selectTiles(origin, scalePercent / 100).reduce(
        (sum, tile) => sum + (tile.widthPx * tile.heightPx) / tile.downsampleFactor ** 2,
        0,
      );
      expect(pixelCount * BYTES_PER_PIXEL).toBeLessThanOrEqual(64 * 2 ** 20);
    }),
    { examples: [[{ x: 0, y: 0 }, 17]] },
  );
});
