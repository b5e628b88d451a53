import { read } from '@e965/xlsx';

import { MARKUP_TEXTS } from '../../../test/factories/markupTexts';
import { renderExcel } from './renderExcel';

async function renderCell(value) {
  const bytes = await renderExcel([{ name: '방문', rows: [['Header'], [value]] }]);
  return read(bytes).Sheets['방문'].A2;
}

test.each([...MARKUP_TEXTS, 'first\nsecond', '007', '2027-02-30'])(
  'writes %j as text',
  async (text) => {
    const { t: type, v: value, f: formula } = await renderCell(text);

    expect({ type, value, formula }).toEqual({ type: 's', value: text, formula: undefined });
  },
);

test('writes a number as a number, with its decimals displayed', async () => {
  expect(await renderCell(0.0035)).toMatchObject({ t: 'n', v: 0.0035, w: '0.0035' });
});

test('writes an ISO date as a date', async () => {
  expect(await renderCell('2027-03-16')).toMatchObject({ t: 'n', v: 46_462, w: '2027-03-16' });
});

test('removes control characters', async () => {
  expect((await renderCell('a\u0000b\u001bc')).v).toBe('abc');
});

test('truncates text at Excel’s cell limit', async () => {
  expect((await renderCell('a'.repeat(40_000))).v).toBe(`${'a'.repeat(32_766)}…`);
});
