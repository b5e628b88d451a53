import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestExhibitor, createTestVisit } from '../../../test/factories/records';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getActiveVisit, getShowVisits, getVisit } from '../../database/visits';
import { MS_PER_MINUTE } from '../../domain/time/time';

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function renderNewExhibitor(context) {
  const exhibitor = await createTestExhibitor(context.database, { name: 'Ruida Connectors' });
  await renderApp(context, { name: 'ExhibitorDetail', params: { exhibitorId: exhibitor.id } });
  return exhibitor;
}

test('starts one visit on a double tap', async () => {
  const context = await createTestContext();
  const exhibitor = await renderNewExhibitor(context);
  const startButton = await findButton('Start visit');

  // One act scope delivers both presses before the button re-renders as disabled.
  act(() => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });

  await findButton('Finish visit');
  expect(await getShowVisits(context.database, exhibitor.showId)).toHaveLength(1);
  expect(context.platform.logger.entries).toEqual([]);
});

test('finishes the active visit and starts the next when the user confirms', async () => {
  const context = await createTestContext();
  const firstVisit = await createTestVisit(context.database);
  const exhibitor = await renderNewExhibitor(context);

  await pressButton('Start visit');
  await pressButton('Finish and start');

  await findButton('Finish visit');
  expect(await getVisit(context.database, firstVisit.id)).toMatchObject({ status: 'finished' });
  expect(await getActiveVisit(context.database)).toMatchObject({ exhibitorId: exhibitor.id });
});

test('offers only to resume at the exhibitor of the active visit', async () => {
  const context = await createTestContext();
  const { exhibitorId } = await createTestVisit(context.database);
  await renderApp(context, { name: 'ExhibitorDetail', params: { exhibitorId } });
  const resumeButton = await findButton('Resume visit: Hengli Servo');
  expect(screen.queryByRole('button', { name: 'Start visit' })).toBeNull();

  fireEvent.press(resumeButton);

  expect(await findButton('Finish visit')).toBeOnTheScreen();
});

test('includes time spent suspended in the elapsed time', async () => {
  const context = await createTestContext();
  const { clock } = context.platform;
  await createTestVisit(context.database, { startedAt: clock.getTimestamp() });
  await renderNewExhibitor(context);
  await findButton('Resume visit: Hengli Servo');

  clock.advanceTime(12 * MS_PER_MINUTE);

  await waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent(/^12:\d\d$/));
});

test('indicates a recording on the screens below the visit', async () => {
  await renderNewExhibitor(await createTestContext());
  await pressButton('Start visit');

  await pressButton('Record');

  expect(
    await screen.findAllByLabelText('Recording. Resume visit: Ruida Connectors', {
      includeHiddenElements: true,
    }),
  ).not.toHaveLength(0);
});

test('indicates an interrupted recording on the screens below the visit', async () => {
  const context = await createTestContext();
  await renderNewExhibitor(context);
  await pressButton('Start visit');
  await pressButton('Record');
  await screen.findByLabelText('Stop recording');

  act(() => context.platform.appLifecycle.emitState('background'));

  expect(
    await screen.findAllByText('Recording stopped', { includeHiddenElements: true }),
  ).not.toHaveLength(0);
});
