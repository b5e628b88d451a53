import fc from 'fast-check';

import { planMerge } from './planMerge';

const MANUAL_POSITION = { x: 5, y: 6, source: 'manual' };

function buildRow(fields) {
  return {
    name: 'Acme',
    localName: null,
    boothCode: 'A01',
    hallName: null,
    position: null,
    country: null,
    categories: [],
    website: null,
    ...fields,
  };
}

function planRows(storedRows, importedRows) {
  const exhibitors = storedRows.map((fields, index) =>
    buildRow({ id: `stored${index}`, hallId: null, source: 'pack', ...fields }),
  );
  return planMerge(
    { showId: 'show', halls: [], exhibitors },
    { halls: [], exhibitors: importedRows.map(buildRow) },
    () => 'added',
  );
}

test('a moved booth keeps the target and note and clears a manual position', async () => {
  const plan = await planRows(
    [{ isTarget: true, note: 'MOQ?', position: MANUAL_POSITION }],
    [{ boothCode: 'B07' }],
  );
  expect(plan).toMatchObject({
    addedExhibitors: [],
    updatedExhibitors: [
      { id: 'stored0', boothCode: 'B07', position: null, isTarget: true, note: 'MOQ?' },
    ],
  });
});

test.each(['A01', ''])(
  'imported booth %p keeps the booth and its manual position',
  async (boothCode) => {
    const plan = await planRows([{ position: MANUAL_POSITION }], [{ boothCode, country: 'Japan' }]);
    expect(plan.updatedExhibitors).toMatchObject([{ boothCode: 'A01', position: MANUAL_POSITION }]);
  },
);

test.each([
  ['is stored twice', [{}, { boothCode: 'A02' }], [{ boothCode: 'B07' }]],
  ['is imported twice', [{}], [{ boothCode: 'B07' }, { boothCode: 'B08' }]],
  ['belongs to a manual exhibitor', [{ source: 'manual' }], [{ boothCode: 'B07' }]],
])('a name that %s does not move a booth', async (_description, storedRows, importedRows) => {
  expect(await planRows(storedRows, importedRows)).toMatchObject({
    addedExhibitors: importedRows,
    updatedExhibitors: [],
  });
});

test('a manual exhibitor only has its empty fields filled', async () => {
  const plan = await planRows(
    [{ source: 'manual', categories: ['Gears'] }],
    [{ name: 'ACME', categories: ['Other'], country: 'Japan' }],
  );
  expect(plan.updatedExhibitors).toMatchObject([
    { name: 'Acme', source: 'manual', categories: ['Gears'], country: 'Japan' },
  ]);
});

test('an exhibitor with only a local name gains its English name', async () => {
  const plan = await planRows([{ name: '华信' }], [{ name: 'Huaxin', localName: '华信' }]);
  expect(plan.updatedExhibitors).toMatchObject([{ name: 'Huaxin', localName: '华信' }]);
});

test('a row with only the local name keeps the English name', async () => {
  const plan = await planRows([{ name: 'Huaxin', localName: '华信' }], [{ name: '华信' }]);
  expect(plan).toMatchObject({ addedExhibitors: [], updatedExhibitors: [] });
});

test('merging the same rows a second time changes nothing', async () => {
  const rowsArbitrary = fc.uniqueArray(
    fc.record({
      name: fc.constantFrom('Acme', 'Kita', 'Minami'),
      boothCode: fc.constantFrom('', 'A01', 'B07'),
    }),
    { selector: ({ name, boothCode }) => name + boothCode },
  );
  await fc.assert(
    fc.asyncProperty(rowsArbitrary, rowsArbitrary, async (storedRows, importedRows) => {
      const { addedExhibitors, updatedExhibitors } = await planRows(storedRows, importedRows);
      const mergedRows = storedRows.map(
        (row, index) => updatedExhibitors.find(({ id }) => id === `stored${index}`) ?? row,
      );
      expect(await planRows([...mergedRows, ...addedExhibitors], importedRows)).toMatchObject({
        addedExhibitors: [],
        updatedExhibitors: [],
      });
    }),
  );
});
