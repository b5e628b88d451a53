import { act, screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestShow } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderRoute(name, configurePlatform, showFields?) {
  const context = await createTestContext();
  configurePlatform(context.platform);
  const show = await createTestShow(context.database, showFields);
  await renderApp(context, { name, params: { showId: show.id } });
  return context.platform;
}

function removeChineseModels({ transcriber, translator }) {
  transcriber.setModelStatus('zh', 'missing');
  translator.setModelStatus('zh', 'missing');
}

test('the warning before the trip leads to a download of every missing model', async () => {
  const dates = { startDate: '2099-03-16', endDate: '2099-03-19' };
  const { network } = await renderRoute('ShowHome', removeChineseModels, dates);
  expect(await screen.findByText(/often fail in mainland China/)).toBeOnTheScreen();
  network.setOnline(true);

  await pressButton('Get ready');
  await pressButton('Download all');

  expect(await screen.findByText('Ready to work offline')).toBeOnTheScreen();
});

test('a past show counts its missing models without a warning', async () => {
  const dates = { startDate: '2001-03-16', endDate: '2001-03-19' };
  await renderRoute('ShowHome', removeChineseModels, dates);

  expect(await screen.findByText('3 things to set up')).toBeOnTheScreen();
  expect(screen.queryByText('Get ready')).toBeNull();
});

test('checks only the languages of the show', async () => {
  await renderRoute('OfflineReadiness', removeChineseModels, { counterpartLanguage: 'ja' });

  expect(await screen.findByText('Ready to work offline')).toBeOnTheScreen();
});

test('an unsupported model is reported as a limit', async () => {
  await renderRoute('OfflineReadiness', ({ transcriber }) =>
    transcriber.setModelStatus('zh', 'unsupported'),
  );

  expect(await screen.findByText('Not available on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Ready to record, with limits')).toBeOnTheScreen();
});

test('Allow requests an undetermined permission', async () => {
  await renderRoute('OfflineReadiness', ({ permissions }) =>
    permissions.setStatus('microphone', 'undetermined'),
  );

  await pressButton('Allow, Microphone');

  expect(await screen.findByText('Ready to work offline')).toBeOnTheScreen();
});

test('a denied permission is rechecked on return from the system settings', async () => {
  const { permissions, appLifecycle } = await renderRoute('OfflineReadiness', (platform) =>
    platform.permissions.setStatus('camera', 'denied'),
  );

  await pressButton('Settings, Camera');
  permissions.setStatus('camera', 'granted');
  await act(async () => appLifecycle.emitState('foreground'));

  expect(permissions.settingsOpenCount).toBe(1);
  expect(await screen.findByText('Ready to work offline')).toBeOnTheScreen();
});

test('low free space requires an action', async () => {
  await renderRoute('OfflineReadiness', ({ fileSystem }) => {
    fileSystem.freeByteCount = 300_000_000;
  });

  expect(await screen.findByRole('button', { name: 'Free up' })).toBeOnTheScreen();
  expect(screen.getByText('1 thing to set up')).toBeOnTheScreen();
});
