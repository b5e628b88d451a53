import { detectScriptLanguage } from './detectScriptLanguage';

test.each([
  ['苏州明川精密电机有限公司', 'zh'],
  ['北原サーボ', 'ja'],
  ['北原電機株式会社', 'ja'],
  ['(株)대한모션', 'ko'],
  ['Brückner GmbH', undefined],
])('detects the language of %s as %s', (text, expectedLanguage) => {
  expect(detectScriptLanguage(text)).toBe(expectedLanguage);
});
