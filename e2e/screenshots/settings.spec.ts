import { registerScreenshots } from '../registerScreenshots';

registerScreenshots('settings-preferences', { scenario: 'emptyShow', screen: 'Settings' });
registerScreenshots('settings-about', { scenario: 'emptyShow', screen: 'About' });

registerScreenshots('settings-storage', {
  scenario: 'trip',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('settings.title'), exact: true }).click();
    await page.getByText(t('settings.storage.temporary')).waitFor();
    await page.getByRole('button', { name: t('settings.about.title') }).scrollIntoViewIfNeeded();
  },
});
