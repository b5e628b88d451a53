import { utils, write } from '@e965/xlsx';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';

import { detectTableSettings } from '../table/detectTableSettings';
import { listColumns } from '../table/listColumns';
import { buildTablePack } from './buildTablePack';
import { readPackSource } from './readPackSource';

const ACME = { name: 'Acme', boothCode: 'A1' };
const KITA = { name: 'Kita', boothCode: 'B2' };
const HEADER = ['Company', 'Booth'];

function readTable(content, options?) {
  return readPackSource('list', new Uint8Array(Buffer.from(content)), options);
}

async function readExhibitors(content, options?) {
  const { table, settings } = await readTable(content, options);
  return (await buildTablePack(table, settings)).exhibitors;
}

function buildWorkbook(rowsBySheetName, { bookType = 'xlsx', mergedRanges = [] } = {}) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    const worksheet = {
      ...utils.aoa_to_sheet(rows),
      '!merges': mergedRanges.map(utils.decode_range),
    };
    utils.book_append_sheet(workbook, worksheet, name);
  }
  return write(workbook, { type: 'buffer', bookType });
}

describe('rows', () => {
  test.each([
    ['title rows', 'Exhibitors\nOsaka, May 12, 2027\n\nFirma;Stand\nAcme;A1;\nKita;B2;'],
    ['a bracketed title', '[2027] List\nCompany,Booth\nAcme,A1\nKita,B2'],
    ['a translated header row', '公司名称,展位号\nCompany,Booth\nAcme,A1\nKita,B2'],
    ['a repeated header', 'Company,Booth\nAcme,A1\nCompany,Booth\nKita,B2'],
    ['footers', 'Company,Booth\nAcme,A1\nKita,B2\nTotal: 2 exhibitors\n※ Subject to change\n====='],
    ['contact and id columns', 'Exhibitor ID,Name,Company,Booth\n1,Kim,Acme,A1\n2,Lee,Kita,B2'],
    ['no header', '1,Acme,A1\n2,Kita,B2'],
    ['an unknown header language', 'Yritys,Osasto\nAcme,A1\nKita,B2'],
    ['text formulas', 'Company,Booth\nAcme,="A1"\nKita,="B2"'],
    ['a JSON array', '[{"Company":"Acme","boothNo":"A1"},{"boothNo":"B2","Company":"Kita"}]'],
    ['JSON rows', '{"values":[["Company","Booth"],["Acme","A1"],["Kita","B2"]]}'],
  ])('reads a list with %s', async (_description, text) => {
    expect(await readExhibitors(text)).toMatchObject([ACME, KITA]);
  });

  test('reads nested values in wrapped JSON', async () => {
    const item = {
      name: 'Acme',
      booths: [{ number: 1 }, { number: 2 }],
      address: { country: 'Japan' },
      categories: [{ id: 7, name: 'Motors' }],
    };
    expect(await readExhibitors(JSON.stringify({ data: { items: [item] } }))).toMatchObject([
      { name: 'Acme', boothCode: '1; 2', country: 'Japan', categories: ['Motors'] },
    ]);
  });

  test('takes the hall from a section heading', async () => {
    expect(await readExhibitors('Company,Booth\nHall 1,\nAcme,A1\nHall 2,\nKita,B2')).toMatchObject(
      [{ hallName: 'Hall 1' }, { hallName: 'Hall 2' }],
    );
  });

  test('takes the first of several halls', async () => {
    expect(await readExhibitors('name,hall\nAcme,E1; E4')).toMatchObject([{ hallName: 'E1' }]);
  });

  test('keeps unquoted commas in a one-column list', async () => {
    expect(await readExhibitors('Company\nAcme Co., Ltd.\nKita, Inc.')).toMatchObject([
      { name: 'Acme Co., Ltd.' },
      { name: 'Kita, Inc.' },
    ]);
  });

  test.each(['NA', 'n/a', '-', 'TBD', '#REF!', '미정', 'Booth No. to follow'])(
    'reads %s as no booth',
    async (booth) => {
      expect(await readExhibitors(`name,booth\nAcme,${booth}`)).toMatchObject([{ boothCode: '' }]);
    },
  );

  test.each([
    'name_cn,name_en',
    '公司名称,英文名称',
    '업체명(국문),업체명(영문)',
    '公司名称,Company',
    'localName,name',
    '公司名称,\n中文,英文',
  ])('pairs the names under %j', async (header) => {
    expect(await readExhibitors(`${header}\n汇川,Inovance\n台达,`)).toMatchObject([
      { name: 'Inovance', localName: '汇川' },
      { name: '台达', localName: null },
    ]);
  });
});

