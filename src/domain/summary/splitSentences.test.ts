import fc from 'fast-check';

import { splitSentences } from './splitSentences';

test.each([
  ['MOQ is 50. Is that OK? Great!', ['MOQ is 50.', 'Is that OK?', 'Great!']],
  ['起订量五十台。交期四周！', ['起订量五十台。', '交期四周！']],
  ['- Ask for CAD\n\n2) Compare prices', ['Ask for CAD', 'Compare prices']],
  ['No. We only export.', ['No.', 'We only export.']],
])('splits %j', (text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences);
});

test.each([
  'It costs 3.50 dollars.',
  'Mr. Li of Hengli Co. Ltd. quoted approx. 860 for model No. 5.',
  '2027. 3. 22. 견적 회신',
  '-20 °C is the limit.',
])('keeps %j as one sentence', (text) => {
  expect(splitSentences(text)).toEqual([text]);
});

test('preserves every letter in order', () => {
  const getLetters = (text) => text.replace(/\P{L}/gu, '');
  const characters = fc.constantFrom(...'ab가中1 .?。\n-');
  fc.assert(
    fc.property(fc.string({ unit: characters, maxLength: 60 }), (text) => {
      expect(getLetters(splitSentences(text).join(''))).toBe(getLetters(text));
    }),
  );
});
