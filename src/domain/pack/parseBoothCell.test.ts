import { parseBoothCell } from './parseBoothCell';

test.each([
  ['Hall 17, Stand F60', 'Hall 17', 'F60'],
  ['Halle 4.1 | A10', 'Halle 4.1', 'A10'],
  ['Hall 5/B20', 'Hall 5', 'B20'],
  ['Hall A Booth #012', 'Hall A', '012'],
  ['Stand F60, Hall 17', 'Hall 17', 'F60'],
  ['F60 (Hall 17)', 'Hall 17', 'F60'],
  ['Open-air site, Stand P36', 'Open-air site', 'P36'],
  ['3号馆 A12', '3号馆', 'A12'],
  ['A홀 101', 'A홀', '101'],
  ['東1ホール 12-34', '東1ホール', '12-34'],
  ['[E1]0001', 'E1', '0001'],
  ['Hall 3', 'Hall 3', ''],
  ['Booth No. N12', null, 'N12'],
  ['Stand N-12', null, 'N-12'],
  ['3069; 3077', null, '3069; 3077'],
  ['Standard Suite 2', null, 'Standard Suite 2'],
])('splits %s', (cell, hall, booth) => {
  expect(parseBoothCell(cell, null)).toEqual({ hall, booth });
});

test('prefers the hall column when the cell names the same hall', () => {
  expect(parseBoothCell('Hall 17, Stand F60', '17')).toEqual({ hall: '17', booth: 'F60' });
});

test('keeps the whole cell when it names a different hall', () => {
  expect(parseBoothCell('Hall 17, F60', '1')).toEqual({ hall: '1', booth: 'Hall 17, F60' });
});
