import { expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

registerScreenshots('recovery-database', { scenario: 'databaseError' });

registerScreenshots('recovery-export-failed', {
  scenario: 'databaseError',
  // The export fails because this scenario has no files.
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('recovery.exportData') }).click();
    await expect(page.getByText(t('recovery.exportFailed'))).toBeVisible();
  },
});

registerScreenshots('recovery-update', {
  configureFakes: async ({ platform }) => {
    await platform.fileSystem.writeFile('schema-version.txt', '999');
    throw new Error('Injected startup failure, so that a retry reads the schema version');
  },
  scenario: 'emptyShow',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('recovery.tryAgain') }).click();
    await expect(page.getByText(t('recovery.updateRequired.title'))).toBeVisible();
  },
});

registerScreenshots('recovery-corrupt', {
  scenario: 'emptyShow',
  // The preview has no SQLite, so its error is injected into startup.
  configureFakes: () => Promise.reject(new Error('database disk image is malformed')),
  runSteps: (page, t) => page.getByText(t('recovery.databaseCorrupt.title')).waitFor(),
});
