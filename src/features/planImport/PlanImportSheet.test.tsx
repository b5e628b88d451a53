import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { buildPlanBase64, enqueuePackFile } from '../../../test/factories/packs';
import { createTestHall } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getShowHalls } from '../../database/halls';

async function openSheet(hallFields?) {
  const context = await createTestContext();
  const { database, platform } = context;
  const { id: hallId, showId } = await createTestHall(database, hallFields);
  const bytes = Buffer.from(buildPlanBase64(), 'base64');
  platform.filePicker.enqueueImages([
    platform.fileSystem.createExternalFile('plan.png', bytes).uri,
  ]);
  const params = { showId, hallId };
  await renderApp(context, { name: 'FloorPlan', params }, { name: 'PlanImport', params });
  return { platform, getHalls: () => act(() => getShowHalls(database, showId)) };
}

function waitUntilClosed() {
  return waitFor(() =>
    expect(screen.queryAllByText(/^(Take a photo|Preparing the plan…)$/).length).toBe(0),
  );
}

test('adds a photo as the plan of an existing hall', async () => {
  const { getHalls } = await openSheet();
  await pressButton(/Take a photo/);
  await waitUntilClosed();
  expect(await getHalls()).toMatchObject([{ name: 'Hall 1', planSource: 'manual' }]);
});

test('adds a plan for a new hall', async () => {
  const { getHalls } = await openSheet();
  await pressButton('New hall');
  fireEvent.changeText(screen.getByLabelText('Hall name'), ' West ');
  await pressButton(/Choose from photos/);
  await waitUntilClosed();
  expect(await getHalls()).toMatchObject([{ planSource: null }, { name: 'West', widthPx: 800 }]);
});

test.each([
  [' ', /Enter the hall’s name/],
  ['hall 1', /already exists/],
])('refuses the new hall name %p', async (name, expectedMessage) => {
  await openSheet();
  await pressButton('New hall');
  fireEvent.changeText(screen.getByLabelText('Hall name'), name);
  await pressButton(/Choose from photos/);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('names the hall when the file is not an image', async () => {
  const { platform } = await openSheet();
  enqueuePackFile(platform, 'plan.pdf', '%PDF-1.7');
  await pressButton(/Choose a file/);
  expect(await screen.findByText(/“Hall 1” can’t be read/)).toBeOnTheScreen();
});

test('explains a denied camera permission', async () => {
  const { platform } = await openSheet();
  platform.permissions.setStatus('camera', 'denied');
  await pressButton(/Take a photo/);
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

test('removes a plan after a confirmation', async () => {
  const { getHalls } = await openSheet({ planImagePath: 'media/plans/1', widthPx: 8, heightPx: 6 });
  await pressButton('Remove this plan');
  await pressButton('Remove');
  await waitUntilClosed();
  expect(await getHalls()).toEqual([]);
});
