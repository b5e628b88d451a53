import type { Page } from '@playwright/test';

import { expect, openPreview, pickFiles, test } from '../preview';
import { shareBackup } from '../shareBackup';
import { getButton, getVisibleText, navigateBack } from './userActions';

/** Restores the previewed backup and returns to Settings. */
async function confirmRestore(page: Page) {
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await navigateBack(page, 1);
}

test('restores a backup without audio, then adds the audio once from a full backup', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'trip', screen: 'Settings' });
  await getButton(page, /^Back up/).click();
  const fullBackup = await shareBackup(page);
  await getButton(page, 'Yes, it’s saved').click();
  await getButton(page, /^Back up/).click();
  await page.getByRole('radio', { name: /^Without audio/ }).click();
  const smallBackup = await shareBackup(page);

  await openPreview(page);
  await getButton(page, 'Settings').click();
  await pickFiles(getButton(page, /^Restore from backup/), smallBackup);
  await expect(getVisibleText(page, /^Visits$/)).toBeVisible();
  await expect(getVisibleText(page, /^Recordings$/)).toBeHidden();
  await confirmRestore(page);

  await pickFiles(getButton(page, /^Restore from backup/), fullBackup);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await expect(getVisibleText(page, /^Recordings$/)).toBeVisible();
  await expect(getVisibleText(page, /^Visits$/)).toBeHidden();
  await confirmRestore(page);

  await pickFiles(getButton(page, /^Restore from backup/), fullBackup);
  await expect(page.getByText('Nothing new to add')).toBeVisible();
});
