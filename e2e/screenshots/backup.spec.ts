import type { Page } from '@playwright/test';

import type { I18n } from '../../src/i18n/createI18n';
import { getButton } from '../flows/userActions';
import { controlFakes, pickFiles } from '../preview';
import { registerScreenshots } from '../registerScreenshots';
import { shareBackup } from '../shareBackup';

const BACKUP_FORM = { scenario: 'trip', screen: 'Backup' } as const;

/** Creates a backup, reloads the app with no data and imports the first `byteCount` bytes. */
async function openRestore(page: Page, t: I18n['t'], byteCount?: number) {
  const file = await shareBackup(page, t('backup.create.submit'));
  await page.goto(`/?language=${new URL(page.url()).searchParams.get('language')}`);
  await pickFiles(getButton(page, t('shows.importPack')), {
    ...file,
    buffer: file.buffer.subarray(0, byteCount),
  });
}

registerScreenshots('backup-form', BACKUP_FORM);

registerScreenshots('backup-reminder', { scenario: 'trip', screen: 'ShowHome' });

registerScreenshots('backup-progress', {
  ...BACKUP_FORM,
  runSteps: async (page, t) => {
    await controlFakes(page, ({ platform }) => {
      platform.fileSystem.getFreeByteCount = () => new Promise(() => {});
    });
    await getButton(page, t('backup.create.submit')).click();
  },
});

registerScreenshots('backup-low-storage', {
  ...BACKUP_FORM,
  configureFakes: ({ platform }) => (platform.fileSystem.freeByteCount = 0),
  runSteps: (page, t) => getButton(page, t('backup.create.submit')).click(),
});

registerScreenshots('backup-shared', {
  ...BACKUP_FORM,
  runSteps: (page, t) => shareBackup(page, t('backup.create.submit')),
});

registerScreenshots('restore-preview', {
  ...BACKUP_FORM,
  runSteps: async (page, t) => {
    await openRestore(page, t);
    await page.getByText(t('backup.restore.additions')).waitFor();
  },
});

registerScreenshots('restore-truncated', {
  ...BACKUP_FORM,
  runSteps: (page, t) => openRestore(page, t, 2000),
});

registerScreenshots('restore-done', {
  ...BACKUP_FORM,
  runSteps: async (page, t) => {
    await openRestore(page, t);
    await getButton(page, t('backup.restore.submit')).click();
    await page.getByText(t('backup.restore.done.title')).waitFor();
  },
});

registerScreenshots('restore-missing-audio', {
  scenario: 'trip',
  screen: 'VisitReview',
  configureFakes: ({ platform }) => {
    platform.fileSystem.fileExists = async (path) => !path.endsWith('.wav');
  },
  runSteps: (page, t) =>
    page.getByText(t('backup.missingAudio.title')).first().scrollIntoViewIfNeeded(),
});
