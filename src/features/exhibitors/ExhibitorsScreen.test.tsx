import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import {
  createTestExhibitor,
  createTestHall,
  createTestShow,
} from '../../../test/factories/records';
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

async function renderHallExhibitors(hallLabel) {
  const context = await createTestContext();
  const { id: showId } = await createTestShow(context.database);
  for (const [hallName, name] of [
    ['1.1', 'Brückner Antriebe'],
    ['East', 'Hengli Servo'],
  ]) {
    const hall = await createTestHall(context.database, { showId, name: hallName });
    await createTestExhibitor(context.database, { showId, name, hallId: hall.id, hallName });
  }
  await renderApp(context, { name: 'Exhibitors', params: { showId } });
  await pressButton('All halls');
  await pressButton(hallLabel);
  await screen.findByRole('button', { name: 'All 1' });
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

test('re-renders only the starred row', async () => {
  const names = ['Alder Drives', 'Birch Motors', 'Cedar Sensors'];
  await renderExhibitors(names);
  await screen.findByText('Cedar Sensors');
  // A host element receives a new props object whenever its row renders.
  const previousProps = names.map((name) => screen.getByText(name).props);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Target: Birch Motors' }));
  await screen.findByRole('checkbox', { checked: true });

  expect(
    names.filter((name, index) => screen.getByText(name).props !== previousProps[index]),
  ).toEqual(['Birch Motors']);
});

test('highlights the characters of a local name that match pinyin', async () => {
  const context = await createTestContext();
  const { showId } = await createTestExhibitor(context.database, { localName: '深圳汇川技术' });
  await renderApp(context, { name: 'Exhibitors', params: { showId } });
  await screen.findByText('深圳汇川技术');

  enterQuery('huichuan');

  expect(await screen.findByText('汇川')).toHaveStyle({ color: '#1F4FE0' });
});

test('lists only the exhibitors of the selected hall', async () => {
  await renderHallExhibitors('Hall 1.1');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Target: Brückner Antriebe');
});

test('offers the matches in other halls', async () => {
  await renderHallExhibitors('East');
  enterQuery('bruck');

  await pressButton('Show all matches');

  expect(await screen.findByRole('button', { name: /Brückner Antriebe/ })).toBeOnTheScreen();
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
