import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton } from './flows/userActions';

/** Submits the backup form and returns the shared archive as a file for `pickFiles`. */
export async function shareBackup(page: Page, submitLabel = 'Create backup') {
  await getButton(page, submitLabel).click();
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Save file').click();
  const download = await pendingDownload;
  await page.evaluate(() => window.preview.platform.shareSheet.closeSheet());
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/zip', buffer };
}
