import fc from 'fast-check';

import { splitScriptRuns } from './scriptRuns';

test('marks a Chinese name inside Korean text', () => {
  expect(splitScriptRuns('업체 苏州精密 방문', 'ko')).toEqual([
    { text: '업체 ' },
    { text: '苏州精密', language: 'zh' },
    { text: ' 방문' },
  ]);
});

test('infers Japanese for every run when one has kana', () => {
  expect(splitScriptRuns('納期は4週間').map(({ language }) => language)).toEqual([
    'ja',
    undefined,
    'ja',
  ]);
});

test('prefers the declared language', () => {
  expect(splitScriptRuns('直角', 'ja')).toEqual([{ text: '直角', language: 'ja' }]);
});

test('loses no character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(
        splitScriptRuns(text)
          .map((run) => run.text)
          .join(''),
      ).toBe(text);
    }),
  );
});