describe('encodings', () => {
  test.each([
    ['euc-kr', '업체명,부스', '삼성전자'],
    ['gbk', '公司名称,展位号', '深圳市汇川技术'],
    ['big5', '公司名稱,攤位號碼', '台達電子工業股份有限公司'],
    ['shift_jis', '会社名,小間番号', '安川電機'],
  ])('detects %s', async (encoding, header, name) => {
    const bytes = createMultibyteEncoder(encoding)(`${header}\n${name},A1`);
    expect(await readExhibitors(bytes)).toMatchObject([{ name }]);
  });

  test('uses the selected encoding', async () => {
    const bytes = Buffer.from('name\nM\x9fller', 'latin1');
    expect(await readExhibitors(bytes, { encoding: 'macintosh' })).toMatchObject([
      { name: 'Müller' },
    ]);
  });
});

describe('workbooks', () => {
  test.each(['xlsx', 'xls', 'html'])('reads the %s format', async (bookType) => {
    const content = buildWorkbook({ List: [HEADER, ['삼성', '007']] }, { bookType });
    expect(await readExhibitors(content)).toMatchObject([{ name: '삼성', boothCode: '007' }]);
  });

  test.each([
    [7, '0000', '0007'],
    [1.1, 'General', '1.1'],
    [3, '0.0', '3.0'],
    [4691, '#,##0', '4691'],
  ])('reads %d in the format %s as %s', async (value, format, boothCode) => {
    const content = buildWorkbook({ List: [HEADER, ['Acme', { t: 'n', v: value, z: format }]] });
    expect(await readExhibitors(content)).toMatchObject([{ boothCode }]);
  });

  test('applies a merged booth cell to each of its rows', async () => {
    const content = buildWorkbook(
      { List: [HEADER, ['Acme', 'A1'], ['Kita']] },
      { mergedRanges: ['B2:B3'] },
    );
    expect(await readExhibitors(content)).toMatchObject([ACME, { name: 'Kita', boothCode: 'A1' }]);
  });

  test('selects the complete list among a cover and an excerpt', async () => {
    const content = buildWorkbook({
      Cover: [['Exhibitors'], ['Osaka']],
      Selection: [HEADER, ['Acme', 'A1']],
      All: [HEADER, ['Acme', 'A1'], ['Kita', 'B2']],
    });
    expect((await readTable(content)).settings.sheetIndex).toBe(2);
  });

  describe('with one sheet per hall', () => {
    const content = buildWorkbook({
      'Hall 1': [['Title'], HEADER, ['Acme', 'A1']],
      E2: [HEADER, ['Kita', 'B2']],
    });

    test('combines the sheets', async () => {
      expect(await readExhibitors(content)).toMatchObject([
        { ...ACME, hallName: 'Hall 1' },
        { ...KITA, hallName: 'E2' },
      ]);
    });

    test('reads only the selected sheet', async () => {
      const { table } = await readTable(content);
      expect((await buildTablePack(table, detectTableSettings(table, 1))).exhibitors).toMatchObject(
        [KITA],
      );
    });
  });
});

test('lists each column with its label and a value', async () => {
  const { table, settings } = await readTable('Title\nCompany,Notes\nAcme,\nKita,New');
  expect(listColumns(table, settings)).toEqual([
    { index: 0, label: 'Company', sample: 'Acme' },
    { index: 1, label: 'Notes', sample: 'New' },
  ]);
});

test('stops after the chunk in which the signal aborts', async () => {
  const { table, settings } = await readTable(`name\n${'Acme\n'.repeat(2000)}`);
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await expect(
    buildTablePack(table, settings, { signal: controller.signal, onProgress }),
  ).rejects.toThrow('aborted');

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
