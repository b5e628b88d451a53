import { screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import { createTestExhibitor, createTestVisit } from '../../../test/factories/records';
import { layoutPlanViewer } from '../../../test/layoutPlanViewer';
import { openImportedShow } from '../../../test/openImportedShow';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { getActiveVisit } from '../../database/visits';

async function openShowWithTarget(activeVisitFields?) {
  const context = await createTestContext();
  const { showId } = await createTestExhibitor(context.database, { isTarget: true });
  if (activeVisitFields) await createTestVisit(context.database, { showId, ...activeVisitFields });
  return renderApp(context, { name: 'ShowHome', params: { showId } });
}

async function openBoothSheet() {
  const context = await openImportedShow();
  await pressButton(/^Floor plan/);
  await layoutPlanViewer();
  await pressButton('A01 · Kita Gears');
  return context;
}

test.each([
  ['the next target', openShowWithTarget, 'Start visit'],
  ['Quick visit', openShowWithTarget, 'Quick visit'],
  ['a booth sheet', openBoothSheet, 'Start visit'],
])('recording starts in two taps from %s', async (_origin, openScreen, label) => {
  const { platform } = await openScreen();

  await pressButton(label);
  await pressButton('Record');

  await screen.findByLabelText('Stop recording');
  expect(platform.microphone.isStreaming).toBe(true);
});

test('a quick visit has the general template and asks for its company', async () => {
  const { database } = await openShowWithTarget();

  await pressButton('Quick visit');

  await screen.findByText('Which company is this?');
  expect(await getActiveVisit(database)).toMatchObject({
    exhibitorId: null,
    template: { industry: 'general' },
  });
});

test('a second quick visit asks to finish the first by its typed name', async () => {
  await openShowWithTarget({ exhibitorId: null, companyName: '파란 부스' });
  await screen.findByRole('button', { name: 'Resume visit: 파란 부스' });

  await pressButton('Quick visit');

  expect(await screen.findByText(/visit to 파란 부스 is still in progress/)).toBeOnTheScreen();
});
