import { buildMarkerGrid } from '../../../test/factories/planMarkers';
import { findTappedMarker, MAX_PIN_COUNT, selectAccessibleDots, selectPins } from './markers';

const planRegion = { x: 0, y: 0, width: 8000, height: 6000 };
const cornerRegion = { x: 0, y: 0, width: 250, height: 125 };
const buildMarker = (x, overrides = {}) => ({
  id: `${x}`,
  status: 'default',
  position: { x, y: 0 },
  ...overrides,
});

describe('findTappedMarker', () => {
  const markers = [buildMarker(100), buildMarker(120)];

  test('picks the nearest marker', () => {
    expect(findTappedMarker(markers, [], { x: 112, y: 0 }, 1)).toBe(markers[1]);
  });

  test('prefers the pin under the finger to a nearer dot', () => {
    expect(findTappedMarker(markers, [markers[0]], { x: 112, y: 0 }, 1)).toBe(markers[0]);
  });

  test('measures the touch radius in view points', () => {
    expect(findTappedMarker(markers, [], { x: 0, y: 0 }, 1)).toBeUndefined();
    expect(findTappedMarker(markers, [], { x: 0, y: 0 }, 0.2)).toBe(markers[0]);
  });
});

describe('selectPins', () => {
  test('lists targets in walking order, then visited booths', () => {
    const markers = [
      buildMarker(1),
      buildMarker(2, { status: 'visited' }),
      buildMarker(3, { status: 'target', orderNumber: 2 }),
      buildMarker(4, { status: 'target', orderNumber: 1 }),
    ];

    expect(selectPins(markers, planRegion, 1).map(({ id }) => id)).toEqual(['4', '3', '2']);
  });

  test('spreads a bounded number of pins over 3,000 targets', () => {
    const pins = selectPins(buildMarkerGrid(3000, ['target']), planRegion, 0.045);

    expect(pins.length).toBeLessThanOrEqual(MAX_PIN_COUNT);
    expect(pins.at(-1).position.y).toBeGreaterThan(5000);
  });

  test('selects every target of a small region', () => {
    const markers = buildMarkerGrid(3000, ['target']);

    expect(selectPins(markers, cornerRegion, 1.5)).toEqual(markers.slice(0, 2));
  });
});

test('selectAccessibleDots returns the dots of the visible region', () => {
  const markers = buildMarkerGrid(3000);

  expect(selectAccessibleDots(markers, cornerRegion)).toEqual(markers.slice(0, 2));
});
