import type { Page } from '@playwright/test';

import { expect, openPreview, test } from '../preview';
import { getButton } from './userActions';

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

test('finds companies by pinyin, initial consonants, booth and translated industry', async ({
  page,
}) => {
  await openPreview(page, { scenario: 'imported', screen: 'Exhibitors' });
  const expectedNamesByQuery = {
    'wuxi jingche shijue': '无锡晶澈视觉科技有限公司',
    ㅁㄹㅇㄹㅂ: '미리울로보틱스(주)',
    '1a-01': 'Suzhou Lanqiao Robotics Co., Ltd.',
    '로봇 星峰': '株式会社星峰ロボティクス',
  };

  for (const [query, name] of Object.entries(expectedNamesByQuery)) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByRole('checkbox', { name })).toBeInViewport();
  }
});

test('counts targets within the selected hall', async ({ page }) => {
  await openPreview(page, { scenario: 'trip', screen: 'Exhibitors' });

  await getButton(page, 'All halls').click();
  await getButton(page, 'Hall 3').click();
  await getButton(page, 'Targets 3').click();

  await expect(page.getByRole('checkbox')).toHaveCount(3);
});
