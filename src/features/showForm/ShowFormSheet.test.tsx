import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getShows } from '../../database/shows';

async function enterShowName(name) {
  const context = await renderApp();
  await pressButton('New empty show');
  fireEvent.changeText(await screen.findByLabelText('Show name'), name);
  return context;
}

test('creates a show and opens it', async () => {
  const { database } = await enterShowName(' Tokyo Week ');
  await pressButton('Japanese');
  await pressButton('Create show');

  expect(await screen.findByRole('heading', { name: 'Tokyo Week' })).toBeOnTheScreen();
  expect(await getShows(database)).toMatchObject([
    { name: 'Tokyo Week', city: null, counterpartLanguage: 'ja' },
  ]);
});

test('requires a name', async () => {
  await enterShowName('  ');
  await pressButton('Create show');
  expect(await screen.findByRole('alert', { name: 'Enter the show’s name.' })).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await enterShowName('Tokyo Week');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(await screen.findByLabelText('Show name')).toBeOnTheScreen();
});
