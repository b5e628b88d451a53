import { screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestExhibitor, createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

function renderDetail(context, exhibitorId) {
  return renderApp(context, { name: 'ExhibitorDetail', params: { exhibitorId } });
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

test('explains that a deleted exhibitor is missing', async () => {
  await renderDetail(await createTestContext(), 'deleted');

  expect(await screen.findByText('This exhibitor is gone')).toBeOnTheScreen();
});
