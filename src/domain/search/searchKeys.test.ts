import fc from 'fast-check';

import { buildSearchText, buildSortKey, normalizeSearchText, parseSearchTerms } from './searchKeys';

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

test('splits a query into distinct terms and drops punctuation', () => {
  expect(parseSearchTerms(' 深圳　科技 & Servo servo')).toEqual(['深圳', '科技', 'servo']);
});

test('separates fields in the search text', () => {
  const searchText = buildSearchText({
    name: 'Hengli Servo',
    localName: '恒力伺服',
    boothCode: 'B-042',
    categories: ['Motors', 'Drives'],
    country: 'China',
  });

  expect(searchText).toBe('hengliservo 恒力伺服 b042 motors drives china');
});

test('sorts names regardless of case, accents and leading punctuation', () => {
  const sortKeys = ['Zeta', 'Éclair', '"Best"', 'abb'].map((name) => buildSortKey({ name }));

  expect(sortKeys.sort()).toEqual(['abb', 'best', 'eclair', 'zeta']);
});

test('every name matches itself as a query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      const searchText = buildSearchText({
        name,
        localName: null,
        boothCode: '',
        categories: [],
        country: null,
      });

      expect(parseSearchTerms(name).filter((term) => !searchText.includes(term))).toEqual([]);
    }),
  );
});
