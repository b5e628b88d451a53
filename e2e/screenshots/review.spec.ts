import type { Page } from '@playwright/test';

import { expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

registerScreenshots('visits-empty', { scenario: 'imported', screen: 'Visits' });
registerScreenshots('visits-list', { scenario: 'trip', screen: 'Visits' });
registerScreenshots('visits-long-names', { scenario: 'longNames', screen: 'Visits' });

registerScreenshots('review-summary', { scenario: 'trip', screen: 'VisitReview' });

registerScreenshots('review-media', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: (page, t) => scrollToHeading(page, t('visitReview.followUps.title')),
});

registerScreenshots('review-editing', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: (page, t) => page.getByRole('button', { name: t('visitReview.followUps.add') }).click(),
});

registerScreenshots('review-empty', {
  scenario: 'newVisit',
  screen: 'Visit',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('visit.finish') }).click();
    await expect(page.getByLabel(t('visitReview.summary'), { exact: true })).toBeVisible();
  },
});

registerScreenshots('camera-ready', { scenario: 'activeVisit', screen: 'Camera' });

registerScreenshots('camera-denied', {
  scenario: 'newVisit',
  screen: 'Camera',
  configureFakes: ({ platform }) => platform.permissions.setStatus('camera', 'denied'),
});
