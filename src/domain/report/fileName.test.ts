import fc from 'fast-check';

import { createFileName } from './fileName';

test('keeps Korean words and replaces path separators', () => {
  expect(createFileName('../상하이/자동화: 출장 보고서', 'pdf')).toBe(
    '상하이 자동화 출장 보고서.pdf',
  );
});

test('returns a visible name without reserved characters for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (title) => {
      expect(createFileName(title, 'pdf')).toMatch(/^(?![. ])[^\\/:*?"<>|\p{Cc}]+\.pdf$/u);
    }),
  );
});

test('stays within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('𠮷'.repeat(200), 'docx'))).toBeLessThanOrEqual(255);
});
