import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestFollowUp, createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getVisitFollowUps } from '../../database/followUps';

async function renderFollowUp(fields = {}, routeName = 'FollowUps') {
  const context = await createTestContext();
  const { database, platform } = context;
  platform.clock.setTimestamp(Date.parse('2027-03-17T10:00:00Z'));
  const { id: visitId, showId } = await createTestVisit(database, { status: 'finished' });
  await createTestFollowUp(database, { visitId, text: 'Send the drawing', ...fields });
  await createTestFollowUp(database, { text: 'Follow-up of another show' });
  await renderApp(context, { name: routeName, params: { showId, visitId } });
  return { getFollowUps: () => getVisitFollowUps(database, visitId) };
}

test('keeps a completed follow-up in its section', async () => {
  await renderFollowUp({ dueDate: '2027-03-16' });

  fireEvent.press(await screen.findByRole('checkbox'));

  expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test.each([
  [['In a week'], '2027-03-24'],
  [[/^Date/, '2027-03-30'], '2027-03-30'],
  [['Remove due date'], null],
])('pressing %s stores the due date %s', async (buttonNames, dueDate) => {
  const { getFollowUps } = await renderFollowUp({ dueDate: '2027-03-20' });

  for (const name of ['Due Mar 20: Send the drawing', ...buttonNames]) await pressButton(name);

  await waitFor(async () => expect(await getFollowUps()).toMatchObject([{ dueDate }]));
});

test('sets a due date in Visit review', async () => {
  await renderFollowUp({}, 'VisitReview');

  await pressButton('Set a due date: Send the drawing');
  await pressButton('Tomorrow');

  expect(await screen.findByText('Mar 18')).toBeOnTheScreen();
});

test('opens the visit of a follow-up', async () => {
  await renderFollowUp();

  await pressButton(/^Send the drawing/);

  expect(await screen.findByLabelText('Follow-up 1')).toBeOnTheScreen();
});

test('counts only the show’s own follow-ups on Show home', async () => {
  await renderFollowUp({ dueDate: '2027-03-16' }, 'ShowHome');

  expect(await screen.findByText('1 to do · 1 overdue')).toBeOnTheScreen();
});
