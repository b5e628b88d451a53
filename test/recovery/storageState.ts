import sharp from 'sharp';
import { WaveFile } from 'wavefile';

import { getEntities } from '../../src/database/queries';
import * as tables from '../../src/database/tables';
import { MEDIA_DIRECTORY } from '../../src/domain/media/mediaPaths';

export async function readRows({ database }) {
  return {
    shows: await getEntities(database, tables.showsTable),
    halls: await getEntities(database, tables.hallsTable),
    exhibitors: await getEntities(database, tables.exhibitorsTable),
    visits: await getEntities(database, tables.visitsTable),
    clips: await getEntities(database, tables.clipsTable),
    photos: await getEntities(database, tables.photosTable),
  };
}

/** Asserts that rows and media files match one to one, and that independent decoders read each file. */
export async function expectConsistentStorage(context) {
  const { fileSystem } = context.platform;
  const { halls, clips, photos } = await readRows(context);
  const imagePaths = [
    ...halls.map((hall) => `${hall.planImagePath}/overview.webp`),
    ...photos.flatMap((photo) => [photo.path, photo.thumbnailPath]),
  ];
  const expectedPaths = [...imagePaths, ...clips.map((clip) => clip.audioPath)];

  const files = await fileSystem.listFiles(MEDIA_DIRECTORY);
  expect(files.map(({ path }) => path).sort()).toEqual(expectedPaths.sort());
  expect(await getEntities(context.database, tables.pendingDeletionsTable)).toEqual([]);

  for (const path of imagePaths) {
    const pixels = await sharp(await fileSystem.readFile(path))
      .raw()
      .toBuffer();
    expect(pixels.length).toBeGreaterThan(0);
  }
  for (const clip of clips) {
    const { data, fmt } = new WaveFile(await fileSystem.readFile(clip.audioPath));
    const durationMs = Math.round((data.chunkSize * 1000) / fmt.byteRate);
    expect(data.samples.length).toBe(data.chunkSize);
    expect(clip).toMatchObject({ durationMs, status: expect.stringMatching(/^(done|failed)$/) });
  }
}
