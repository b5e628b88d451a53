import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestExhibitor, createTestShow } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderExhibitors(names = ['Brückner Antriebe', 'Hengli Servo']) {
  const context = await createTestContext();
  const { id: showId } = await createTestShow(context.database);
  for (const name of names) await createTestExhibitor(context.database, { showId, name });
  await renderApp(context, { name: 'Exhibitors', params: { showId } });
  await screen.findByRole('button', { name: `All ${names.length}` });
  return context;
}

function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search exhibitors'), query);
}

test('narrows the list as the user types', async () => {
  await renderExhibitors();

  enterQuery('bruck');

  await screen.findByRole('button', { name: 'All 1' });
  expect(screen.getByRole('button', { name: /Brückner Antriebe/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Hengli Servo/ })).toBeNull();
});

test('lists only the starred exhibitor under Targets', async () => {
  await renderExhibitors();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Target: Hengli Servo' }));
  await pressButton('Targets 1');

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Target: Hengli Servo');
});

test('reports a failed save and leaves the star cleared', async () => {
  const { database } = await renderExhibitors();
  jest.spyOn(database.adapter, 'batch').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Target: Hengli Servo' }));

  expect(await screen.findByText('That didn’t go through')).toBeOnTheScreen();
  await pressButton('OK');
  expect(await screen.findByRole('checkbox', { name: 'Target: Hengli Servo' })).not.toBeChecked();
});

test('names a query that has no results', async () => {
  await renderExhibitors();

  enterQuery('laser');

  expect(await screen.findByText('No match for “laser”')).toBeOnTheScreen();
});

test('offers the matches that the filter hides', async () => {
  await renderExhibitors();
  await pressButton('Targets 0');
  enterQuery('servo');

  await pressButton('Show all matches');

  expect(await screen.findByRole('button', { name: /Hengli Servo/ })).toBeOnTheScreen();
});

test('shows the empty state for a show without exhibitors', async () => {
  await renderExhibitors([]);

  expect(await screen.findByText('No exhibitors yet')).toBeOnTheScreen();
});
