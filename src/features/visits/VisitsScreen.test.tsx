import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import {
  createTestContact,
  createTestShow,
  createTestVisit,
} from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderVisits(...visits) {
  const context = await createTestContext();
  const { id: showId } = await createTestShow(context.database);
  for (const visit of visits)
    await createTestVisit(context.database, { showId, status: 'finished', ...visit });
  await renderApp(context, { name: 'Visits', params: { showId } });
}

test('offers to find an exhibitor when the show has no visits', async () => {
  await renderVisits();

  expect(await screen.findByRole('button', { name: 'Find an exhibitor' })).toBeOnTheScreen();
});

test("groups visits by the venue's date, newest first", async () => {
  await renderVisits(
    { startedAt: Date.UTC(2027, 2, 16, 2) },
    { startedAt: Date.UTC(2027, 2, 16, 23) },
  );

  const [firstHeading, secondHeading] = await screen.findAllByRole('heading', { name: /, Mar/ });
  expect(firstHeading).toHaveTextContent('Wed, Mar 17');
  expect(secondHeading).toHaveTextContent('Tue, Mar 16');
});

test('opens the review of a finished visit', async () => {
  await renderVisits({ rating: 4 });

  await pressButton(/Hengli Servo/);

  expect(await screen.findByRole('radio', { name: '4 stars' })).toBeChecked();
});

test('resumes an active visit', async () => {
  await renderVisits({ status: 'active' });

  await pressButton(/In progress/);

  expect(await screen.findByRole('button', { name: 'Finish visit' })).toBeOnTheScreen();
});

test('returns to Show home with one press after a visit is finished', async () => {
  await renderVisits({ status: 'active' });
  await pressButton(/In progress/);
  await pressButton('Finish visit');

  await pressButton('Next booth');

  expect(await screen.findByRole('button', { name: 'Quick visit' })).toBeOnTheScreen();
});

test('finds a visit by the name of its contact', async () => {
  const context = await createTestContext();
  const { id: visitId, showId } = await createTestVisit(context.database, { status: 'finished' });
  await createTestContact(context.database, { visitId, name: 'Amy Wang' });
  await renderApp(context, { name: 'Visits', params: { showId } });

  fireEvent.changeText(await screen.findByLabelText('Search visits'), 'wang');

  expect(await screen.findByText('In a contact')).toBeOnTheScreen();
});

test('shows only the matching visits, with an excerpt and its source', async () => {
  await renderVisits({ notes: 'Supports EtherCAT' }, { exhibitorId: null, companyName: 'Acme' });
  await screen.findByText('Acme');

  fireEvent.changeText(screen.getByLabelText('Search visits'), 'ethercat');

  expect(await screen.findByText('Supports EtherCAT')).toBeOnTheScreen();
  expect(screen.getByText('In your notes')).toBeOnTheScreen();
  expect(screen.queryByText('Acme')).not.toBeOnTheScreen();
});

test('clearing a search without results lists the visits again', async () => {
  await renderVisits({ exhibitorId: null, companyName: 'Acme' });
  fireEvent.changeText(await screen.findByLabelText('Search visits'), 'zebra');
  await screen.findByText('No visits match “zebra”');

  await pressButton('Clear search');

  expect(await screen.findByText('Acme')).toBeOnTheScreen();
});

test('shows a rating given in the review after going back', async () => {
  await renderVisits({});
  await pressButton(/Hengli Servo/);
  const star = await screen.findByRole('radio', { name: '3 stars' });
  fireEvent.press(star);

  fireEvent(star, 'dismissed', { nativeEvent: { dismissCount: 1 } });

  expect(await screen.findByLabelText('Rated 3 of 5')).toBeOnTheScreen();
});
