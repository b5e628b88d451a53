import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestExhibitor, createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderPicker(visitFields = { exhibitorId: null }) {
  const context = await createTestContext();
  const { database } = context;
  const { id, showId } = await createTestVisit(database, { status: 'finished', ...visitFields });
  await createTestExhibitor(database, { showId, name: 'Lanshan Motion', boothCode: 'E301' });
  await createTestExhibitor(database, { showId, name: 'Yunfeng Drives', isTarget: true });
  const params = { visitId: id };
  await renderApp(context, { name: 'VisitReview', params }, { name: 'VisitCompany', params });
  return screen.findByLabelText('Company name or booth');
}

test('names a quick visit', async () => {
  fireEvent.changeText(await renderPicker(), 'Blue gripper booth ');

  await pressButton(/Use “Blue gripper booth” as the name/);

  expect(await screen.findByRole('heading', { name: 'Blue gripper booth' })).toBeOnTheScreen();
});

test('matches a quick visit to an exhibitor by booth', async () => {
  fireEvent.changeText(await renderPicker(), 'e301');

  await pressButton(/^Lanshan Motion/);

  expect(await screen.findByRole('heading', { name: 'Lanshan Motion' })).toBeOnTheScreen();
});

test('lists the targets before anything is typed', async () => {
  await renderPicker();

  expect(await screen.findByText('Yunfeng Drives')).toBeOnTheScreen();
  expect(screen.queryByText('Lanshan Motion')).not.toBeOnTheScreen();
});

test('removes a wrong exhibitor', async () => {
  await renderPicker({});

  await pressButton(/^Remove Hengli/);

  expect(await screen.findByRole('heading', { name: 'Unnamed company' })).toBeOnTheScreen();
});
