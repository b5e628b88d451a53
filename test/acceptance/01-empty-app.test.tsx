import { screen } from '@testing-library/react-native';

import { getShows } from '../../src/database/shows';
import { renderApp } from '../renderApp';

test('a fresh install shows the empty state and has no sample data', async () => {
  const { database } = await renderApp();

  expect(
    await screen.findByRole('heading', { name: 'Bring every booth talk home' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import pack' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'New empty show' })).toBeEnabled();
  expect(await getShows(database)).toEqual([]);
});
