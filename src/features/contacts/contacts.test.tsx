import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import {
  createTestContact,
  createTestExhibitor,
  createTestPhoto,
  createTestVisit,
} from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getVisitRecord } from '../../database/visitRecords';

const WECHAT_URL = 'https://u.wechat.com/example';

async function renderVisitScreen(name, seedRecords?) {
  const context = await createTestContext();
  const { database, platform } = context;
  const { id: visitId, showId } = await createTestVisit(database, {
    status: 'finished',
    exhibitorId: null,
  });
  platform.permissions.setStatus('camera', 'granted');
  await seedRecords?.(database, { visitId, showId });
  await renderApp(context, { name, params: { visitId, showId } });
  return { ...context, getRecord: () => getVisitRecord(database, visitId) };
}

function seedCard(database, { visitId }) {
  return createTestPhoto(database, { visitId, kind: 'card' });
}

function seedContact(database, { visitId }) {
  return createTestContact(database, { visitId });
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function scanQrCode(payload) {
  const context = await renderVisitScreen('Camera');
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  act(() => context.platform.camera.emitQrCode(payload));
  return context;
}

test('confirms a suggestion with one press', async () => {
  const { getRecord } = await renderVisitScreen('VisitReview', seedCard);

  await pressButton('Confirm Lin Wei');

  await waitFor(() => expect(screen.queryAllByText('Check against the card').length).toBe(0));
  expect((await getRecord()).contacts).toMatchObject([{ isConfirmed: true }]);
});

test('saves the corrections to a suggestion', async () => {
  const { getRecord } = await renderVisitScreen('VisitReview', seedCard);

  await pressButton('Edit Lin Wei');
  await typeText('Job title', 'Director');
  await pressButton('Confirm contact');

  await screen.findByText(/^Director/);
  expect((await getRecord()).contacts).toMatchObject([
    { name: 'Lin Wei', title: 'Director', isConfirmed: true },
  ]);
});

test('saves a typed contact with two phones', async () => {
  const { getRecord } = await renderVisitScreen('VisitReview');

  await pressButton('Add contact');
  await typeText('Name', ' 김민수 ');
  await typeText('Phone', '010-1234-5678');
  await pressButton('Add phone');
  await typeText('Phone 2', '02-123-4567');
  await pressButton('Save');

  await screen.findByText('김민수');
  expect((await getRecord()).contacts).toMatchObject([
    { name: '김민수', phones: ['010-1234-5678', '02-123-4567'] },
  ]);
});

test.each([
  ['', 'Enter a name or another detail.'],
  ['lin@', 'Enter an address like name@company.com.'],
])('rejects a form with only the email "%s"', async (email, expectedMessage) => {
  await renderVisitScreen('ContactForm');

  await typeText('Email', email);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the form open when saving fails', async () => {
  const { database } = await renderVisitScreen('ContactForm');
  await typeText('Name', 'Sato');
  jest.spyOn(database.adapter, 'batch').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Save');
  await pressButton('OK');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sato');
});

test('assigns the exhibitor that matches the card to a quick visit', async () => {
  const { getRecord } = await renderVisitScreen('VisitReview', async (database, ids) => {
    await createTestExhibitor(database, { showId: ids.showId, name: 'Suzhou Servo Systems' });
    await seedCard(database, ids);
  });

  await pressButton('Use this exhibitor');

  await screen.findByText('Suzhou Servo Systems');
  expect((await getRecord()).exhibitor.name).toBe('Suzhou Servo Systems');
});

test.each([
  ['all contacts', ['Export 1 contact (.vcf)']],
  ['one contact', [/Li Wei/, 'Share contact']],
])('shares %s as a vCard file', async (_, buttonNames) => {
  const { sharedFiles } = (await renderVisitScreen('Contacts', seedContact)).platform.shareSheet;

  for (const buttonName of buttonNames) await pressButton(buttonName);

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0].name).toMatch(/\.vcf$/);
  expect(Buffer.from(sharedFiles[0].bytes).toString()).toContain('FN:Li Wei');
});

test.each([
  ['MECARD:N:Sato;TEL:0312345678;;', { name: 'Sato', phones: ['0312345678'], photoId: null }],
  [WECHAT_URL, { source: 'qrWechat', photoId: expect.any(String) }],
  ['https://catalog.example/a', { note: 'https://catalog.example/a', website: '' }],
])('saves the QR code %s', async (payload, expectedContact) => {
  const { getRecord } = await scanQrCode(payload);

  await pressButton('Save');

  await screen.findByText('Saved');
  expect((await getRecord()).contacts).toMatchObject([expectedContact]);
});

test('does not photograph a WeChat code that has left the view', async () => {
  const { platform, getRecord } = await scanQrCode(WECHAT_URL);
  platform.clock.advanceTime(5000);
  const saveButton = await screen.findByRole('button', { name: 'Save' });

  await act(async () => fireEvent.press(saveButton));

  await screen.findByText('Point the camera at the code');
  expect((await getRecord()).photos).toEqual([]);
});

test('offers the second code in view after the first is dismissed', async () => {
  const { camera } = (await scanQrCode('first')).platform;
  act(() => camera.emitQrCode('second'));
  await screen.findByText('first');

  await pressButton('Close');
  act(() => camera.emitQrCode('first'));
  act(() => camera.emitQrCode('second'));

  expect(await screen.findByText('second')).toBeOnTheScreen();
});
