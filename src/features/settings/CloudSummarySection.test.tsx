import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getSettings } from '../../database/settings';

async function renderWithUrl(backendUrl = 'https://summary.example.com') {
  const context = await renderApp(undefined, { name: 'Settings' });
  fireEvent.changeText(await screen.findByLabelText('Server address'), backendUrl);
  return context;
}

function enableSwitch() {
  return act(async () =>
    fireEvent(screen.getByLabelText('Enhanced cloud summary'), 'valueChange', true),
  );
}

test('stores the consent time, and clears it when the URL changes', async () => {
  const { database } = await renderWithUrl();

  await enableSwitch();
  await pressButton('Agree and turn on');
  await screen.findByText(/^On\. You agreed/);
  expect(await getSettings(database)).toMatchObject({
    isCloudSummaryEnabled: true,
    consentAt: expect.any(Number),
  });

  fireEvent.changeText(screen.getByLabelText('Server address'), 'https://other.example.com');
  await screen.findByText(/^Off\./);
  expect(await getSettings(database)).toMatchObject({
    isCloudSummaryEnabled: false,
    consentAt: null,
  });
});

test('stays off when consent is declined', async () => {
  const { database } = await renderWithUrl();

  await enableSwitch();
  await pressButton('Cancel');

  expect((await getSettings(database)).isCloudSummaryEnabled).toBe(false);
});

test('rejects an HTTP URL', async () => {
  await renderWithUrl('http://summary.example.com');

  await enableSwitch();

  expect(await screen.findByText('The address must start with https://.')).toBeOnTheScreen();
});

test('reports the result of each connection test', async () => {
  const { platform } = await renderWithUrl();
  platform.summaryService.rejectNextCall(503);

  await pressButton('Test connection');
  expect(await screen.findByText(/^No summary server answered/)).toBeOnTheScreen();

  await pressButton('Test connection');
  expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
});
