import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '../../../test/createTestContext';
import {
  createTestExhibitor,
  createTestHall,
  createTestShow,
} from '../../../test/factories/records';
import { layoutPlanViewer, tapPlanViewer } from '../../../test/layoutPlanViewer';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const PLAN = { planImagePath: 'plan', widthPx: 800, heightPx: 600, planSource: 'pack' };
const KITA = {
  id: 'kita',
  name: 'Kita Gears',
  boothCode: 'A10',
  hallId: 'hall1',
  position: { x: 100, y: 100, source: 'pack' },
};
const MINAMI = { ...KITA, id: 'minami', name: 'Minami Motors' };

async function renderFloorPlan(exhibitors, { plan = PLAN, exhibitorId } = {}) {
  const context = await createTestContext();
  const { database } = context;
  const { id: showId } = await createTestShow(database);
  for (const name of ['1', '2']) {
    await createTestHall(database, { id: `hall${name}`, showId, name, ...plan });
  }
  for (const exhibitor of exhibitors) await createTestExhibitor(database, { showId, ...exhibitor });
  await renderApp(context, { name: 'FloorPlan', params: { showId, exhibitorId } });
  if (plan) await layoutPlanViewer();
}

test('opens the hall that has remaining targets and shows their count', async () => {
  await renderFloorPlan([KITA, { ...MINAMI, hallId: 'hall2', isTarget: true }]);

  expect(screen.getByRole('button', { name: 'Hall 2 (1 left)' })).toBeSelected();
});

test('a shared booth opens a list that leads to an exhibitor and back', async () => {
  await renderFloorPlan([KITA, MINAMI]);

  await pressButton('A10 · 2 exhibitors');
  await pressButton(/^Minami Motors/);
  expect(await screen.findByRole('button', { name: 'Start visit' })).toBeOnTheScreen();
  await pressButton('Back to the list');

  expect(await screen.findByRole('button', { name: /^Kita Gears/ })).toBeOnTheScreen();
});

test('a search result opens its hall with its marker selected', async () => {
  await renderFloorPlan([KITA, { ...MINAMI, hallId: 'hall2' }]);

  await pressButton('Find an exhibitor');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'minami');
  await pressButton(/^Minami Motors/);
  await screen.findByRole('button', { name: 'Start visit' });
  await layoutPlanViewer();

  expect(await screen.findByRole('button', { name: 'A10 · Minami Motors' })).toBeSelected();
});

test('turning the walking order off removes the numbers', async () => {
  await renderFloorPlan([{ ...KITA, isTarget: true }]);
  await screen.findByRole('button', { name: 'A10 · Kita Gears · Target · Stop 1' });

  fireEvent.press(screen.getByRole('switch', { name: 'Walking order' }));

  expect(
    await screen.findByRole('button', { name: 'A10 · Kita Gears · Target' }),
  ).toBeOnTheScreen();
});

test('names the hall and offers Set position when a position is outside the plan', async () => {
  await renderFloorPlan([{ ...KITA, position: { ...KITA.position, x: 900 } }], {
    exhibitorId: KITA.id,
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(/outside the plan of Hall 1/);
  await pressButton('Set position');

  expect(await screen.findByRole('button', { name: 'Save position' })).toBeDisabled();
});

test('without a plan, offers to add one and lists the targets in booth order', async () => {
  const target = { isTarget: true, position: null };
  await renderFloorPlan(
    [
      { ...KITA, ...target },
      { ...MINAMI, ...target, boothCode: 'A9' },
    ],
    { plan: null },
  );

  expect(await screen.findByText('No floor plan in this pack')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add floor plan' })).toBeOnTheScreen();
  const [firstToggle] = await screen.findAllByRole('checkbox');
  expect(firstToggle).toHaveAccessibleName('Target: Minami Motors');
});

test('a tapped and saved position becomes a marker', async () => {
  await renderFloorPlan([{ ...KITA, hallId: null, position: null }], { exhibitorId: KITA.id });

  await pressButton('Set position');
  await screen.findByRole('button', { name: 'Save position' });
  await tapPlanViewer({ x: 195, y: 300 });
  await pressButton('Save position');

  await screen.findByRole('button', { name: 'Move position' });
  expect(await screen.findByRole('button', { name: 'A10 · Kita Gears' })).toBeSelected();
});
