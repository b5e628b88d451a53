import { detectFontLanguage } from './typography';

test.each([
  ['苏州明川精密电机', 'zh'],
  ['北原サーボ株式会社', 'ja'],
  ['苏州明川 방문 중', undefined],
  ['Brückner GmbH', undefined],
])('detects the font language of "%s" as %s', (text, expectedLanguage) => {
  expect(detectFontLanguage(text)).toBe(expectedLanguage);
});
