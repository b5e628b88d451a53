import { expect, openPreview, test } from '../preview';

test('scrolls to the previous photo and deletes that photo', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openPreview(page, { scenario: 'trip', screen: 'PhotoViewer', language: 'en' });
  await expect(page.getByRole('img', { name: 'Photo 3: Product' })).toBeInViewport();

  await page.mouse.move(195, 400);
  await page.mouse.wheel(-390, 0);
  await expect(page.getByRole('radio', { name: 'Card' })).toBeChecked();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('img', { name: 'Photo 2: Product' })).toBeInViewport();
});
