import type { Page } from '@playwright/test';

import { expect, openPreview, test } from '../preview';

/** Hangul names sort last, so reaching one requires rows beyond the initial limit. */
async function scrollToKoreanNames(page: Page) {
  await page.getByRole('checkbox').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByRole('checkbox', { name: /[가-힣]/ }).first()).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
}

test('loads rows on scroll, and returns to the first row when the query changes', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'imported', screen: 'Exhibitors' });
  await scrollToKoreanNames(page);

  await page.getByRole('searchbox').fill('servo');

  await expect(page.getByRole('button', { name: 'Alderpeak Servo' })).toBeInViewport();
});
