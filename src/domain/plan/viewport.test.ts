import fc from 'fast-check';

import {
  adaptViewport,
  calculateDistance,
  containsPoint,
  convertToPlanPoint,
  convertToViewPoint,
  getDoubleTapViewport,
  getFitViewport,
  getFocusViewport,
  getScaleRange,
  panViewport,
  zoomViewport,
} from './viewport';

const layout = {
  planSize: { width: 8000, height: 6000 },
  viewSize: { width: 390, height: 700 },
  insets: { top: 0, bottom: 0 },
};
const sheetLayout = { ...layout, insets: { top: 0, bottom: 300 } };
const viewCenter = { x: 195, y: 350 };
const corners = [0, 8000].flatMap((x) => [0, 6000].map((y) => ({ x, y })));
const fitViewport = getFitViewport(layout);
const zoomFromFit = (factor) => zoomViewport(fitViewport, viewCenter, factor, layout);
const viewportArbitrary = fc.integer({ min: 1, max: 50 }).map(zoomFromFit);
const planPointArbitrary = fc.record({ x: fc.nat(8000), y: fc.nat(6000) });

test('fits every corner above the bottom inset', () => {
  const viewport = getFitViewport(sheetLayout);
  const area = { x: 0, y: 0, width: 390, height: 400 };

  expect(
    corners.filter((corner) => containsPoint(area, convertToViewPoint(corner, viewport))),
  ).toEqual(corners);
});

test('zooms around the focal point', () => {
  const focalPoint = { x: 60, y: 400 };
  const planPoint = convertToPlanPoint(focalPoint, fitViewport);

  const viewport = zoomViewport(fitViewport, focalPoint, 4, layout);

  expect(viewport.scale).toBe(fitViewport.scale * 4);
  expect(calculateDistance(convertToViewPoint(planPoint, viewport), focalPoint)).toBeCloseTo(0);
});

test('limits the scale to its range', () => {
  expect({ minScale: zoomFromFit(0.1).scale, maxScale: zoomFromFit(1000).scale }).toEqual(
    getScaleRange(layout),
  );
});

test('pans as far as each corner, and no further, at every scale', () => {
  fc.assert(
    fc.property(viewportArbitrary, fc.constantFrom(...corners), (viewport, corner) => {
      const offset = { x: corner.x ? -1e6 : 1e6, y: corner.y ? -1e6 : 1e6 };
      const viewPoint = convertToViewPoint(corner, panViewport(viewport, offset, layout));
      expect(calculateDistance(viewPoint, viewCenter)).toBeCloseTo(0);
    }),
  );
});

test('fits the plan on a double tap at the maximum scale', () => {
  expect(getDoubleTapViewport(zoomFromFit(1000), { x: 10, y: 10 }, layout)).toEqual(fitViewport);
});

test('keeps any selected point above any bottom inset', () => {
  fc.assert(
    fc.property(viewportArbitrary, planPointArbitrary, fc.nat(650), (viewport, point, bottom) => {
      const adaptedViewport = adaptViewport(
        viewport,
        layout,
        { ...layout, insets: { top: 0, bottom } },
        point,
      );
      const area = { x: 20, y: 0, width: 350, height: 700 - bottom - 20 };
      expect(containsPoint(area, convertToViewPoint(point, adaptedViewport))).toBe(true);
    }),
  );
});

test('keeps a focused point centred when the inset changes', () => {
  const point = { x: 100, y: 5900 };
  const viewport = adaptViewport(
    getFocusViewport(fitViewport, point, layout),
    layout,
    sheetLayout,
    point,
  );

  expect(convertToViewPoint(point, viewport)).toEqual({ x: 195, y: 200 });
});

test('keeps a fitted plan fitted when the layout changes', () => {
  expect(adaptViewport(fitViewport, layout, sheetLayout, undefined)).toEqual(
    getFitViewport(sheetLayout),
  );
});
