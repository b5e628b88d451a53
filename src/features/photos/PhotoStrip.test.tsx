import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PICTURE_URIS } from '../../../dev/fakes/cameraPictures';
import { createTestContext } from '../../../test/createTestContext';
import { createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderPhotoStrip(cameraStatus = 'granted') {
  const context = await createTestContext();
  const visit = await createTestVisit(context.database, { status: 'finished' });
  context.platform.permissions.setStatus('camera', cameraStatus);
  return renderApp(context, { name: 'VisitReview', params: { visitId: visit.id } });
}

async function importImages(platform, imageUris = [PICTURE_URIS.booth]) {
  platform.filePicker.enqueueImages(imageUris);
  await pressButton('Add from gallery');
}

async function takePhoto() {
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await act(async () => fireEvent.press(shutter));
}

async function openCamera() {
  const button = await screen.findByRole('button', { name: 'Open camera' });
  await act(async () => fireEvent.press(button));
}

test('saves each camera photo with the kind selected when it was taken', async () => {
  await renderPhotoStrip('undetermined');

  await openCamera();
  await takePhoto();
  await screen.findByText('1 photo');
  fireEvent.press(screen.getByRole('radio', { name: 'Card' }));
  await takePhoto();
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Photo 2: Card' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1: Booth' })).toBeOnTheScreen();
});

test('explains a refusal of the camera prompt', async () => {
  const { platform } = await renderPhotoStrip('undetermined');
  platform.permissions.promptResponse = 'denied';

  await openCamera();

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('imports from the gallery when the camera is denied', async () => {
  const { platform } = await renderPhotoStrip('denied');

  await importImages(platform);

  expect(await screen.findByRole('button', { name: 'Photo 1: Other' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open camera' })).toBeDisabled();
});

test('enables the camera on return from system settings', async () => {
  const { platform } = await renderPhotoStrip('denied');

  await pressButton('Open Settings');
  platform.permissions.setStatus('camera', 'granted');
  await act(async () => platform.appLifecycle.emitState('foreground'));

  expect(platform.permissions.settingsOpenCount).toBe(1);
  expect(screen.getByRole('button', { name: 'Open camera' })).toBeEnabled();
});

test('reports an undecodable image and saves the others', async () => {
  const { platform } = await renderPhotoStrip();
  const corruptFile = platform.fileSystem.createExternalFile('corrupt.jpg', 'not an image');

  await importImages(platform, [corruptFile.uri, PICTURE_URIS.booth]);

  expect(await screen.findByText('1 photo wasn’t saved')).toBeOnTheScreen();
  await pressButton('OK');
  expect(await screen.findByRole('button', { name: 'Photo 1: Other' })).toBeOnTheScreen();
});

test("changes a photo's kind", async () => {
  const { platform } = await renderPhotoStrip();
  await importImages(platform);

  await pressButton('Photo 1: Other');
  fireEvent.press(await screen.findByRole('radio', { name: 'Product' }));
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Photo 1: Product' })).toBeOnTheScreen();
});

test("deletes a photo's files after confirmation", async () => {
  const { platform } = await renderPhotoStrip();
  await importImages(platform);

  await pressButton('Photo 1: Other');
  expect(await platform.fileSystem.listFiles('media')).toHaveLength(2);
  await pressButton('Delete photo');
  await pressButton('Delete');

  await waitFor(async () => expect(await platform.fileSystem.listFiles('media')).toEqual([]));
  expect(await screen.findByRole('button', { name: 'Open camera' })).toBeOnTheScreen();
});

test('opens the viewer at the pressed photo and pages to the next', async () => {
  const { platform } = await renderPhotoStrip();
  await importImages(platform, Array(3).fill(PICTURE_URIS.booth));

  await pressButton('Photo 2: Other');
  await screen.findByText('2 of 3');
  await pressButton('Next photo');

  expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
});

test('shows the following photo after a deletion', async () => {
  const { platform } = await renderPhotoStrip();
  await importImages(platform, Array(3).fill(PICTURE_URIS.booth));

  await pressButton('Photo 2: Other');
  await screen.findByText('2 of 3');
  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('takes another photo after checking the last one in the viewer', async () => {
  await renderPhotoStrip();
  await openCamera();
  await takePhoto();

  await pressButton('1 photo');
  await pressButton('Close');
  await takePhoto();

  expect(await screen.findByRole('button', { name: '2 photos' })).toBeOnTheScreen();
});
