import fc from 'fast-check';
import { WaveFile } from 'wavefile';

import { decodeSampleRate, decodeSamples, encodeSamples, encodeWavHeader } from './wav';

test('an independent reader decodes the encoded rate and samples', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(16_000, 44_100, 48_000),
      fc.int16Array({ minLength: 1 }),
      (sampleRate, samples) => {
        const header = encodeWavHeader(sampleRate, samples.length);
        const wav = new WaveFile(Uint8Array.from([...header, ...encodeSamples(samples)]));

        expect(wav.fmt).toMatchObject({ sampleRate, numChannels: 1, bitsPerSample: 16 });
        expect([...wav.getSamples()]).toEqual([...samples]);
        expect(decodeSampleRate(header)).toBe(sampleRate);
      },
    ),
  );
});

test('decodes samples at an odd offset and drops a partial sample', () => {
  expect([...decodeSamples(Uint8Array.of(9, 1, 0, 255, 255, 7).subarray(1))]).toEqual([1, -1]);
});

test.each([
  ['truncated', encodeWavHeader(16_000, 0).subarray(0, 30)],
  ['zeroed', new Uint8Array(44)],
])('a %s header has no sample rate', (_, header) => {
  expect(decodeSampleRate(header)).toBeNull();
});
