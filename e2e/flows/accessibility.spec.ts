import { expectAccessible } from '../expectAccessible';
import { expect, openPreview, test } from '../preview';

const SCREENS_BY_SCENARIO = {
  trip: [
    'Shows',
    'ShowHome',
    'ShowForm',
    'Exhibitors',
    'ExhibitorDetail',
    'FloorPlan',
    'Visits',
    'VisitReview',
    'Report',
    'Comparison',
    'Settings',
  ],
  activeVisit: ['Visit', 'Camera', 'Interpreter'],
};

for (const [scenario, screens] of Object.entries(SCREENS_BY_SCENARIO)) {
  for (const screen of screens) {
    test(`${screen} is accessible`, async ({ page }) => {
      await openPreview(page, { scenario, screen });
      await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);

      await expectAccessible(page);
    });
  }
}
