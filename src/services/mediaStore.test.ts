import sharp from 'sharp';

import { PICTURE_URIS } from '../../dev/fakes/cameraPictures';
import { createTestContext, restartApp } from '../../test/createTestContext';
import { rejectWrites } from '../../test/createTestDatabase';
import { buildHall } from '../../test/factories/entities';
import {
  createTestClip,
  createTestFollowUp,
  createTestHall,
  createTestTurn,
  createTestVisit,
} from '../../test/factories/records';
import { prepareCreate } from '../database/operations';
import { getVisitPhotos } from '../database/photos';
import { getEntities } from '../database/queries';
import { ALL_TABLES } from '../database/schema';
import { hallsTable } from '../database/tables';
import { writeOperations } from '../database/writers';
import { getPlanDirectory, getTemporaryPath, MEDIA_DIRECTORY } from '../domain/media/mediaPaths';

const PLAN_PATH = getPlanDirectory('staged');

let context;
let database;
let fileSystem;
let mediaStore;
let visit;
beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
  fileSystem = context.platform.fileSystem;
  mediaStore = context.services.mediaStore;
  visit = await createTestVisit(database, { status: 'finished' });
});

async function listMediaPaths() {
  return (await fileSystem.listFiles(MEDIA_DIRECTORY)).map((file) => file.path).sort();
}

async function getStoredData() {
  const rows = await Promise.all(ALL_TABLES.map((table) => getEntities(database, table)));
  return { rows, paths: await listMediaPaths() };
}

function savePhoto(overrides = {}) {
  return mediaStore.savePhoto({
    visitId: visit.id,
    sourceUri: PICTURE_URIS.booth,
    kind: 'booth',
    ...overrides,
  });
}

async function createClipWithAudio(visitId) {
  const clip = await createTestClip(database, { visitId });
  await fileSystem.writeFile(clip.audioPath, 'audio');
  return clip;
}

async function createVisitChildren(visitId) {
  await createClipWithAudio(visitId);
  await savePhoto({ visitId });
  await createTestFollowUp(database, { visitId });
  await createTestTurn(database, { visitId });
}

describe('savePhoto', () => {
  test('stores a downscaled photo and a thumbnail', async () => {
    const create = { width: 4000, height: 3000, channels: 3, background: 'teal' };
    const source = fileSystem.createExternalFile(
      'large.jpg',
      await sharp({ create }).jpeg().toBuffer(),
    );

    const photo = await savePhoto({ sourceUri: source.uri });

    expect(await getVisitPhotos(database, visit.id)).toEqual([
      { ...photo, widthPx: 2048, heightPx: 1536 },
    ]);
    expect(await listMediaPaths()).toEqual([photo.path, photo.thumbnailPath]);
  });

  test('stores nothing when the source is not an image', async () => {
    const expectedData = await getStoredData();
    const source = fileSystem.createExternalFile('notes.jpg', 'plain text');

    await expect(savePhoto({ sourceUri: source.uri })).rejects.toBeDefined();

    expect(await getStoredData()).toEqual(expectedData);
  });

  test('deletes its files when the visit no longer exists', async () => {
    await expect(savePhoto({ visitId: 'deleted' })).rejects.toThrow('visitId deleted');

    expect(await listMediaPaths()).toEqual([]);
  });
});

describe('stageFiles', () => {
  test('keeps a staged file while pending deletions are processed', async () => {
    await mediaStore.stageFiles([PLAN_PATH], async (keepFileOperations) => {
      await fileSystem.writeFile(PLAN_PATH, 'plan');
      await mediaStore.processPendingDeletions();
      const hall = buildHall({ planImagePath: PLAN_PATH });
      await writeOperations(database, [prepareCreate(hallsTable, hall), ...keepFileOperations]);
    });
    await restartApp(context);

    expect(await listMediaPaths()).toEqual([PLAN_PATH]);
  });

  test('deletes the file at the next launch when the process terminates before the commit', async () => {
    await new Promise((resolve) => {
      void mediaStore.stageFiles([PLAN_PATH], () => {
        resolve(fileSystem.writeFile(PLAN_PATH, 'plan'));
        return new Promise(() => {});
      });
    });
    expect(await listMediaPaths()).toEqual([PLAN_PATH]);

    await restartApp(context);

    expect(await listMediaPaths()).toEqual([]);
  });
});

describe('deletion', () => {
  let expectedData;
  beforeEach(async () => {
    await createVisitChildren(visit.id);
    expectedData = await getStoredData();
  });

  test('deletePhoto removes only that row and its files', async () => {
    await mediaStore.deletePhoto((await savePhoto()).id);

    expect(await getStoredData()).toEqual(expectedData);
  });

  test('deleteClip removes only that row and its audio', async () => {
    await mediaStore.deleteClip((await createClipWithAudio(visit.id)).id);

    expect(await getStoredData()).toEqual(expectedData);
  });

  test('deleteVisit removes only the rows and files of that visit', async () => {
    const secondVisit = await createTestVisit(database, { exhibitorId: visit.exhibitorId });
    await createVisitChildren(secondVisit.id);

    await mediaStore.deleteVisit(secondVisit.id);

    expect(await getStoredData()).toEqual(expectedData);
  });

  test('deleteShow removes only the rows and files of that show', async () => {
    const { id, showId } = await createTestVisit(database);
    await createVisitChildren(id);
    await createTestHall(database, { showId, planImagePath: PLAN_PATH });
    await fileSystem.writeFile(PLAN_PATH, 'plan');

    await mediaStore.deleteShow(showId);

    expect(await getStoredData()).toEqual(expectedData);
  });

  test('keeps every row and file when the batch fails', async () => {
    await rejectWrites(database, 'delete', 'shows');

    await expect(mediaStore.deleteShow(visit.showId)).rejects.toBeDefined();
    await mediaStore.processPendingDeletions();

    expect(await getStoredData()).toEqual(expectedData);
  });

  test('retries a failed file deletion at the next launch', async () => {
    const clip = await createClipWithAudio(visit.id);
    jest.spyOn(fileSystem, 'deletePath').mockRejectedValueOnce(new Error('EBUSY'));
    await mediaStore.deleteClip(clip.id);
    expect(await fileSystem.fileExists(clip.audioPath)).toBe(true);

    await restartApp(context);

    expect(await getStoredData()).toEqual(expectedData);
  });
});

describe('launch', () => {
  test('keeps a media file that no row references', async () => {
    await fileSystem.writeFile(PLAN_PATH, 'plan');

    await restartApp(context);

    expect(await listMediaPaths()).toEqual([PLAN_PATH]);
  });

  test('deletes temporary files', async () => {
    await fileSystem.writeFile(getTemporaryPath('report.md'), '# Report');

    await restartApp(context);

    expect(await fileSystem.fileExists(getTemporaryPath('report.md'))).toBe(false);
  });
});
