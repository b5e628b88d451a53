import { strFromU8 } from 'fflate';

import { updateSettings } from '../../src/database/settings';
import { MAX_BACKUP_BYTE_COUNT } from '../../src/domain/backup/backup';
import { TEMPORARY_DIRECTORY } from '../../src/domain/media/mediaPaths';
import { estimateBackupByteCount } from '../../src/services/backup/createBackup';
import { createTestContext } from '../createTestContext';
import { createTestTurn } from '../factories/records';
import { exportArchive, readState, restoreArchive, seedShow } from './backupContext';

let context, seed;

beforeEach(async () => {
  context = await createTestContext();
  seed = await seedShow(context, { audio: new Uint8Array(2_500_000) });
});

function listTemporaryFiles() {
  return context.platform.fileSystem.listFiles(TEMPORARY_DIRECTORY);
}

test("one show's backup holds no other show, history or settings", async () => {
  const expectedState = await readState(context);
  const otherSeed = await seedShow(context);
  await createTestTurn(context.database);
  await updateSettings(context.database, { authorName: 'Kim' });
  const destination = await createTestContext();

  const archive = await exportArchive(context, { showId: seed.showId });
  await restoreArchive(destination, archive);

  expect(await readState(destination)).toEqual(expectedState);
  expect(Buffer.from(archive).includes(otherSeed.visit.id)).toBe(false);
});

test('excludes the cloud summary consent and address', async () => {
  const backendUrl = 'https://summary.example';
  await updateSettings(context.database, { isCloudSummaryEnabled: true, consentAt: 1, backendUrl });

  const archive = await exportArchive(context, { includesAudio: false });

  expect(strFromU8(archive, true)).not.toMatch(/summary\.example|consentAt|isCloudSummaryEnabled/);
});

test('estimates a close upper bound for the size', async () => {
  const scope = { showId: null, includesAudio: true };
  const estimatedByteCount = await estimateBackupByteCount(context.services, scope);

  const { length } = await exportArchive(context);

  expect(estimatedByteCount).toBeGreaterThanOrEqual(length);
  expect(estimatedByteCount).toBeLessThan(length * 1.01);
});

test('reports increasing progress up to 1', async () => {
  const fractions = [];

  await exportArchive(context, {}, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([expect.closeTo(0.42), expect.closeTo(0.84), 1]);
});

test('keeps only the latest archive', async () => {
  await exportArchive(context);
  await exportArchive(context, { includesAudio: false });

  expect(await listTemporaryFiles()).toMatchObject([{ path: expect.stringMatching(/no-audio/) }]);
});

test('an abort leaves no file', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(exportArchive(context, {}, options)).rejects.toThrow('aborted');
  expect(await listTemporaryFiles()).toEqual([]);
});

test('refuses an archive larger than the free space', async () => {
  context.platform.fileSystem.freeByteCount = 21_000_000;

  await expect(exportArchive(context)).rejects.toMatchObject({ code: 'insufficientSpace' });
  expect(await listTemporaryFiles()).toEqual([]);
});

test('refuses an archive over the size limit', async () => {
  const file = { path: seed.clip.audioPath, byteCount: MAX_BACKUP_BYTE_COUNT };
  jest.spyOn(context.platform.fileSystem, 'listFiles').mockResolvedValueOnce([file]);

  await expect(exportArchive(context)).rejects.toMatchObject({ code: 'archiveTooLarge' });
});
