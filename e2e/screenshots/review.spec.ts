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

registerScreenshots('visits-search', {
  scenario: 'trip',
  screen: 'Visits',
  runSteps: (page, t) => page.getByLabel(t('visits.search.label')).fill('50'),
});

registerScreenshots('visits-contact-search', {
  scenario: 'trip',
  screen: 'Visits',
  runSteps: (page, t) => page.getByLabel(t('visits.search.label')).fill('Lin Wei'),
});

registerScreenshots('visits-no-results', {
  scenario: 'trip',
  screen: 'Visits',
  runSteps: (page, t) => page.getByLabel(t('visits.search.label')).fill('hydraulics'),
});

registerScreenshots('company-targets', { scenario: 'trip', screen: 'VisitCompany' });

registerScreenshots('company-search', {
  scenario: 'trip',
  screen: 'VisitCompany',
  runSteps: (page, t) => page.getByLabel(t('visitCompany.search.label')).fill('Servo'),
});

registerScreenshots('company-unlisted', {
  scenario: 'trip',
  screen: 'VisitCompany',
  runSteps: (page, t) => page.getByLabel(t('visitCompany.search.label')).fill('Blue gripper booth'),
});

registerScreenshots('review-recording', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: async (page, t) => {
    await scrollToHeading(page, t('visitReview.clips'));
    await page.getByRole('button', { name: t('visitReview.record.memo') }).click();
    await expect(page.getByRole('button', { name: t('visit.recording.stop') })).toBeEnabled();
  },
});

registerScreenshots('review-questions', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: (page, t) => page.getByRole('button', { name: t('visitReview.record.answer') }).click(),
});

registerScreenshots('review-menu', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: (page, t) => page.getByRole('button', { name: t('visitReview.menu.label') }).click(),
});

registerScreenshots('review-deletion', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('visitReview.menu.label') }).click();
    await page.getByRole('button', { name: t('visit.deletion.action') }).click();
  },
});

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
