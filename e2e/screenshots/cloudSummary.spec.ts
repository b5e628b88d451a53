import type { Page } from '@playwright/test';

import type { I18n } from '../../src/i18n/createI18n';
import type { PreviewCallback } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

async function submitUrl(page: Page, t: I18n['t'], url = 'https://summary.example.com') {
  await page.getByLabel(t('cloudSummary.settings.address')).fill(url);
  await page
    .getByRole('heading', { name: t('cloudSummary.settings.title'), exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await page.getByRole('switch').click();
}

const storeConsent: PreviewCallback = ({ services: { database } }) =>
  database.write(() =>
    database.batch(
      database.get('settings').prepareCreateFromDirtyRaw({
        id: 'settings',
        default_counterpart_language: 'zh',
        is_cloud_summary_enabled: true,
        consent_at: Date.now(),
        backend_url: 'https://summary.example.com',
      }),
    ),
  );

registerScreenshots('cloud-insecure-url', {
  screen: 'Settings',
  scenario: 'emptyShow',
  runSteps: (page, t) => submitUrl(page, t, 'http://summary.example.com'),
});

registerScreenshots('cloud-consent', {
  screen: 'Settings',
  scenario: 'emptyShow',
  runSteps: submitUrl,
});

registerScreenshots('cloud-connected', {
  screen: 'Settings',
  scenario: 'emptyShow',
  runSteps: async (page, t) => {
    await submitUrl(page, t);
    await page.getByRole('button', { name: t('cloudSummary.consent.confirm') }).click();
    await page.getByRole('button', { name: t('cloudSummary.settings.testConnection') }).click();
  },
});

registerScreenshots('cloud-eligible', {
  scenario: 'trip',
  screen: 'VisitReview',
  configureFakes: storeConsent,
});

registerScreenshots('cloud-outdated', {
  scenario: 'trip',
  screen: 'VisitReview',
  configureFakes: storeConsent,
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('cloudSummary.actions.eligible') }).click();
    await page.getByText(t('summary.statuses.cloud'), { exact: true }).waitFor();
    await page.getByLabel(t('visitReview.notes'), { exact: true }).fill('Quiet motor');
    await page
      .getByRole('button', { name: t('cloudSummary.actions.outdated') })
      .scrollIntoViewIfNeeded();
  },
});
