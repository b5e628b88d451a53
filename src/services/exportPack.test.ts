import { createTestContext } from '../../test/createTestContext';
import { buildPackJson, buildPlanBase64, PACK_SHOW } from '../../test/factories/packs';
import { createTestShow, createTestVisit } from '../../test/factories/records';
import { getShowExhibitors, updateExhibitor } from '../database/exhibitors';
import { getShowHalls } from '../database/halls';
import { parsePack } from '../domain/pack/parsePack';
import { exportPack } from './exportPack';
import { importPack } from './importPack';

const SOURCE_BYTES = Buffer.from(
  buildPackJson({
    halls: [{ name: 'Hall 1', isDefault: false, planImageBase64: buildPlanBase64(4096, 64) }],
    exhibitors: [
      {
        name: 'Kita "Gears"',
        localName: '北齿轮',
        booth: '007',
        hall: 'Hall 1',
        x: 4000,
        y: 20,
        country: 'Japan',
        categories: ['Gears, small', 'Motors'],
        website: 'kita.example',
      },
      { name: 'Minami Belts' },
    ],
  }),
);

async function importIntoNewApp(bytes) {
  const { services, platform, database } = await createTestContext();
  const show = await createTestShow(database, PACK_SHOW);
  await importPack(services, await parsePack('pack.json', bytes), { showId: show.id });

  async function exportBytes(maxByteCount?) {
    const { path } = await exportPack(services, show, maxByteCount);
    return Buffer.from(await platform.fileSystem.readFile(path));
  }
  return { services, database, show, exportBytes };
}

test('round-trips the show and every exhibitor field through the importer', async () => {
  const { exportBytes } = await importIntoNewApp(SOURCE_BYTES);

  const pack = await parsePack('pack.json', await exportBytes());

  expect(pack.show).toMatchObject(PACK_SHOW);
  expect(pack.exhibitors).toEqual((await parsePack('pack.json', SOURCE_BYTES)).exhibitors);
  expect(pack.exhibitors.map(({ hallName }) => hallName)).toEqual(['Hall 1', null]);
});

test('gives the recipient identical plan tiles at full resolution', async () => {
  const bytes = await (await importIntoNewApp(SOURCE_BYTES)).exportBytes();

  const recipient = await importIntoNewApp(bytes);

  expect(await getShowHalls(recipient.database, recipient.show.id)).toMatchObject([
    { widthPx: 4096, heightPx: 64 },
  ]);
  expect(String(await recipient.exportBytes())).toBe(String(bytes));
});

test('omits visits, notes and targets', async () => {
  const { database, show, exportBytes } = await importIntoNewApp(SOURCE_BYTES);
  const expectedJson = String(await exportBytes());
  const [{ id }] = await getShowExhibitors(database, show.id);

  await updateExhibitor(database, id, { note: 'Offer 300', isTarget: true });
  await createTestVisit(database, { showId: show.id, exhibitorId: id, notes: 'Too expensive' });

  expect(String(await exportBytes())).toBe(expectedJson);
});

test('reduces plans and scales positions to stay within the size limit', async () => {
  const { exportBytes } = await importIntoNewApp(SOURCE_BYTES);
  const fullByteCount = (await exportBytes()).length;

  const pack = await parsePack('pack.json', await exportBytes(fullByteCount - 1));

  expect(pack.halls[0].plan).toMatchObject({ widthPx: 2048, heightPx: 32 });
  expect(pack.exhibitors[0].position).toMatchObject({ x: 2000, y: 10 });
});

test('refuses a show that exceeds the limit with reduced plans', async () => {
  const { services, show } = await importIntoNewApp(SOURCE_BYTES);

  expect(await exportPack(services, show, 100)).toEqual({ status: 'tooLarge' });
});

test('refuses a show with no exhibitors', async () => {
  const { services, database } = await createTestContext();

  expect(await exportPack(services, await createTestShow(database))).toEqual({
    status: 'noExhibitors',
  });
});

test.each([
  ['missing', () => undefined],
  ['wrongly sized', (files) => files['overview.webp']],
  ['truncated', (files) => files['1-0-0.webp'].slice(0, 48)],
])('the importer refuses a %s tile', async (_, getTileBase64) => {
  const { exportBytes } = await importIntoNewApp(SOURCE_BYTES);
  const pack = JSON.parse(String(await exportBytes()));
  const { files } = pack.halls[0].planTiles;
  files['1-0-0.webp'] = getTileBase64(files);

  await expect(importIntoNewApp(Buffer.from(JSON.stringify(pack)))).rejects.toMatchObject({
    code: 'invalidPlan',
  });
});
