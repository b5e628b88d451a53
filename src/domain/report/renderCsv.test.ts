import Papa from 'papaparse';

import { renderCsv } from './renderCsv';

test('starts with a byte order mark', () => {
  expect(renderCsv([['업체명']])).toBe('\uFEFF업체명');
});

test.each(['=SUM(A1)', '+86 21', '-5%', '@name', '=1+1\nsecond line'])(
  'writes %j as text',
  (text) => {
    expect(Papa.parse(renderCsv([[text, 'x']])).data).toEqual([[`'${text}`, 'x']]);
  },
);

test('writes a number without quotes', () => {
  expect(renderCsv([[4, null]])).toBe('\uFEFF4,');
});
