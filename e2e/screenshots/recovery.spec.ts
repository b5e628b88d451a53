import { expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

registerScreenshots('recovery-database', { scenario: 'databaseError' });

registerScreenshots('recovery-export-failed', {
  scenario: 'databaseError',
  configureFakes: ({ platform }) => platform.shareSheet.rejectNextCall(),
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('recovery.exportData') }).click();
    await expect(page.getByText(t('recovery.exportFailed'))).toBeVisible();
  },
});
