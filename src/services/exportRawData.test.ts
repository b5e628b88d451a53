import fs from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { createTestPlatform } from '../../test/createTestContext';
import { TEMPORARY_DIRECTORY } from '../domain/media/mediaPaths';
import { exportRawData } from './exportRawData';

const DATABASE_ENTRY = { 'database/visits.db': 'corrupt' };

let platform;
beforeEach(() => {
  platform = createTestPlatform();
  fs.writeFileSync(platform.fileSystem.databaseFilePath, 'corrupt');
});

function readSharedArchives() {
  return platform.shareSheet.sharedFiles.map(({ bytes }) =>
    Object.fromEntries(
      Object.entries(unzipSync(bytes)).map(([path, content]) => [path, strFromU8(content)]),
    ),
  );
}

test('shares the database and every media file, including empty and multi-chunk files', async () => {
  const audio = '0123456'.repeat(350_000);
  await platform.fileSystem.writeFile('media/long.wav', audio);
  await platform.fileSystem.writeFile('media/empty.wav', '');

  await exportRawData(platform);

  expect(readSharedArchives()).toEqual([
    { ...DATABASE_ENTRY, 'media/long.wav': audio, 'media/empty.wav': '' },
  ]);
});

test('excludes the previous archive from a second export', async () => {
  await exportRawData(platform);
  await exportRawData(platform);

  expect(readSharedArchives()).toEqual([DATABASE_ENTRY, DATABASE_ENTRY]);
});

test('splits data that exceeds maxArchiveByteCount', async () => {
  await platform.fileSystem.writeFile('media/clip.wav', 'audio');

  await exportRawData(platform, 10);

  expect(readSharedArchives()).toEqual([DATABASE_ENTRY, { 'media/clip.wav': 'audio' }]);
});

test('rejects and deletes the partial archive when the disk is full', async () => {
  platform.fileSystem.writeError = new Error('ENOSPC');

  await expect(exportRawData(platform)).rejects.toThrow('ENOSPC');

  expect(platform.shareSheet.sharedFiles).toEqual([]);
  expect(await platform.fileSystem.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});
