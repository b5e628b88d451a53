import { navigateBack } from '../flows/userActions';
import { expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

registerScreenshots('exhibitors-list', { scenario: 'activeVisit', screen: 'Exhibitors' });

registerScreenshots('exhibitors-empty', { scenario: 'emptyShow', screen: 'Exhibitors' });

registerScreenshots('exhibitors-search', {
  scenario: 'trip',
  screen: 'Exhibitors',
  runSteps: (page) => page.getByRole('searchbox').fill('servo'),
});

registerScreenshots('exhibitors-no-results', {
  scenario: 'imported',
  screen: 'Exhibitors',
  runSteps: async (page, t) => {
    const query = 'hydraulic press';
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByText(t('exhibitors.noResults.title', { query }))).toBeVisible();
  },
});

registerScreenshots('exhibitors-targets', {
  scenario: 'longNames',
  screen: 'Exhibitors',
  runSteps: (page, t) =>
    page.getByRole('button', { name: t('exhibitors.filters.targets') }).click(),
});

registerScreenshots('exhibitor-new', { scenario: 'imported', screen: 'ExhibitorDetail' });

registerScreenshots('exhibitor-visited', { scenario: 'trip', screen: 'ExhibitorDetail' });

registerScreenshots('exhibitor-long-names', { scenario: 'longNames', screen: 'ExhibitorDetail' });

registerScreenshots('exhibitor-finish-prompt', {
  scenario: 'activeVisit',
  screen: 'Exhibitors',
  runSteps: async (page, t) => {
    await page.getByRole('searchbox').fill('2B01');
    await page.getByRole('button', { name: '2B01' }).click();
    await page.getByRole('button', { name: t('activeVisit.start') }).click();
    await expect(page.getByText(t('activeVisit.finishPrompt.title'))).toBeVisible();
  },
});

registerScreenshots('active-visit-recording', {
  scenario: 'newVisit',
  screen: 'Visit',
  runSteps: async (page, t) => {
    await page
      .getByRole('button', { name: t('visit.recordAnswer') })
      .first()
      .click();
    await expect(page.getByRole('button', { name: t('visit.recording.stop') })).toBeVisible();
    await navigateBack(page, 1);
  },
});
