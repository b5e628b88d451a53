import fc from 'fast-check';

import { LANGUAGES } from '../language/language';
import { parseQuantities } from './parseQuantities';

test.each([
  ['zh', '两万三', 'count', 23_000, 23_000, null],
  ['zh', '一百零五', 'count', 105, 105, null],
  ['zh', '六块八毛五', 'money', 6.85, 6.85, 'CNY'],
  ['zh', '三到五万元', 'money', 30_000, 50_000, 'CNY'],
  ['zh', '十五六天', 'duration', 15, 16, 'day'],
  ['ja', '二ヶ月半', 'duration', 2.5, 2.5, 'month'],
  ['ja', '四割', 'percent', 40, 40, 'percent'],
  ['ko', '3만 4천', 'count', 34_000, 34_000, null],
  ['ko', '서너 달', 'duration', 3, 4, 'month'],
  ['en', '$7.5k', 'money', 7500, 7500, 'USD'],
  ['en', 'two weeks to a month', 'duration', 14, 30, 'day'],
] as const)('reads %s %s', (language, text, kind, min, max, unit) => {
  expect(parseQuantities(text, language)).toEqual([
    { kind, min, max, unit, startIndex: 0, endIndex: text.length },
  ]);
});

test.each([
  ['zh', '一般十几天'],
  ['ja', '4月8日'],
  ['ko', '사장님을 만나서'],
  ['en', 'IP54, three fifty'],
] as const)('reads no quantity in %s %s', (language, text) => {
  expect(parseQuantities(text, language)).toEqual([]);
});

test('reads any formatted price in every language', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      fc.constantFrom(...LANGUAGES),
      (cents, language) => {
        const text = `€${(cents / 100).toLocaleString('en-US')}`;
        expect(parseQuantities(text, language)).toMatchObject([{ min: cents / 100, unit: 'EUR' }]);
      },
    ),
  );
});
