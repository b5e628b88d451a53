import fc from 'fast-check';

import { getTimedSentences } from './timedSentences';

function getStartTimes(transcript, segmentTexts) {
  const segments = segmentTexts.map((text, index) => ({
    text,
    startMs: index * 1000,
    endMs: (index + 1) * 1000,
  }));
  return getTimedSentences({ transcript, segments, durationMs: 8000 }).map(
    ({ startMs }) => startMs,
  );
}

test.each([
  ['sentence segments', '起订量五十台。交期四周。', ['起订量五十台。', '交期四周。'], [0, 1000]],
  [
    'unpunctuated word segments',
    'It costs 1.5. Ships today.',
    ['It', 'costs', '1.5', 'Ships', 'today'],
    [0, 3000],
  ],
  ['one segment for two sentences', '你好。谢谢。', ['你好。谢谢。'], [0, 500]],
  ['no segments', '你好。谢谢。', [], [0, 4000]],
])('derives start times from %s', (_, transcript, segmentTexts, expectedTimes) => {
  expect(getStartTimes(transcript, segmentTexts)).toEqual(expectedTimes);
});

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', '价', '. ', '。', ' ', '\n', '- ', '1. ', '?'),
});

test('sentences concatenate to the transcript', () => {
  fc.assert(
    fc.property(textArbitrary, (transcript) => {
      const sentences = getTimedSentences({ transcript, segments: [], durationMs: 1000 });
      expect(sentences.map(({ text }) => text).join('')).toBe(transcript);
    }),
  );
});

test('start times never decrease when the transcript differs from its segments', () => {
  fc.assert(
    fc.property(textArbitrary, fc.array(textArbitrary), (transcript, segmentTexts) => {
      const startTimes = getStartTimes(transcript, segmentTexts);
      expect(startTimes).toEqual([...startTimes].sort((first, second) => first - second));
    }),
  );
});
