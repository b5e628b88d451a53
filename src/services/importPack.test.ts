import { createTestContext } from '../../test/createTestContext';
import { buildPackJson, buildPlanBase64, PACK_SHOW } from '../../test/factories/packs';
import { createTestVisit } from '../../test/factories/records';
import { getShowExhibitors, updateExhibitor } from '../database/exhibitors';
import { getShowHalls } from '../database/halls';
import { getShows } from '../database/shows';
import { MEDIA_DIRECTORY } from '../domain/media/mediaPaths';
import { BYTES_PER_MEGABYTE, MAX_PACK_MEGABYTES } from '../domain/pack/pack';
import { importPack } from './importPack';
import { readImportFile } from './readImportFile';

let services, platform, database;

beforeEach(async () => {
  ({ services, platform, database } = await createTestContext());
});

async function importContent(content, destination?, options?) {
  const source = await readImportFile(
    services,
    platform.fileSystem.createExternalFile('pack', content),
  );
  const pack = source.kind === 'pack' ? source.pack : source.result;
  return importPack(services, pack, destination ?? pack.show, options);
}

async function listMediaPaths() {
  return (await platform.fileSystem.listFiles(MEDIA_DIRECTORY)).map(({ path }) => path);
}

test('re-import updates pack fields and keeps targets, notes and visits', async () => {
  const { showId } = await importContent(buildPackJson());
  const [{ id }] = await getShowExhibitors(database, showId);
  await updateExhibitor(database, id, { isTarget: true, note: 'Ask about backlash' });
  await createTestVisit(database, { exhibitorId: id, status: 'finished' });

  const exhibitors = [
    { name: 'KITA GEARS', booth: 'a01', country: 'Japan' },
    { name: 'Minami Motors' },
  ];
  const result = await importContent(buildPackJson({ exhibitors }));

  expect(result).toMatchObject({ showId, addedCount: 1, updatedCount: 1 });
  expect(await getShowExhibitors(database, showId)).toMatchObject([
    {
      id,
      country: 'Japan',
      position: { x: 10, y: 20 },
      isTarget: true,
      isVisited: true,
      note: 'Ask about backlash',
    },
    { name: 'Minami Motors', isTarget: false },
  ]);
});

test('re-import of an identical pack changes no exhibitor', async () => {
  const exhibitors = ['1.1', '11'].map((hall) => ({ name: 'Acme', booth: 'A01', hall }));
  expect(await importContent(buildPackJson({ exhibitors }))).toMatchObject({ addedCount: 2 });
  expect(await importContent(buildPackJson({ exhibitors }))).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
  });
});

test('re-import keeps exhibitors that the new file omits', async () => {
  const { showId } = await importContent(buildPackJson());
  await importContent('name\nMinami Motors', { showId });
  expect(await getShowExhibitors(database, showId)).toHaveLength(2);
});

test('a table without halls merges by booth and name', async () => {
  const { showId } = await importContent(buildPackJson());
  await importContent('name,booth,country\nKita Gears,A01,Japan', { showId });
  expect(await getShowExhibitors(database, showId)).toMatchObject([
    { hallName: 'Hall 1', country: 'Japan' },
  ]);
});

test('the same name with other dates is another show', async () => {
  await importContent(buildPackJson());
  await importContent(buildPackJson({ show: { ...PACK_SHOW, endDate: '2027-05-15' } }));
  expect(await getShows(database)).toHaveLength(2);
});

test('a new plan replaces the previous file', async () => {
  const { showId } = await importContent(buildPackJson());
  await importContent(
    buildPackJson({
      halls: [{ id: 'h1', name: 'Hall 1', planImageBase64: buildPlanBase64(1600) }],
    }),
  );

  const [hall] = await getShowHalls(database, showId);
  expect(hall.widthPx).toBe(1600);
  expect(await listMediaPaths()).toEqual([`${hall.planImagePath}/overview.webp`]);
});

test('a failed batch leaves no row or file', async () => {
  const commitBatch = database.batch.bind(database);
  // The first batch schedules the staged files for deletion.
  jest
    .spyOn(database, 'batch')
    .mockImplementationOnce(commitBatch)
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(importContent(buildPackJson())).rejects.toThrow('SQLITE_FULL');

  expect(await getShows(database)).toEqual([]);
  expect(await listMediaPaths()).toEqual([]);
});

test('an abort just before the transaction leaves no row or file', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.9 && controller.abort();

  await expect(
    importContent(buildPackJson(), null, { signal: controller.signal, onProgress }),
  ).rejects.toThrow(/abort/i);

  expect(await getShows(database)).toEqual([]);
  expect(await listMediaPaths()).toEqual([]);
});

test('a failed plan write keeps the stored plan', async () => {
  const { showId } = await importContent(buildPackJson());
  const halls = await getShowHalls(database, showId);
  platform.fileSystem.writeError = new Error('ENOSPC');

  await expect(importContent(buildPackJson())).rejects.toThrow('ENOSPC');

  expect(await getShowHalls(database, showId)).toEqual(halls);
  expect(await listMediaPaths()).toEqual([`${halls[0].planImagePath}/overview.webp`]);
});

test('refuses an oversized file without reading it', async () => {
  const file = {
    name: 'pack.json',
    uri: platform.fileSystem.getUri('absent'),
    byteCount: MAX_PACK_MEGABYTES * BYTES_PER_MEGABYTE + 1,
  };
  await expect(readImportFile(services, file)).rejects.toMatchObject({ code: 'fileTooLarge' });
});
