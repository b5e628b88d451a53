import { createTestContext } from '../../test/createTestContext';
import { createTestExhibitor, createTestHall } from '../../test/factories/records';
import { getShowExhibitors } from './exhibitors';
import { setBoothPosition } from './floorPlan';

const NEW_POSITION = { x: 30, y: 40, source: 'manual' };

/** Creates one exhibitor per element of `overrides`, positions the first and returns them all. */
async function positionFirstExhibitor(...overrides) {
  const { database } = await createTestContext();
  const hall = await createTestHall(database);
  const [first] = await Promise.all(
    overrides.map((fields, index) =>
      createTestExhibitor(database, { showId: hall.showId, name: `Company ${index}`, ...fields }),
    ),
  );
  await setBoothPosition(database, first.id, hall, NEW_POSITION);
  return getShowExhibitors(database, hall.showId);
}

test('assigns the hall to an exhibitor that has none', async () => {
  expect(await positionFirstExhibitor({ hallId: null, hallName: null })).toMatchObject([
    { hallName: 'Hall 1', position: NEW_POSITION },
  ]);
});

test('positions every exhibitor of the booth and no other', async () => {
  const exhibitors = await positionFirstExhibitor(
    { boothCode: 'A1' },
    { boothCode: 'A1' },
    { boothCode: 'A2' },
  );

  expect(exhibitors.map(({ position }) => position)).toEqual([NEW_POSITION, NEW_POSITION, null]);
});

test.each(['', 'TBD'])('does not treat boothCode %j as a shared booth', async (boothCode) => {
  const [, other] = await positionFirstExhibitor({ boothCode }, { boothCode });

  expect(other.position).toBeNull();
});

test('keeps a different position that has the same booth code', async () => {
  const position = { x: 1, y: 2, source: 'pack' };

  const [, other] = await positionFirstExhibitor(
    { boothCode: 'A1' },
    { boothCode: 'A1', position },
  );

  expect(other.position).toEqual(position);
});
