import { createTestContext } from '../../test/createTestContext';
import { rejectWrites } from '../../test/createTestDatabase';
import { createTestHall, createTestShow } from '../../test/factories/records';
import { buildFormValues, exhibitorDetailsSchema } from '../domain/exhibitor/exhibitorDetails';
import { getExhibitor, updateExhibitor } from './exhibitors';
import { getShowHalls } from './halls';
import {
  createManualExhibitor,
  DuplicateExhibitorError,
  updateManualExhibitor,
} from './manualExhibitors';

const POSITION = { x: 10, y: 20, source: 'manual' };

let database;
let showId;
beforeEach(async () => {
  ({ database } = await createTestContext());
  showId = (await createTestShow(database)).id;
});

function buildDetails(overrides) {
  const fields = { name: "O'Neil 电机 100%", hallName: 'Hall 1', boothCode: 'A1', ...overrides };
  return exhibitorDetailsSchema.parse(buildFormValues(fields));
}

function addExhibitor(overrides = {}) {
  return createManualExhibitor(database, showId, buildDetails(overrides));
}

async function getHallNames() {
  return (await getShowHalls(database, showId)).map((hall) => hall.name);
}

test('reuses a hall whose name differs only in case and width', async () => {
  const hall = await createTestHall(database, { showId, name: 'Hall 1' });

  const exhibitor = await addExhibitor({ hallName: 'hall １' });

  expect(exhibitor).toMatchObject({ hallId: hall.id, hallName: 'Hall 1', source: 'manual' });
});

test('creates no hall when the exhibitor insert fails', async () => {
  await rejectWrites(database, 'insert', 'exhibitors');

  await expect(addExhibitor()).rejects.toBeDefined();

  expect(await getHallNames()).toEqual([]);
});

test.each(['Hall 1', null])('rejects a duplicate with hallName %s', async (hallName) => {
  await addExhibitor({ hallName });

  await expect(addExhibitor({ hallName, boothCode: 'a1' })).rejects.toThrow(
    DuplicateExhibitorError,
  );
});

test('rejects an edit that duplicates another exhibitor', async () => {
  await addExhibitor();
  const { id } = await addExhibitor({ boothCode: 'A2' });

  await expect(updateManualExhibitor(database, id, buildDetails({}))).rejects.toThrow(
    DuplicateExhibitorError,
  );
});

test('keeps the note, flags and position on rename', async () => {
  const { id } = await addExhibitor();
  const userFields = { note: 'MOQ?', isTarget: true, isVisited: true, position: POSITION };
  await updateExhibitor(database, id, userFields);

  await updateManualExhibitor(database, id, buildDetails({ name: 'Zephyr' }));

  expect(await getExhibitor(database, id)).toMatchObject({ ...userFields, name: 'Zephyr' });
});

test.each([{ boothCode: 'B2' }, { hallName: 'Hall 2' }])(
  'clears the position on %j',
  async (changes) => {
    const { id } = await addExhibitor();
    await updateExhibitor(database, id, { position: POSITION });

    await updateManualExhibitor(database, id, buildDetails(changes));

    expect(await getExhibitor(database, id)).toMatchObject({ ...changes, position: null });
  },
);

describe('the hall that an exhibitor leaves', () => {
  async function moveNewExhibitor() {
    const { id } = await addExhibitor();
    await updateManualExhibitor(database, id, buildDetails({ hallName: 'Hall 2' }));
  }

  test('is deleted when nothing else uses it', async () => {
    await moveNewExhibitor();
    expect(await getHallNames()).toEqual(['Hall 2']);
  });

  test('is kept when it has another exhibitor', async () => {
    await addExhibitor({ name: 'Zephyr' });
    await moveNewExhibitor();
    expect(await getHallNames()).toEqual(['Hall 1', 'Hall 2']);
  });

  test('is kept when it has a plan', async () => {
    await createTestHall(database, { showId, name: 'Hall 1', planImagePath: 'plan.png' });
    await moveNewExhibitor();
    expect(await getHallNames()).toEqual(['Hall 1', 'Hall 2']);
  });
});
