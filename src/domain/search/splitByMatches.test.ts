import fc from 'fast-check';

import { parseSearchTerms } from './searchQuery';
import { splitByMatches } from './splitByMatches';
import { convertToKeystrokes } from './transliterate';

test.each([
  ['Brückner Servotechnik', 'servo bruck', ['Brück', 'Servo']],
  ['Weiß GmbH', 'weiss', ['Weiß']],
  ['深圳市明川科技', '科技 深圳', ['深圳', '科技']],
  ['東京ｶﾞｽ', 'ガス', ['ｶﾞｽ']],
  ['東京ガス', 'カス', []],
  ['B-042', 'b042', ['B-042']],
  ['深圳市汇川技术有限公司', 'huichuan', ['汇川']],
  ['𠮷 TCL（重庆）', 'chongq', ['重庆']],
  ['㈜삼성전자', 'ㅅㅅㅈ', ['삼성전']],
  ['Servo Motors, 电机, モーター', '모터', ['Motors', '电机', 'モーター']],
  ['柴油发电机', '모터', []],
  ['Circuit Boards', '기판', ['Circuit Boards']],
])('marks the parts of %s that match %s', (text, query, expectedMatches) => {
  const segments = splitByMatches(text, parseSearchTerms(query));

  expect(segments.filter(({ isMatch }) => isMatch).map((segment) => segment.text)).toEqual(
    expectedMatches,
  );
});

test('marks the syllables that a keystroke term matches', () => {
  expect(splitByMatches('삼성전자', [convertToKeystrokes('삼서')])).toEqual([
    { text: '삼성', isMatch: true },
    { text: '전자', isMatch: false },
  ]);
});

test('segments concatenate to the original text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const segments = splitByMatches(text, parseSearchTerms(text.slice(1, 4)));

      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});
