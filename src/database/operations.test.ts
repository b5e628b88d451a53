import { Q } from '@nozbe/watermelondb';
import fc from 'fast-check';

import { createTestDatabase, rejectWrites } from '../../test/createTestDatabase';
import { buildExhibitor, buildHall, buildShow } from '../../test/factories/entities';
import { createTestExhibitor, createTestShow } from '../../test/factories/records';
import { getExhibitor, updateExhibitor } from './exhibitors';
import { prepareCreate, prepareDelete, prepareUpdate } from './operations';
import { countEntities } from './queries';
import { getShow, getShows, updateShow } from './shows';
import { exhibitorsTable, hallsTable, showsTable } from './tables';
import { writeOperations } from './writers';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

test('reads back every field type unchanged', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('007', '1e3', 'null', "'; drop table exhibitors; --"),
  );
  const fields = fc.record({
    name: text,
    localName: fc.option(text),
    categories: fc.array(text),
    isTarget: fc.boolean(),
    position: fc.option(fc.record({ x: fc.nat(), y: fc.nat(), source: fc.constant('pack') })),
  });

  await fc.assert(
    fc.asyncProperty(fields, async (overrides) => {
      const exhibitor = await createTestExhibitor(database, overrides);
      expect(await getExhibitor(database, exhibitor.id)).toEqual(exhibitor);
    }),
  );
});

describe.each([
  ['update', (show) => prepareUpdate(showsTable, { ...show, name: 'Uncommitted' })],
  ['delete', (show) => prepareDelete(showsTable, show.id)],
])('after a failed batch that contained one %s', (_type, prepareOperation) => {
  let show;
  beforeEach(async () => {
    show = await createTestShow(database);
    await rejectWrites(database, 'insert', 'halls');
    const operations = [prepareOperation(show), prepareCreate(hallsTable, buildHall())];
    await expect(writeOperations(database, operations)).rejects.toBeDefined();
  });

  test('the row is unchanged', async () => {
    expect(await getShow(database, show.id)).toEqual(show);
  });

  test('a later update stores only its own change', async () => {
    await updateShow(database, show.id, { city: 'Osaka' });

    expect(await getShow(database, show.id)).toEqual({ ...show, city: 'Osaka' });
  });

  test('the row can be deleted', async () => {
    await writeOperations(database, [prepareDelete(showsTable, show.id)]);

    expect(await getShow(database, show.id)).toBeNull();
  });
});

test('commits nothing when a batch updates a missing row', async () => {
  const operations = [
    prepareCreate(showsTable, buildShow()),
    prepareUpdate(showsTable, buildShow()),
  ];

  await expect(writeOperations(database, operations)).rejects.toThrow('does not exist');

  expect(await getShows(database)).toEqual([]);
});

test('rejects a batch that changes one row twice', async () => {
  const operation = prepareUpdate(showsTable, await createTestShow(database));

  await expect(writeOperations(database, [operation, operation])).rejects.toThrow('more than once');
});

test('updates more rows than one id query holds', async () => {
  const exhibitors = Array.from({ length: 2001 }, () => buildExhibitor());
  await writeOperations(
    database,
    exhibitors.map((exhibitor) => prepareCreate(exhibitorsTable, exhibitor)),
  );

  await writeOperations(
    database,
    exhibitors.map((exhibitor) =>
      prepareUpdate(exhibitorsTable, { ...exhibitor, note: 'Updated' }),
    ),
  );

  expect(await countEntities(database, exhibitorsTable, Q.where('note', 'Updated'))).toBe(2001);
});

test('keeps both of two concurrent updates', async () => {
  const { id } = await createTestExhibitor(database);
  const appendNote = (text) => updateExhibitor(database, id, ({ note }) => ({ note: note + text }));

  await Promise.all([appendNote('a'), appendNote('b')]);

  expect((await getExhibitor(database, id)).note).toBe('ab');
});

test('keeps a field whose change is undefined', async () => {
  const show = await createTestShow(database);

  await updateShow(database, show.id, { name: undefined, city: null });

  expect(await getShow(database, show.id)).toEqual({ ...show, city: null });
});

test('does not recreate a deleted row on update', async () => {
  await updateShow(database, 'deleted', { name: 'Renamed' });

  expect(await getShows(database)).toEqual([]);
});

test('recomputes derived columns on update', async () => {
  const { id } = await createTestExhibitor(database);

  await updateExhibitor(database, id, { name: 'Müller' });

  expect(
    await countEntities(database, exhibitorsTable, Q.where('search_text', Q.includes('muller'))),
  ).toBe(1);
});
