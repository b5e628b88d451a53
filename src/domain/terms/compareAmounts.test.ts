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
