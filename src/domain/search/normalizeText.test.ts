import { normalizeSearchText } from './normalizeText';

test.each([
  ['case', 'SERVO', 'servo'],
  ['accents', 'Brückner Électronique', 'brucknerelectronique'],
  ['letters without a decomposition', 'Strøm Łódź Weiß', 'stromlodzweiss'],
  ['full-width characters', 'ＡＢＢ１２', 'abb12'],
  ['half-width kana', 'ｶﾞｽ', 'ガス'],
  ['booth punctuation', 'B-04.2', 'b042'],
])('normalizes %s', (_description, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each(['ガス', 'モーター', '삼성전자', '汇川'])('preserves %s', (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
