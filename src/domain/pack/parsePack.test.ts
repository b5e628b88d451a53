import fc from 'fast-check';
import Papa from 'papaparse';

import { buildPackJson, buildPlanBase64, PACK_SHOW } from '../../../test/factories/packs';
import { BYTES_PER_MEGABYTE, MAX_PLAN_MEGABYTES, MAX_ROW_COUNT } from './pack';
import { PackError } from './PackError';
import { parsePack } from './parsePack';

function parseContent(content, fileName = 'pack') {
  return parsePack(fileName, new Uint8Array(Buffer.from(content)));
}

async function getFailure(content, fileName?) {
  try {
    await parseContent(content, fileName);
    return null;
  } catch (error) {
    if (!(error instanceof PackError)) throw error;
    return { code: error.code, subject: error.details.subject, ...error.details.position };
  }
}

describe('JSON', () => {
  test('reads the show, the plan size and the booth position', async () => {
    expect(await parseContent(buildPackJson())).toMatchObject({
      show: PACK_SHOW,
      halls: [{ name: 'Hall 1', plan: { extension: 'png', widthPx: 800, heightPx: 600 } }],
      exhibitors: [{ name: 'Kita Gears', hallName: 'Hall 1', position: { x: 10, y: 20 } }],
    });
  });

  test.each(['utf8', 'utf16le'] as const)('accepts %s with a byte order mark', async (encoding) => {
    expect(
      (await parseContent(Buffer.from(`\ufeff${buildPackJson()}`, encoding))).show,
    ).toMatchObject(PACK_SHOW);
  });

  test.each([
    '2027.3.16',
    '2027/03/16',
    '2027. 3. 16.',
    '2027년 3월 16일',
    '2027年3月16日',
    '20270316',
    '2027-03-16T09:00:00+09:00',
    '16.03.2027',
    '3/16/2027',
    'March 16, 2027',
    '16-Mar-2027',
  ])('reads the date %s', async (startDate) => {
    const pack = await parseContent(buildPackJson({ show: { ...PACK_SHOW, startDate } }));
    expect(pack.show.startDate).toBe('2027-03-16');
  });

  test.each(['03/04/2027', '27.03.16'])(
    'names the field of the ambiguous date %s',
    async (endDate) => {
      const failure = await getFailure(buildPackJson({ show: { ...PACK_SHOW, endDate } }));
      expect(failure).toMatchObject({ code: 'ambiguousDate', subject: 'endDate' });
    },
  );

  test('skips and counts rows without a name', async () => {
    const exhibitors = [{ name: 'A' }, { name: ' ' }, { name: null }, { booth: 'B2' }, null];
    expect(await parseContent(buildPackJson({ exhibitors }))).toMatchObject({
      exhibitors: [{ name: 'A' }],
      skippedRowCount: 4,
    });
  });

  test('combines rows with the same name, hall and booth', async () => {
    const exhibitors = [
      { name: 'Acme', booth: 101, categories: ['Motors'] },
      { name: 'ACME', booth: '101', categories: ['Drives'], country: 'Japan' },
      { name: 'Acme', booth: '102' },
    ];
    expect((await parseContent(buildPackJson({ exhibitors }))).exhibitors).toMatchObject([
      { boothCode: '101', categories: ['Motors', 'Drives'], country: 'Japan' },
      { boothCode: '102' },
    ]);
  });

  test.each([{ x: 10 }, { y: 5 }])('imports coordinates %j as no position', async (coordinates) => {
    const pack = await parseContent(buildPackJson({ exhibitors: [{ name: 'A', ...coordinates }] }));
    expect(pack.exhibitors[0].position).toBeNull();
  });

  test('accepts a plan as a line-wrapped data URI', async () => {
    const planImageBase64 = `data:image/png;base64,${buildPlanBase64().replace(/.{16}/g, '$&\n')}`;
    expect(
      (await parseContent(buildPackJson({ halls: [{ id: 'h1', planImageBase64 }] }))).halls[0].plan
        .widthPx,
    ).toBe(800);
  });

  test('rejects a plan one byte over the limit', async () => {
    const planImageBase64 = buildPlanBase64(800, 600, MAX_PLAN_MEGABYTES * BYTES_PER_MEGABYTE + 1);
    expect(
      await getFailure(buildPackJson({ halls: [{ name: 'East', planImageBase64 }] })),
    ).toMatchObject({ code: 'planTooLarge', subject: 'East' });
  });

  test.each([
    ['a missing comma', '{\n  "a": 1\n  "b": 2\n}', 3, 3],
    ['a trailing comma', '{\r\n"a": 1,\r\n}', 3, 1],
    ['a comment', '{ // show\n}', 1, 3],
    ['an empty file', '', 1, 1],
    ['truncation inside a character', Buffer.from('{"a": "电机').subarray(0, -1), 1, 7],
  ])('locates %s', async (_description, content, line, column) => {
    expect(await getFailure(content, 'pack.json')).toMatchObject({
      code: 'invalidJson',
      line,
      column,
    });
  });

  test.each([
    [{ show: undefined }, { code: 'missingShowName', line: 1 }],
    [{ show: { ...PACK_SHOW, name: ' ' } }, { code: 'missingShowName', line: 3, column: 13 }],
    [
      { show: { ...PACK_SHOW, startDate: '2027-02-30' } },
      { code: 'invalidDate', subject: 'startDate', line: 4 },
    ],
    [{ show: { ...PACK_SHOW, endDate: '2027-05-11' } }, { code: 'reversedDates', line: 5 }],
    [{ halls: [{ id: 'a' }, { id: 'A' }] }, { code: 'duplicateHall' }],
    [{ halls: [{ id: 'a', planImageBase64: '***' }] }, { code: 'invalidPlan' }],
    [{ halls: [{ id: 'a', planImageBase64: 'bm90IGFuIGltYWdl' }] }, { code: 'invalidPlan' }],
    [{ exhibitors: [{ booth: 'A1' }] }, { code: 'noExhibitors' }],
    [{ exhibitors: ['Acme'] }, { code: 'invalidValue', subject: 'exhibitors' }],
    [
      { exhibitors: [{ name: 'A', x: 'left' }] },
      { code: 'invalidValue', subject: 'x', line: 18, column: 12 },
    ],
  ])('rejects %j', async (overrides, expectedFailure) => {
    expect(await getFailure(buildPackJson(overrides))).toMatchObject(expectedFailure);
  });

  test('fails only with PackError, whatever the field values', async () => {
    const value = fc.jsonValue({ maxDepth: 2 });
    const row = fc.dictionary(
      fc.constantFrom('id', 'name', 'x', 'hall', 'categories', 'planImageBase64'),
      value,
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('show', 'halls', 'exhibitors'),
        fc.oneof(value, fc.array(row)),
        async (key, content) => {
          await expect(getFailure(buildPackJson({ [key]: content }))).resolves.toBeDefined();
        },
      ),
    );
  });
});

