import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestExhibitor } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderList() {
  const context = await createTestContext();
  const { showId } = await createTestExhibitor(context.database, {
    name: 'Hengli Servo',
    boothCode: 'A101',
    country: 'China',
    source: 'manual',
  });
  return renderApp(context, { name: 'Exhibitors', params: { showId } });
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function enterNewName(name) {
  const context = await renderList();
  await pressButton('Add exhibitor');
  await enterText('Company name', name);
  return context;
}

test('adds the name of a search without results and opens it', async () => {
  await renderList();
  await enterText('Search exhibitors', 'Zephyr Pumps ');

  await pressButton('Add “Zephyr Pumps” as an exhibitor');
  await pressButton('Add');

  expect(await screen.findByRole('heading', { name: 'Zephyr Pumps' })).toBeOnTheScreen();
});

test('selects the visit template from a suggested category', async () => {
  await enterNewName('Zephyr');

  await pressButton('Sensors');
  await screen.findByDisplayValue('Sensors');
  await pressButton('Add');

  expect(await screen.findByText(/starts with the “Sensors” questions/)).toBeOnTheScreen();
});

test('edits a manual exhibitor', async () => {
  await renderList();
  await pressButton(/Hengli Servo/);
  await pressButton('More');
  await pressButton('Edit exhibitor');

  await enterText('Country', 'Taiwan');
  await pressButton('Save');

  expect(await screen.findByText('Taiwan')).toBeOnTheScreen();
});

test('requires a name', async () => {
  await enterNewName('  ');

  await pressButton('Add');

  expect(await screen.findByRole('alert', { name: 'Enter the company’s name.' })).toBeOnTheScreen();
});

test('refuses a duplicate until its booth differs', async () => {
  await enterNewName('hengli servo');
  await enterText('Booth', 'a101');
  await pressButton('Add');
  await screen.findByRole('alert', { name: /already in the list/ });

  await enterText('Booth', 'A102');
  await pressButton('Add');

  expect(await screen.findByRole('heading', { name: 'hengli servo' })).toBeOnTheScreen();
});

test('keeps the typed text when saving fails', async () => {
  const { database } = await enterNewName('Zephyr');
  jest.spyOn(database.adapter, 'batch').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Add');
  await pressButton('OK');

  expect(await screen.findByDisplayValue('Zephyr')).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await enterNewName('Zephyr');

  await pressButton('Close');

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});
