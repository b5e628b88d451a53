import { act, screen, waitFor } from '@testing-library/react-native';

import { dependencies } from '../../../package.json';
import { createTestContext } from '../../../test/createTestContext';
import { createTestPhoto } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getSettings } from '../../database/settings';
import { getClipAudioPath } from '../../domain/media/mediaPaths';
import licenses from './licenses.json';

async function renderSettings() {
  const context = await createTestContext();
  const { fileSystem } = context.platform;
  const photo = await createTestPhoto(context.database);
  await fileSystem.writeFile(photo.path, new Uint8Array(200_000));
  await fileSystem.writeFile(getClipAudioPath(photo.visitId, 'clip'), new Uint8Array(500_000));
  return { ...(await renderApp(context, { name: 'Settings' })), photo };
}

test('applies and stores the interface language at once', async () => {
  const { database } = await renderSettings();

  await pressButton(/App language/);
  await pressButton('한국어');

  expect(await screen.findByRole('button', { name: /모든 데이터 삭제/ })).toBeOnTheScreen();
  expect(await getSettings(database)).toMatchObject({ interfaceLanguage: 'ko' });
});

test('stores the default counterpart language', async () => {
  const { database } = await renderSettings();

  await pressButton(/Default language at the booths/);
  await pressButton('Japanese');

  await waitFor(async () =>
    expect(await getSettings(database)).toMatchObject({ defaultCounterpartLanguage: 'ja' }),
  );
});

test('displays storage by category and in total', async () => {
  await renderSettings();

  expect(await screen.findByText('0.7 MB')).toBeOnTheScreen();
  expect(screen.getByText('0.5 MB')).toBeOnTheScreen();
});

test('keeps the data when the deletion is cancelled', async () => {
  const { platform, photo } = await renderSettings();
  await pressButton(/Delete all data/);
  await screen.findByText(/1 visit and 1 photo/);

  await act(async () => platform.dialogs.closeDialog(false));

  await screen.findByRole('button', { name: /Delete all data/ });
  expect(await platform.fileSystem.fileExists(photo.path)).toBe(true);
});

test('returns to first launch after deleting all data', async () => {
  await renderSettings();

  await pressButton(/Delete all data/);
  await pressButton('Delete everything');

  expect(await screen.findByRole('button', { name: 'Import pack' })).toBeOnTheScreen();
});

test('About displays the licence of the bundled font', async () => {
  await renderSettings();

  await pressButton(/About/);
  await pressButton(/pretendard/);

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});

test('the output of `npm run licenses` covers every dependency', () => {
  expect(licenses.flatMap(({ packageNames }) => packageNames).sort()).toEqual(
    Object.keys(dependencies).sort(),
  );
});
