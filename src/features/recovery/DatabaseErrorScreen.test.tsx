import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { createTestContext, createTestPlatform, restartApp } from '../../../test/createTestContext';
import { pressButton } from '../../../test/pressButton';
import { App } from '../../App';
import { MEDIA_DIRECTORY } from '../../domain/media/mediaPaths';

const AUDIO_PATH = `${MEDIA_DIRECTORY}/clip.wav`;

function launchApp(platform) {
  const loadServices = async () => (await createTestContext(platform)).services;
  render(<App platform={platform} loadServices={loadServices} />);
}

async function launchAppWithoutDatabase() {
  const platform = createTestPlatform();
  await platform.fileSystem.writeFile(AUDIO_PATH, 'audio');
  launchApp(platform);
  await screen.findByRole('heading', { name: 'Your visit records are missing' });
  return platform;
}

test('exports and keeps the media files when the database is missing', async () => {
  const { fileSystem, shareSheet } = await launchAppWithoutDatabase();

  await pressButton('Export my data');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  expect(strFromU8(unzipSync(shareSheet.sharedFiles[0].bytes)[AUDIO_PATH])).toBe('audio');
  expect(await fileSystem.fileExists(AUDIO_PATH)).toBe(true);
});

test('displays a failed export', async () => {
  const { shareSheet } = await launchAppWithoutDatabase();
  shareSheet.rejectNextCall();

  await pressButton('Export my data');

  expect(await screen.findByRole('alert')).toHaveTextContent(/The export didn’t finish/);
});

test('requests an update in the device language when the database is newer', async () => {
  const platform = createTestPlatform();
  platform.device.languageTags = ['ko-KR'];
  await platform.fileSystem.writeFile('schema-version.txt', '999');

  launchApp(platform);

  expect(await screen.findByRole('heading', { name: '앱을 업데이트해 주세요' })).toBeOnTheScreen();
});

test('starts the app when a retry succeeds', async () => {
  const platform = createTestPlatform();
  jest.spyOn(platform.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  launchApp(platform);
  await screen.findByRole('heading', { name: 'Your records couldn’t be opened' });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Import pack' })).toBeOnTheScreen();
});

async function answerRestartDialog({ dialogs }, isConfirmed) {
  await pressButton('Start again');
  await act(async () => dialogs.closeDialog(isConfirmed));
}

test('a confirmed restart opens an empty app and keeps the media', async () => {
  const platform = await launchAppWithoutDatabase();

  await answerRestartDialog(platform, true);

  expect(await screen.findByRole('button', { name: 'Import pack' })).toBeOnTheScreen();
  await restartApp({ platform });
  expect(await platform.fileSystem.fileExists(AUDIO_PATH)).toBe(true);
});

test('a cancelled restart keeps reporting the loss', async () => {
  const platform = await launchAppWithoutDatabase();

  await answerRestartDialog(platform, false);

  await expect(restartApp({ platform })).rejects.toMatchObject({ code: 'databaseMissing' });
});

test('a second loss after a restart is detected', async () => {
  const platform = await launchAppWithoutDatabase();
  await answerRestartDialog(platform, true);
  await screen.findByRole('button', { name: 'Import pack' });

  rmSync(path.dirname(platform.fileSystem.databaseFilePath), { recursive: true });

  await expect(restartApp({ platform })).rejects.toMatchObject({ code: 'databaseMissing' });
});

test('a restart after corruption keeps a copy of the corrupt file', async () => {
  const platform = createTestPlatform();
  const corruptContent = 'corrupt'.repeat(1000);
  writeFileSync(platform.fileSystem.databaseFilePath, corruptContent);
  launchApp(platform);

  await answerRestartDialog(platform, true);
  await screen.findByRole('button', { name: 'Import pack' });

  expect(await platform.fileSystem.listFiles(MEDIA_DIRECTORY)).toMatchObject([
    { byteCount: corruptContent.length },
  ]);
});
