import { hasAmountMismatch } from './compareAmounts';

test.each([
  ['两万三', '23,000', false],
  ['两万三', '20,003', true],
  ['六块八', '6.8위안', false],
  ['六块八', '6.8원', true],
  ['交期两周', '납기 14일', false],
  ['交期两周', '납기 두 달', true],
  ['起订量两百个', '최소 주문이 있습니다', true],
  ['这是一个新产品', '신제품입니다', false],
])('compares %s with %s', (original, translation, expected) => {
  expect(
    hasAmountMismatch({ original, sourceLanguage: 'zh', translation, targetLanguage: 'ko' }),
  ).toBe(expected);
});

test.each([
  ['三十多块', 'Over 30 yuan', false],
  ['三十多块', 'Over 300 yuan', true],
  ['两百多万元', 'More than 2 million yuan', false],
  ['打八五折', '15% off', false],
  ['四块二', 'Four twenty', false],
  ['2011年建厂', 'The factory opened in 2011', false],
  ['要半个月', 'It takes two weeks', false],
  ['要十五天', 'It takes 14 days', true],
  ['全款预付', 'You pay everything first', false],
  ['预付一半', '30% in advance', true],
])('compares %s with %s in both directions', (chinese, english, expected) => {
  expect([
    hasAmountMismatch({
      original: chinese,
      sourceLanguage: 'zh',
      translation: english,
      targetLanguage: 'en',
    }),
    hasAmountMismatch({
      original: english,
      sourceLanguage: 'en',
      translation: chinese,
      targetLanguage: 'zh',
    }),
  ]).toEqual([expected, expected]);
});
