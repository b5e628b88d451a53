import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';

import fc from 'fast-check';
import yauzl from 'yauzl';

import { ALL_TABLES } from '../../src/database/schema';
import { MANIFEST_ENTRY_NAME, RECORDS_ENTRY_NAME } from '../../src/domain/backup/backup';
import { deleteAllData } from '../../src/services/deleteAllData';
import { createTestContext } from '../createTestContext';
import { exportArchive, hashBytes, readState, restoreArchive, seedShow } from './backupContext';
import { seedTrips, tripsArbitrary } from './generateTrips';

const PROPERTY_TIMEOUT_MS = 60_000;

/** Reads the archive with yauzl, and verifies each checksum with zlib. */
async function expectReadableArchive(archive, expectedHashes) {
  const zip = await promisify(yauzl.fromBuffer)(Buffer.from(archive), { lazyEntries: true });
  const hashes = {};
  while (zip.entriesRead < zip.entryCount) {
    const nextEntry = once(zip, 'entry');
    zip.readEntry();
    const [entry] = await nextEntry;
    const bytes = await buffer(await promisify(zip.openReadStream.bind(zip))(entry));
    expect(crc32(bytes)).toBe(entry.crc32);
    hashes[entry.fileName] = hashBytes(bytes);
  }
  expect(hashes).toEqual({
    [MANIFEST_ENTRY_NAME]: expect.any(String),
    [RECORDS_ENTRY_NAME]: expect.any(String),
    ...expectedHashes,
  });
}

async function expectRoundTrip(context) {
  const expectedState = await readState(context);
  const archive = await exportArchive(context);
  await expectReadableArchive(archive, expectedState.files);
  await deleteAllData(context.services);

  await restoreArchive(context, archive);
  expect(await readState(context)).toEqual(expectedState);

  expect((await restoreArchive(context, archive)).added).toMatchObject({
    rowCount: 0,
    fileCount: 0,
  });
  expect(await readState(context)).toEqual(expectedState);
  return expectedState;
}

test(
  'backup, delete all and restore give identical rows and media in every table',
  async () => {
    const context = await createTestContext();
    const emptyTableNames = new Set(ALL_TABLES.map(({ name }) => name));

    await fc.assert(
      fc.asyncProperty(tripsArbitrary, async (trips) => {
        await deleteAllData(context.services);
        await seedTrips(context, trips);
        const { rows } = await expectRoundTrip(context);
        for (const name of emptyTableNames) if (rows[name].length > 0) emptyTableNames.delete(name);
      }),
      { numRuns: 20 },
    );

    expect([...emptyTableNames]).toEqual(['pending_deletions']);
  },
  PROPERTY_TIMEOUT_MS,
);

test('round-trips an active visit with a file of several chunks', async () => {
  const context = await createTestContext();
  await seedShow(context, {
    visit: { status: 'active' },
    audio: Buffer.alloc(2_500_001, 'samples'),
  });

  await expectRoundTrip(context);
});
