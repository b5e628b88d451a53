import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { MANIFEST_ENTRY_NAME, RECORDS_ENTRY_NAME } from '../../src/domain/backup/backup';
import { inspectBackup } from '../../src/services/backup/restoreBackup';
import { deleteAllData } from '../../src/services/deleteAllData';
import { createTestContext, restartApp } from '../createTestContext';
import { FAULT_MODES, injectFault } from '../recovery/injectFault';
import {
  editJsonEntry,
  exportArchive,
  readState,
  restoreArchive,
  seedShow,
  setEntry,
} from './backupContext';

let archive, sourceState, context, emptyState;

beforeAll(async () => {
  const source = await createTestContext();
  emptyState = await readState(source);
  await seedShow(source);
  archive = await exportArchive(source);
  sourceState = await readState(source);
});

beforeEach(async () => {
  context = await createTestContext();
});

async function expectRefusalWithoutWrite(bytes, code) {
  const writeSteps = injectFault(context, 'failure', Infinity);
  await expect(restoreArchive(context, bytes)).rejects.toMatchObject({ code });
  expect(writeSteps).toEqual([]);
}

test.each([
  ['an empty file', ''],
  ['a CSV file', 'name,booth\n'.repeat(10)],
  ['another zip archive', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
])('refuses %s', (_, bytes) => expectRefusalWithoutWrite(bytes, 'notABackup'));

test.each([60, 1000, -22, -1])('refuses an archive truncated at offset %i', (offset) =>
  expectRefusalWithoutWrite(archive.slice(0, offset), 'corruptArchive'),
);

test('refuses a newer version', () =>
  expectRefusalWithoutWrite(
    setEntry(archive, MANIFEST_ENTRY_NAME, '{"version":2}'),
    'newerVersion',
  ));

test.each([
  '../visits.db',
  '/media/visits/a/clips/b.wav',
  'schema-version.txt',
  'media/../../database/visits.db',
  'media/%2e%2e/%2e%2e/visits.db',
  'media/visits/a/..\\..\\..\\visits.db',
])('refuses the entry path %s', (name) =>
  expectRefusalWithoutWrite(setEntry(archive, name, 'content'), 'unsafePath'),
);

test.each([
  ['clips', { audioPath: 'visits.db' }, 'unsafePath'],
  ['photos', { path: 'media/visits/other/photos/a.jpg' }, 'unsafePath'],
  ['halls', { planImagePath: 'media' }, 'unsafePath'],
  ['clips', { id: '..' }, 'corruptArchive'],
  ['visits', { showId: 'absent' }, 'corruptArchive'],
  ['shows', { startDate: '2027-02-30' }, 'corruptArchive'],
  ['exhibitors', { categories: null }, 'corruptArchive'],
])('refuses %s with %j', (key, changes, code) => {
  const mutateRecords = (records) => Object.assign(records[key][0], changes);
  return expectRefusalWithoutWrite(editJsonEntry(archive, RECORDS_ENTRY_NAME, mutateRecords), code);
});

test('refuses more data than the free space', () => {
  context.platform.fileSystem.freeByteCount = 1000;
  return expectRefusalWithoutWrite(archive, 'insufficientSpace');
});

test('inspection counts the additions and writes nothing', async () => {
  const file = context.platform.fileSystem.createExternalFile('backup.zip', archive);

  const { added } = await inspectBackup(context.services, file);

  expect(added).toMatchObject({ showCount: 1, visitCount: 1, audioFileCount: 1, fileCount: 4 });
  expect(await readState(context)).toEqual(emptyState);
});

test('a media checksum mismatch leaves nothing', async () => {
  const bytes = Buffer.from(archive);
  bytes[bytes.indexOf('audio samples')] ^= 1;

  await expect(restoreArchive(context, bytes)).rejects.toMatchObject({ code: 'corruptArchive' });
  expect(await readState(context)).toEqual(emptyState);
});

test('a changed byte is either refused or has no effect', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(archive.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (offset, mask) => {
        await deleteAllData(context.services);
        const bytes = archive.slice();
        bytes[offset] ^= mask;

        const [{ reason }] = await Promise.allSettled([restoreArchive(context, bytes)]);

        expect([undefined, 'BackupError']).toContain(reason?.name);
        expect(await readState(context)).toEqual(reason ? emptyState : sourceState);
      },
    ),
  ));

test('an abort leaves nothing', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(restoreArchive(context, archive, options)).rejects.toThrow('aborted');
  expect(await readState(context)).toEqual(emptyState);
});

test.each(FAULT_MODES)('a %s at any write step leaves nothing after a restart', async (mode) => {
  const writeSteps = injectFault(context, mode, Infinity);
  await restoreArchive(context, archive);

  for (const faultIndex of writeSteps.keys()) {
    const faultyContext = await createTestContext();
    injectFault(faultyContext, mode, faultIndex);

    await expect(restoreArchive(faultyContext, archive)).rejects.toThrow('Injected');
    expect(await readState(await restartApp(faultyContext))).toEqual(emptyState);
  }
});
