import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getVisitRecord } from '../../src/database/visitRecords';
import { pressButton } from '../pressButton';
import { renderVisitScreen } from '../renderVisitScreen';

const BANNER_TITLE = 'Microphone access is off';

async function renderWithDeniedMicrophone() {
  const context = await renderVisitScreen(({ permissions }) =>
    permissions.setStatus('microphone', 'denied'),
  );
  await screen.findByText(BANNER_TITLE);
  return context;
}

test('a denied microphone disables every record button', async () => {
  await renderWithDeniedMicrophone();

  for (const button of screen.getAllByLabelText(/^(Record|Record answer|Voice memo)$/)) {
    expect(button).toBeDisabled();
  }
});

test('a photo is saved while the microphone is denied', async () => {
  const { database, visit } = await renderWithDeniedMicrophone();

  await act(async () => fireEvent.press(screen.getByLabelText('Photo')));
  await pressButton('Take photo');

  await waitFor(async () =>
    expect((await getVisitRecord(database, visit.id)).photos).toHaveLength(1),
  );
});

test('granting the microphone in system settings enables recording on return', async () => {
  const { permissions, appLifecycle } = (await renderWithDeniedMicrophone()).platform;

  await pressButton('Open Settings');
  permissions.setStatus('microphone', 'granted');
  await act(async () => appLifecycle.emitState('foreground'));

  expect(permissions.settingsOpenCount).toBe(1);
  expect(screen.getByLabelText('Record')).toBeEnabled();
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});
