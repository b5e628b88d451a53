import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestContext } from '../../../test/createTestContext';
import { buildHall } from '../../../test/factories/entities';
import { buildMarkerGrid } from '../../../test/factories/planMarkers';
import { layoutPlanViewer, tapPlanViewer } from '../../../test/layoutPlanViewer';
import { ServicesContext } from '../../hooks';
import { PlanViewer } from './PlanViewer';

const hall = buildHall({ planImagePath: 'plans/hall', widthPx: 8000, heightPx: 6000 });

async function renderViewer(markers) {
  const { services } = await createTestContext();
  const handlers = { onMarkerPress: jest.fn(), onPlanPress: jest.fn() };
  const onRender = jest.fn();
  render(
    <ServicesContext value={services}>
      <Profiler id="viewer" onRender={onRender}>
        <PlanViewer
          hall={hall}
          markers={markers}
          selectedMarkerId={null}
          insets={{ top: 0, bottom: 0 }}
          {...handlers}
        />
      </Profiler>
    </ServicesContext>,
  );
  await layoutPlanViewer();
  onRender.mockClear();
  return { ...handlers, onRender };
}

async function countMountedViews(markers) {
  await renderViewer(markers);
  const viewCount = screen.root.findAll((node) => typeof node.type === 'string').length;
  screen.unmount();
  return viewCount;
}

test('renders only after a pan and pinch over 3,000 booths has ended', async () => {
  const { onRender } = await renderViewer(buildMarkerGrid(3000, ['default', 'target', 'visited']));
  const pan = getByGestureTestId('plan-pan').handlers;
  const pinch = getByGestureTestId('plan-pinch').handlers;

  // fireGestureHandler always completes a gesture, so the callbacks are called one by one.
  await act(async () => {
    pan.onBegin({});
    pinch.onTouchesMove({ allTouches: [150, 240].map((x) => ({ x, y: 300 })) });
    pinch.onStart({});
    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      pinch.onChange({ scaleChange: 1.1 });
      pan.onChange({ changeX: 4, changeY: -3 });
      await new Promise(requestAnimationFrame);
    }
    pinch.onEnd({}, true);
  });
  expect(onRender).not.toHaveBeenCalled();

  await act(async () => pan.onFinalize({}, true));
  expect(onRender).toHaveBeenCalled();
});

test('continues a pan in the direction of its release velocity', async () => {
  await renderViewer(buildMarkerGrid(12));

  await act(async () =>
    fireGestureHandler(getByGestureTestId('plan-pan'), [{ translationX: 0, velocityX: 800 }]),
  );

  expect(screen.getByRole('button', { name: 'Booth 0' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Booth 3' })).toBeNull();
});

test('mounts as many views for 3,000 booths as for 300', async () => {
  expect(await countMountedViews(buildMarkerGrid(3000))).toBe(
    await countMountedViews(buildMarkerGrid(300)),
  );
});

test('bounds the mounted views when all 3,000 booths are targets or visited', async () => {
  expect(await countMountedViews(buildMarkerGrid(3000, ['target', 'visited']))).toBeLessThan(500);
});

test('reports the booth near a tap', async () => {
  const { onMarkerPress } = await renderViewer(buildMarkerGrid(12));

  await tapPlanViewer({ x: 160, y: 310 });

  expect(onMarkerPress).toHaveBeenCalledWith('booth-5');
});

test.each([
  ['between booths', { x: 195, y: 300 }, { x: expect.closeTo(4000), y: expect.closeTo(3000) }],
  ['outside the image', { x: 195, y: 20 }, null],
])('reports a tap %s', async (_description, viewPoint, expectedPlanPoint) => {
  const { onPlanPress } = await renderViewer(buildMarkerGrid(12));

  await tapPlanViewer(viewPoint);

  expect(onPlanPress).toHaveBeenCalledWith(expectedPlanPoint);
});

test.each(['accessibilityTap', 'accessibilityAction'])(
  'activates a dot and a pin on %s',
  async (eventName) => {
    const { onMarkerPress } = await renderViewer(buildMarkerGrid(12, ['default', 'target']));

    fireEvent(screen.getByRole('button', { name: 'Booth 0' }), eventName);
    fireEvent(screen.getByRole('button', { name: 'Booth 1' }), eventName);

    expect(onMarkerPress.mock.calls).toEqual([['booth-0'], ['booth-1']]);
  },
);
