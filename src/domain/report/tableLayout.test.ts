import fc from 'fast-check';

import { calculateColumnFractions, paginateTable } from './tableLayout';

function createTable(rows) {
  return { type: 'table', header: ['Date', 'Action'], rows };
}

test('does not narrow a short column as its neighbour grows', () => {
  const [first, second] = [200, 2000].map((length) =>
    calculateColumnFractions(createTable([['2027-03-16', 'a'.repeat(length)]])),
  );

  expect(second).toEqual(first);
});

test('splits a table that is longer than a page', () => {
  expect(paginateTable(createTable(Array(50).fill(['2027-03-16', 'Call'])))).toHaveLength(2);
});

test('keeps every row, in order', () => {
  const row = fc.tuple(fc.string(), fc.lorem({ maxCount: 400, size: 'max' }));
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      expect(paginateTable(createTable(rows)).flatMap((table) => table.rows)).toEqual(rows);
    }),
    { numRuns: 30 },
  );
});
