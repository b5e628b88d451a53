import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { expect, pickFiles } from '../preview';

const EXAMPLES_DIRECTORY = path.join(__dirname, '..', '..', 'examples');

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the top of the stack stay mounted, so text queries must skip hidden matches. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function importExample(page: Page, fileName: string) {
  await pickFiles(getButton(page, 'Import pack'), path.join(EXAMPLES_DIRECTORY, fileName));
}

export async function navigateBack(page: Page, screenCount: number) {
  for (let index = 0; index < screenCount; index += 1) {
    await page
      .getByLabel(/\bback$/i)
      .filter({ visible: true })
      .click();
  }
}

/** Records at least 3 s, so that playback lasts long enough to be observed. */
export async function recordAnswer(page: Page, question: string) {
  const questionCard = page
    .locator('div', { hasText: question, has: getButton(page, /^Record answer/) })
    .last();
  await getButton(questionCard, /^Record answer/).click();
  await expect(page.getByLabel('Microphone level')).toBeVisible();
  await page.waitForFunction(() => window.preview.services.recorder.meter.value.durationMs >= 3000);
  await getButton(page, 'Stop recording').click();
}

export async function exportReport(page: Page, format: string) {
  await getButton(page, /^File format/).click();
  await page.getByRole('dialog').getByText(format, { exact: true }).click();
  await expect(getButton(page, `File format, ${format}`)).toBeVisible();
  await getButton(page, 'Export report').click();
}

/** Exports the report and returns the tab in which the shared file opens. */
export async function openExportedReport(page: Page, format: 'PDF' | 'Markdown' | 'CSV') {
  await exportReport(page, format);
  const [reportPage] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Open').click(),
  ]);
  await getButton(page, 'Close').click();
  return reportPage;
}
