import fc from 'fast-check';

import { calculatePhotoEdgePx } from './photoResolution';

test.each([
  [0, 600],
  [300, 600],
  [1200, 300],
  [2700, 200],
])('gives each of %i photos an edge of %i px', (photoCount, expectedEdgePx) => {
  expect(calculatePhotoEdgePx(photoCount)).toBe(expectedEdgePx);
});

test('bounds the total pixel count', () => {
  fc.assert(
    fc.property(fc.nat(100_000), (photoCount) => {
      const totalPixelCount = photoCount * calculatePhotoEdgePx(photoCount) ** 2;
      expect(totalPixelCount).toBeLessThanOrEqual(300 * 600 ** 2);
    }),
  );
});
