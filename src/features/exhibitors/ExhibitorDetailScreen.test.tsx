import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import {
  createTestClip,
  createTestExhibitor,
  createTestVisit,
} from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getVisit } from '../../database/visits';

function renderDetail(context, exhibitorId) {
  return renderApp(context, { name: 'ExhibitorDetail', params: { exhibitorId } });
}

/** Opens the deletion dialog of a manual exhibitor that has one visit with one clip. */
async function requestDeletion() {
  const context = await createTestContext();
  const { database } = context;
  const { id: exhibitorId, showId } = await createTestExhibitor(database, { source: 'manual' });
  const visit = await createTestVisit(database, { exhibitorId, status: 'finished' });
  await createTestClip(database, { visitId: visit.id });
  await renderApp(
    context,
    { name: 'Exhibitors', params: { showId } },
    { name: 'ExhibitorDetail', params: { exhibitorId } },
  );
  await pressButton('More');
  await pressButton('Delete exhibitor');
  return { database, visit };
}

test('shows the location and profile', async () => {
  const context = await createTestContext();
  const fields = {
    localName: '恒力伺服',
    hallName: '5.1H',
    boothCode: 'B042',
    country: 'China',
    website: 'hengli.example',
  };
  const exhibitor = await createTestExhibitor(context.database, {
    ...fields,
    categories: ['Motors', 'Drives'],
  });

  await renderDetail(context, exhibitor.id);

  for (const text of [exhibitor.name, 'Motors, Drives', ...Object.values(fields)]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('opens a past visit, listed in the time zone of the venue', async () => {
  const context = await createTestContext();
  const visit = await createTestVisit(context.database, {
    status: 'finished',
    startedAt: Date.UTC(2027, 2, 15, 23, 30),
    utcOffsetMinutes: 540,
    notes: 'Quiet motor',
  });
  await renderDetail(context, visit.exhibitorId);

  await pressButton(/Tue, Mar 16 · 08:30/);

  expect(await screen.findByDisplayValue('Quiet motor')).toBeOnTheScreen();
});

test('shows the note on what to ask during the visit', async () => {
  const context = await createTestContext();
  await renderDetail(context, (await createTestExhibitor(context.database)).id);

  fireEvent.changeText(await screen.findByLabelText('What to ask'), 'Is there a brake option?');
  await pressButton('Start visit');

  expect(await screen.findByText('Is there a brake option?')).toBeOnTheScreen();
});

test('has no menu for an imported exhibitor', async () => {
  const context = await createTestContext();
  await renderDetail(context, (await createTestExhibitor(context.database)).id);

  await screen.findByRole('checkbox');

  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

test('names the visits that a deletion removes, and keeps them on Cancel', async () => {
  const { database, visit } = await requestDeletion();

  expect(await screen.findByText(/also deletes 1 visit and 1 recording/)).toBeOnTheScreen();
  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Start visit' });
  expect(await getVisit(database, visit.id)).toEqual(visit);
});

test('returns to the list after a confirmed deletion', async () => {
  await requestDeletion();

  const confirmButton = await screen.findByRole('button', { name: 'Delete with visits' });
  await act(async () => fireEvent.press(confirmButton));

  expect(await screen.findByText('No exhibitors yet')).toBeOnTheScreen();
});

test('explains that a deleted exhibitor is missing', async () => {
  await renderDetail(await createTestContext(), 'deleted');

  expect(await screen.findByText('This exhibitor is gone')).toBeOnTheScreen();
});
