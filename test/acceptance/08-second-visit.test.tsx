import { screen } from '@testing-library/react-native';

import { getShowVisits } from '../../src/database/visits';
import { createTestContext } from '../createTestContext';
import { createTestExhibitor, createTestVisit } from '../factories/records';
import { pressButton } from '../pressButton';
import { renderApp } from '../renderApp';

test('declining the prompt at a second booth keeps the first visit active', async () => {
  const context = await createTestContext();
  const firstVisit = await createTestVisit(context.database, { status: 'active' });
  const { showId } = firstVisit;
  const { id } = await createTestExhibitor(context.database, { showId, name: 'Ruida Connectors' });
  await renderApp(context, { name: 'ExhibitorDetail', params: { exhibitorId: id } });

  await pressButton('Start visit');
  expect(await screen.findByText(/visit to Hengli Servo is still in progress/)).toBeOnTheScreen();
  await pressButton('Keep current visit');

  await screen.findByRole('button', { name: 'Start visit', busy: false });
  expect(await getShowVisits(context.database, showId)).toEqual([firstVisit]);
});
