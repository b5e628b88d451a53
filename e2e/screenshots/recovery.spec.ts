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

async function retryStartup(page, t, expectedReason) {
  await page.getByRole('button', { name: t('recovery.tryAgain') }).click();
  await expect(page.getByText(t(`recovery.${expectedReason}.title`))).toBeVisible();
}

registerScreenshots('recovery-update', {
  scenario: 'databaseError',
  configureFakes: ({ platform }) => platform.fileSystem.writeFile('schema-version.txt', '999'),
  runSteps: (page, t) => retryStartup(page, t, 'updateRequired'),
});

registerScreenshots('recovery-corrupt', {
  scenario: 'databaseError',
  // The preview has no SQLite, so the first step of startup raises its error.
  configureFakes: ({ platform }) => {
    platform.fileSystem.fileExists = () => Promise.reject(new Error('file is not a database'));
  },
  runSteps: (page, t) => retryStartup(page, t, 'databaseCorrupt'),
});
