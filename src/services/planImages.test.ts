import sharp from 'sharp';

import { createTestContext } from '../../test/createTestContext';
import { buildPackJson, buildPlanBase64 } from '../../test/factories/packs';
import { getShowExhibitors, updateExhibitor } from '../database/exhibitors';
import { getShowHalls } from '../database/halls';
import { MEDIA_DIRECTORY } from '../domain/media/mediaPaths';
import { parsePack } from '../domain/pack/parsePack';
import { listPlanTiles } from '../domain/plan/planTiles';
import { importPack } from './importPack';
import { addPlan, removePlan } from './planImages';

const HEADER_BYTE_COUNT = 33;

let services, platform, database, showId;

beforeEach(async () => {
  ({ services, platform, database } = await createTestContext());
  ({ showId } = await importJson());
});

async function importJson(overrides?) {
  const pack = await parsePack('pack.json', Buffer.from(buildPackJson(overrides)));
  return importPack(services, pack, pack.show);
}

function addImage(bytes, destination?, options?) {
  const file = platform.fileSystem.createExternalFile('plan', bytes);
  return addPlan(
    services,
    file,
    { showId, hallName: 'Hall 1', shouldKeepPositions: true, ...destination },
    options,
  );
}

async function setManualPosition() {
  const [{ id }] = await getShowExhibitors(database, showId);
  await updateExhibitor(database, id, { position: { x: 100, y: 50, source: 'manual' } });
}

const buildPng = (...parameters) => Buffer.from(buildPlanBase64(...parameters), 'base64');
const buildHalls = (planImageBase64) => [{ id: 'h1', name: 'Hall 1', planImageBase64 }];
const getPosition = async () => (await getShowExhibitors(database, showId))[0].position;
const listMediaFiles = () => platform.fileSystem.listFiles(MEDIA_DIRECTORY);

describe('addPlan', () => {
  test('leaves only the tiles of the new plan', async () => {
    const hall = await addImage(buildPng(2500, 100));
    const expectedPaths = listPlanTiles(hall).map(
      ({ fileName }) => `${hall.planImagePath}/${fileName}`,
    );
    expect((await listMediaFiles()).map(({ path }) => path).sort()).toEqual(expectedPaths.sort());
  });

  test('reduces the overview of a large plan to 2048 px', async () => {
    const hall = await addImage(buildPng(4096, 100));
    const bytes = await platform.fileSystem.readFile(`${hall.planImagePath}/overview.webp`);
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 2048, height: 50 });
  });

  test('stores the upright size of a rotated photo', async () => {
    const bytes = await sharp(buildPng(400, 300))
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await addImage(bytes)).toMatchObject({ widthPx: 300, heightPx: 400 });
  });

  test('scales kept positions to the new size', async () => {
    await addImage(buildPng(400, 300));
    expect(await getPosition()).toMatchObject({ x: 5, y: 10 });
  });

  test('clears positions on request', async () => {
    await addImage(buildPng(), { shouldKeepPositions: false });
    expect(await getPosition()).toBeNull();
  });

  test.each([
    ['invalidPlan', () => Buffer.from('%PDF-1.7')],
    ['invalidPlan', () => buildPng(800, 600, HEADER_BYTE_COUNT)],
    ['planTooLarge', () => buildPng(800, 600, 20 * 1024 * 1024 + 1)],
    ['planResolutionTooHigh', () => buildPng(9000, 8000)],
  ])('rejects with %s, names the hall and keeps its plan', async (code, buildBytes) => {
    const files = await listMediaFiles();
    await expect(addImage(buildBytes())).rejects.toMatchObject({
      code,
      details: { subject: 'Hall 1' },
    });
    expect(await listMediaFiles()).toEqual(files);
  });

  test('an abort leaves no hall or file', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(addImage(buildPng(), { hallName: 'Hall 2' }, options)).rejects.toThrow(/abort/);
    expect(await getShowHalls(database, showId)).toHaveLength(1);
    expect(await listMediaFiles()).toHaveLength(1);
  });
});

describe('removePlan', () => {
  test('deletes the files and the positions', async () => {
    const [hall] = await getShowHalls(database, showId);
    await removePlan(services, hall.id);
    expect(await listMediaFiles()).toEqual([]);
    expect(await getPosition()).toBeNull();
  });

  test('deletes a hall that has no exhibitors', async () => {
    await removePlan(services, (await addImage(buildPng(), { hallName: 'Hall 2' })).id);
    expect(await getShowHalls(database, showId)).toMatchObject([{ name: 'Hall 1' }]);
  });
});

describe('re-import', () => {
  test('keeps an added plan and ignores the coordinates of the pack’s image', async () => {
    const hall = await addImage(buildPng(400, 300));
    const files = await listMediaFiles();

    const { planWarnings } = await importJson();

    expect(planWarnings).toEqual([{ code: 'manualPlanKept', hallName: 'Hall 1' }]);
    expect(await getShowHalls(database, showId)).toEqual([hall]);
    expect(await listMediaFiles()).toEqual(files);
    expect(await getPosition()).toMatchObject({ x: 5, y: 10 });
  });

  test.each([
    [800, 600, { x: 100, y: 50 }],
    [400, 300, { x: 50, y: 25 }],
  ])(
    'of a %i x %i plan keeps a manual position on its booth',
    async (widthPx, heightPx, expected) => {
      await setManualPosition();
      await importJson({ halls: buildHalls(buildPlanBase64(widthPx, heightPx)) });
      expect(await getPosition()).toEqual({ ...expected, source: 'manual' });
    },
  );

  test('omits coordinates outside the image and names the hall', async () => {
    const exhibitors = [
      { name: 'Acme', x: 801, y: 0 },
      { name: 'Beta', x: 5, y: -1 },
    ];
    const { planWarnings } = await importJson({ exhibitors });
    expect(planWarnings).toEqual([{ code: 'outsidePlan', hallName: 'Hall 1', count: 2 }]);
    expect(await getPosition()).toBeNull();
  });

  test('names a hall that has coordinates but no image', async () => {
    const { planWarnings } = await importJson({
      exhibitors: [{ name: 'Acme', hall: 'Hall 2', x: 1, y: 2 }],
    });
    expect(planWarnings).toMatchObject([{ code: 'missingPlan', hallName: 'Hall 2' }]);
  });

  test('rejects an image that is corrupt after its header', async () => {
    const halls = buildHalls(buildPlanBase64(800, 600, HEADER_BYTE_COUNT));
    await expect(importJson({ halls })).rejects.toMatchObject({
      code: 'invalidPlan',
      details: { subject: 'Hall 1' },
    });
  });
});
