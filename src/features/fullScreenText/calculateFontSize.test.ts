import { calculateFontSize, MIN_FONT_SIZE } from './calculateFontSize';

const QUESTION = '起订量和单价是多少？';
const AREA = 360 * 400;

test('a longer text has a smaller font size', () => {
  expect(calculateFontSize(QUESTION.repeat(4), 'zh', AREA)).toBeLessThan(
    calculateFontSize(QUESTION, 'zh', AREA),
  );
});

test('a text that cannot fit keeps the minimum font size', () => {
  expect(calculateFontSize(QUESTION.repeat(100), 'zh', AREA)).toBe(MIN_FONT_SIZE);
});
