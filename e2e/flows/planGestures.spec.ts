import type { Locator, Page } from '@playwright/test';

import { calculateDistance, getCenter, type Point } from '../../src/domain/plan/viewport';
import { expect, openPreview, test } from '../preview';
import { getButton, getVisibleText } from './userActions';

const TOUCH_STEP_COUNT = 20;

test.use({ hasTouch: true });

const getMarker = (page: Page, boothCode: string) =>
  getButton(page.getByTestId('plan-viewer'), new RegExp(`^${boothCode}`));

/** Waits until `locator` stops moving, and returns its bounding box. */
async function getStableBox(locator: Locator) {
  const element = await locator.elementHandle();
  await element.waitForElementState('stable');
  return element.boundingBox();
}

const getPlanWidth = async (page: Page) =>
  (await getStableBox(page.getByTestId('plan-layer'))).width;

/** `getTouchPoints` maps the gesture's progress in [0, 1] to the position of each finger. */
async function dispatchTouchGesture(page: Page, getTouchPoints: (progress: number) => Point[]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / TOUCH_STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'imported', screen: 'ShowHome' });
  await getButton(page, /^Floor plan/).click();
  await getVisibleText(page, /^Hall 2/)
    .last()
    .click();
});

test('pinches around the focal point and keeps the marker size', async ({ page }) => {
  const initialBox = await getStableBox(getMarker(page, '2B01'));
  const initialPlanWidth = await getPlanWidth(page);
  const { x, y } = getCenter(initialBox);

  await dispatchTouchGesture(page, (progress) =>
    [-1, 1].map((sign) => ({ x, y: y + sign * (30 + 120 * progress) })),
  );

  const zoomedBox = await getStableBox(getMarker(page, '2B01'));
  expect(await getPlanWidth(page)).toBeGreaterThan(initialPlanWidth * 2.5);
  expect(calculateDistance(getCenter(zoomedBox), { x, y })).toBeLessThan(10);
  expect(zoomedBox.width).toBeCloseTo(initialBox.width);
});

test('pans with one finger', async ({ page }) => {
  const initialBox = await getStableBox(getMarker(page, '2B01'));

  await dispatchTouchGesture(page, (progress) => [{ x: 100 + 150 * progress, y: 500 }]);

  await expect
    .poll(async () => (await getStableBox(getMarker(page, '2B01'))).x - initialBox.x)
    .toBeGreaterThan(100);
});

test('zooms on a double tap, and fits the plan with the button', async ({ page }) => {
  await expect(getMarker(page, '2B01')).toBeVisible();
  const initialPlanWidth = await getPlanWidth(page);

  await page.getByTestId('plan-viewer').dblclick();
  await expect.poll(() => getPlanWidth(page)).toBeCloseTo(initialPlanWidth * 2.5, 0);

  await getButton(page, 'Show the whole hall').tap();
  await expect.poll(() => getPlanWidth(page)).toBeCloseTo(initialPlanWidth, 0);
});

test('opens the tapped booth in a sheet below its marker', async ({ page }) => {
  const { x, y } = getCenter(await getStableBox(getMarker(page, '2B01')));

  await page.touchscreen.tap(x - 6, y + 6);

  const headingBox = await getStableBox(getVisibleText(page, 'Booth 2B01'));
  const markerBox = await getStableBox(getMarker(page, '2B01'));
  expect(markerBox.y + markerBox.height).toBeLessThan(headingBox.y);
});

test('Show on plan centres a booth that was already selected', async ({ page }) => {
  const { x, y } = getCenter(await getStableBox(getMarker(page, '2B01')));
  const initialPlanWidth = await getPlanWidth(page);
  await page.touchscreen.tap(x, y);

  await getButton(page, 'Details').click();
  await getButton(page, 'Show on plan').click();

  await expect.poll(() => getPlanWidth(page)).toBeGreaterThan(initialPlanWidth * 1.5);
  await expect(getMarker(page, '2B01')).toBeInViewport();
});
