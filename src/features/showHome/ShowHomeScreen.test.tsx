import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import {
  createTestExhibitor,
  createTestPhoto,
  createTestShow,
  createTestVisit,
} from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getShows } from '../../database/shows';

/** Opens a show whose targets are at A1 (visited), A10, A2 and B1. */
async function openShowHome(xByBoothCode?) {
  const context = await createTestContext();
  const { database } = context;
  const { id: showId } = await createTestShow(database);
  const [visitedTarget] = await Promise.all(
    ['A1', 'A10', 'A2', 'B1'].map((boothCode) =>
      createTestExhibitor(database, {
        showId,
        boothCode,
        name: `Company ${boothCode}`,
        isTarget: true,
        position: xByBoothCode ? { x: xByBoothCode[boothCode], y: 0, source: 'pack' } : null,
      }),
    ),
  );
  const visit = await createTestVisit(database, {
    exhibitorId: visitedTarget.id,
    status: 'finished',
  });
  await createTestPhoto(database, { visitId: visit.id });
  await renderApp(context);
  await pressButton(/Shanghai Automation Expo/);
  await screen.findByText('Ready to work offline');
  return context;
}

test('displays the fraction of targets visited', async () => {
  await openShowHome();
  expect(await screen.findByText('25%')).toBeOnTheScreen();
});

test('the next target is the first unvisited one in booth order', async () => {
  await openShowHome();
  expect(await screen.findByRole('button', { name: /Next target/ })).toHaveTextContent(
    /Company A2/,
  );
});

test('with coordinates, the next target continues from the last visited booth', async () => {
  await openShowHome({ A1: 90, A2: 10, A10: 50, B1: 80 });
  expect(await screen.findByRole('button', { name: /Next target/ })).toHaveTextContent(
    /Company B1/,
  );
});

test('changes the language of the show', async () => {
  await openShowHome();
  await pressButton(/Language at the booths/);
  fireEvent.press(await screen.findByText('Japanese'));
  const languageRow = await screen.findByRole('button', { name: /Language at the booths/ });
  await waitFor(() => expect(languageRow).toHaveTextContent(/Japanese/));
});

test('displays an edited name', async () => {
  await openShowHome();
  await pressButton('Show options');
  await pressButton('Edit show');
  fireEvent.changeText(await screen.findByLabelText('Show name'), 'Spring Expo');
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Spring Expo' })).toBeOnTheScreen();
});

test('deletion names its contents and can be cancelled', async () => {
  const { database } = await openShowHome();
  await pressButton('Show options');
  await pressButton('Delete show');

  expect(await screen.findByText(/4 exhibitors, 1 visit and 1 photo/)).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(await getShows(database)).toHaveLength(1);
});

test('deleting the only show returns to the empty state', async () => {
  await openShowHome();
  for (const label of ['Show options', 'Delete show', 'Delete']) await pressButton(label);
  expect(await screen.findByRole('button', { name: 'Import pack' })).toBeOnTheScreen();
});
