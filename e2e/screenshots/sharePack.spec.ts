import { expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

registerScreenshots('share-pack-menu', {
  scenario: 'emptyShow',
  screen: 'ShowHome',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('showHome.menu') }).click();
    await expect(page.getByRole('button', { name: t('shows.menu.share') })).toBeVisible();
  },
});
