import fc from 'fast-check';

import { parseSearchTerms } from './searchKeys';
import { splitByMatches } from './splitByMatches';

test.each([
  ['Brückner Servotechnik', 'servo bruck', ['Brück', 'Servo']],
  ['Weiß GmbH', 'weiss', ['Weiß']],
  ['深圳市明川科技', '科技 深圳', ['深圳', '科技']],
  ['東京ｶﾞｽ', 'ガス', ['ｶﾞｽ']],
  ['東京ガス', 'カス', []],
])('marks the parts of %s that match %s', (text, query, expectedMatches) => {
  const segments = splitByMatches(text, parseSearchTerms(query));

  expect(segments.filter(({ isMatch }) => isMatch).map((segment) => segment.text)).toEqual(
    expectedMatches,
  );
});

test('segments concatenate to the original text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const segments = splitByMatches(text, parseSearchTerms(text.slice(1, 4)));

      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});
