import { createHash } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { generateId } from '../../src/database/generateId';
import { getEntities } from '../../src/database/queries';
import { ALL_TABLES } from '../../src/database/schema';
import { getPlanDirectory, MEDIA_DIRECTORY } from '../../src/domain/media/mediaPaths';
import { createBackup } from '../../src/services/backup/createBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import * as factories from '../factories/records';

/** Returns every row by table name, and the SHA-256 of every media file by path. */
export async function readState({ database, platform: { fileSystem } }) {
  const rows = {};
  for (const table of ALL_TABLES) {
    const entities = await getEntities(database, table);
    rows[table.name] = entities.sort((first, second) => (first.id < second.id ? -1 : 1));
  }
  const files = {};
  for (const { path } of await fileSystem.listFiles(MEDIA_DIRECTORY)) {
    files[path] = hashBytes(await fileSystem.readFile(path));
  }
  return { rows, files };
}

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function exportArchive({ services, platform }, scope = {}, options = {}) {
  const fullScope = { showId: null, includesAudio: true, ...scope };
  return platform.fileSystem.readFile((await createBackup(services, fullScope, options)).path);
}

export function restoreArchive({ services, platform }, archive, options = {}) {
  const file = platform.fileSystem.createExternalFile('backup.zip', archive);
  return restoreBackup(services, file, options);
}

export function setEntry(archive, name, text) {
  return zipSync({ ...unzipSync(archive), [name]: strToU8(text) }, { level: 0 });
}

export function editJsonEntry(archive, name, mutateValue) {
  const value = JSON.parse(strFromU8(unzipSync(archive)[name]));
  mutateValue(value);
  return setEntry(archive, name, JSON.stringify(value));
}

/** Creates a show with a plan and one visit that has a clip and a photo, with their files. */
export async function seedShow({ database, platform }, overrides = {}) {
  const planImagePath = getPlanDirectory(generateId());
  const hall = await factories.createTestHall(database, {
    planImagePath,
    widthPx: 80,
    heightPx: 60,
  });
  const { showId } = hall;
  const exhibitor = await factories.createTestExhibitor(database, {
    showId,
    hallId: hall.id,
    hallName: hall.name,
    position: { x: 5, y: 5, source: 'pack' },
  });
  const visit = await factories.createTestVisit(database, {
    exhibitorId: exhibitor.id,
    status: 'finished',
    ...overrides.visit,
  });
  const clip = await factories.createTestClip(database, { visitId: visit.id, ...overrides.clip });
  const photo = await factories.createTestPhoto(database, { visitId: visit.id });
  for (const path of [`${planImagePath}/overview.webp`, photo.path, photo.thumbnailPath]) {
    await platform.fileSystem.writeFile(path, `image ${path}`);
  }
  await platform.fileSystem.writeFile(clip.audioPath, overrides.audio ?? 'audio samples');
  return { showId, hall, exhibitor, visit, clip, photo };
}
