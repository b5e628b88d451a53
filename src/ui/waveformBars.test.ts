import fc from 'fast-check';

import { getLatestLevels, resampleLevels } from './waveformBars';

test('resampling returns barCount values and preserves the peak', () => {
  const levelsArbitrary = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(levelsArbitrary, fc.integer({ min: 1, max: 100 }), (levels, barCount) => {
      const barLevels = resampleLevels(levels, barCount);

      expect(barLevels).toHaveLength(barCount);
      expect(Math.max(...barLevels)).toBe(Math.max(0, ...levels));
    }),
  );
});

test('resampling repeats levels when there are more bars than levels', () => {
  expect(resampleLevels([0.2, 0.8], 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
});

test('a live waveform pads a short history with leading zeros', () => {
  expect(getLatestLevels([0.5], 3)).toEqual([0, 0, 0.5]);
});

test('a live waveform drops the oldest levels', () => {
  expect(getLatestLevels([0.1, 0.2, 0.3], 2)).toEqual([0.2, 0.3]);
});
