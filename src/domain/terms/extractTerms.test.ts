import fc from 'fast-check';

import { LANGUAGES } from '../language/language';
import { extractTerms } from './extractTerms';

test.each([
  ['zh', '三十天交货一年质保六百个起订', ['leadTime 30 day', 'warranty 1 year', 'moq 600']],
  ['zh', '交期四十五天，哦不对，是三十五天', ['leadTime 35 day']],
  ['zh', '我们有CE和FCC，UL还在申请', ['CE', 'FCC']],
  ['zh', '能不能做到三块钱一个', []],
  ['ja', '金型費は別途80万円かかります', ['toolingCost 800000 JPY']],
  ['ja', '他社さんは1個200円くらいです', []],
  ['ko', '계약금 40% 잔금 60%입니다', ['deposit 40 percent']],
  ['ko', '한 달에 5만 개 생산합니다', []],
  ['en', 'Samples are $25 each, shipping is $40.', ['sampleCost 25 USD']],
  ['en', "We don't do DDP, only EXW or FOB.", ['EXW', 'FOB']],
  ['en', 'The quote is valid for 30 days.', []],
  ['zh', '六块一个，两百个就是一千二百块', ['unitPrice 6 CNY']],
  ['zh', '袜子二十打起订', ['moq 240']],
  ['zh', '小单要全额预付', ['deposit 100 percent']],
  ['zh', '不需要全款预付', []],
  ['ja', '20本で9万円になります', []],
  ['ja', '単価は300本で90円です', ['unitPrice 90 JPY']],
  ['ja', '納期の確認に3日かかります', []],
  ['ja', '50枚単位で、最小400枚です', ['moq 400']],
  ['ko', '금형비는 2억 5천입니다', ['toolingCost 250000000']],
  ['ko', '오십 대 미만은 어렵습니다', ['moq 50']],
  ['ko', '첫 거래는 전액 선입금입니다', ['deposit 100 percent']],
  ['en', 'The price is 70 euros per thousand.', []],
  ['en', "We don't require full payment in advance.", []],
  ['en', 'The warranty is two years and can be extended to five years.', ['warranty 2 year']],
] as const)('extracts the terms of %s %s', (language, text, expected) => {
  const terms = extractTerms({ text, language });
  expect(
    terms.map(({ kind, min, unit, code }) => code ?? [kind, min, unit].join(' ').trim()),
  ).toEqual(expected);
});

test('takes the kind of a bare answer from the question, and assumes no currency', () => {
  expect(
    extractTerms({
      text: 'Around 740.',
      language: 'en',
      questionTermKinds: ['unitPrice'],
      localCurrency: 'HKD',
    }),
  ).toMatchObject([{ kind: 'unitPrice', min: 740, unit: null, startIndex: 7, endIndex: 10 }]);
});

test('resolves 元 to the local currency', () => {
  expect(extractTerms({ text: '單價九十元', language: 'zh', localCurrency: 'TWD' })).toMatchObject([
    { min: 90, unit: 'TWD' },
  ]);
});

test('keeps the quantity break of each price', () => {
  expect(
    extractTerms({ text: '$5.20 for 500 pcs, $4.80 for 2000 pcs', language: 'en' }),
  ).toMatchObject([{ quantityBreak: 500 }, { quantityBreak: 2000 }]);
});

test('keeps the tax basis of each price', () => {
  expect(extractTerms({ text: '含税价十二块八，不含税十一块五', language: 'zh' })).toMatchObject([
    { taxBasis: 'included' },
    { taxBasis: 'excluded' },
  ]);
});

test('returns ordered spans inside the text and ordered bounds for any input', () => {
  const fragment = fc.constantFrom(
    ...'单价|MOQ|납기|納期|3|0|五|万|천|块|주|$|-|.|,| |to|CE|İ|😀|点|半'.split('|'),
  );
  fc.assert(
    fc.property(
      fc.string({ unit: fragment, maxLength: 30, size: 'max' }),
      fc.constantFrom(...LANGUAGES),
      (text, language) => {
        const terms = extractTerms({ text, language, questionTermKinds: ['unitPrice'] });
        const offsets = [
          0,
          ...terms.flatMap((term) => [term.startIndex, term.endIndex]),
          text.length,
        ];
        expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
        expect(terms.every(({ min, max }) => Number(min) <= Number(max))).toBe(true);
      },
    ),
  );
});
