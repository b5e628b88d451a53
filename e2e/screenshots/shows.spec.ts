import { expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

async function clickButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name }).click();
}

registerScreenshots('shows-empty', {});
registerScreenshots('shows-list', { scenario: 'activeVisit' });
registerScreenshots('shows-long-names', { scenario: 'longNames' });
registerScreenshots('shows-add', {
  scenario: 'imported',
  runSteps: (page, t) => clickButtons(page, t('shows.addShow')),
});

registerScreenshots('show-form-invalid', {
  runSteps: (page, t) => clickButtons(page, t('shows.newShow'), t('shows.form.create')),
});
registerScreenshots('show-form-calendar', {
  scenario: 'emptyShow',
  screen: 'ShowForm',
  runSteps: (page, t) => clickButtons(page, t('common.endDate')),
});

registerScreenshots('show-home-empty', { scenario: 'emptyShow', screen: 'ShowHome' });
registerScreenshots('show-home-progress', { scenario: 'activeVisit', screen: 'ShowHome' });
registerScreenshots('show-home-targets', { scenario: 'imported', screen: 'ShowHome' });
registerScreenshots('show-home-sections', {
  scenario: 'trip',
  screen: 'ShowHome',
  runSteps: (page, t) => page.getByText(t('backup.status.never')).scrollIntoViewIfNeeded(),
});
registerScreenshots('show-home-long-names', { scenario: 'longNames', screen: 'ShowHome' });
registerScreenshots('show-home-delete', {
  scenario: 'trip',
  screen: 'ShowHome',
  runSteps: async (page, t) => {
    await clickButtons(page, t('showHome.menu'), t('shows.menu.delete'));
    await expect(page.getByRole('button', { name: t('common.cancel') })).toBeVisible();
  },
});