describe('CSV', () => {
  test.each([',', ';', '\t'])('reads columns in any order with delimiter %j', async (delimiter) => {
    const text = Papa.unparse(
      [
        ['Booth', ' NAME ', 'hall', 'categories'],
        ['007', 'Acme, Inc.', '1.10', 'Motors; Drives'],
      ],
      { delimiter },
    );
    expect(await parseContent(`${text}\n\n`)).toMatchObject({
      show: null,
      halls: [{ name: '1.10' }],
      exhibitors: [{ name: 'Acme, Inc.', boothCode: '007', categories: ['Motors', 'Drives'] }],
      skippedRowCount: 0,
    });
  });

  test.each(['Müller GmbH', '삼성', '汇川', 'モーター'])(
    'reads the UTF-8 name %s',
    async (name) => {
      expect((await parseContent(`name\n${name}\n`)).exhibitors[0].name).toBe(name);
    },
  );

  test.each([
    ['name,booth\nA,1\nB,"2\nC,3', { code: 'invalidQuotes', line: 3, column: 3 }],
    ['name,booth\n"A\nB",1\n\nAcme Co., Ltd.,2', { code: 'tooManyCells', line: 5, column: 3 }],
    ['name,x,y\r\nA,1,2\r\nB,3,top', { code: 'invalidValue', subject: 'y', line: 3, column: 3 }],
    ['booth,hall\n1,2', { code: 'missingNameColumn' }],
    ['name,booth\n', { code: 'noExhibitors' }],
    ['', { code: 'noExhibitors' }],
    ['%PDF-1.7', { code: 'unsupportedFormat' }],
    ['PK\x03\x04\x14\x00', { code: 'unreadableWorkbook' }],
  ])('rejects %j', async (text, expectedFailure) => {
    expect(await getFailure(text)).toMatchObject(expectedFailure);
  });

  test.each([200, 6000])('reads one UTF-8 name after %i ASCII rows', async (rowCount) => {
    const asciiRows = 'The international trading and engineering of the nation\n'.repeat(rowCount);
    expect((await parseContent(`name\n${asciiRows}Müller`)).exhibitors[1].name).toBe('Müller');
  });

  test('rejects one row over the limit', async () => {
    expect((await getFailure(`name\n${'A\n'.repeat(MAX_ROW_COUNT + 1)}`)).code).toBe('tooManyRows');
  });

  test('preserves names that contain delimiters and quotes', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.stringMatching(/^[a-z,;"|=]{1,12}$/), { minLength: 1 }),
        async (names) => {
          const text = Papa.unparse(names.map((name, booth) => ({ name, booth })));
          expect((await parseContent(text)).exhibitors.map(({ name }) => name)).toEqual(names);
        },
      ),
    );
  });
});

test('fails only with PackError on arbitrary bytes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uint8Array(),
      fc.constantFrom('a.json', 'a.csv'),
      async (bytes, fileName) => {
        expect(await getFailure(bytes, fileName)).not.toBeNull();
      },
    ),
  );
});
