import { expect, openPreview, test } from '../preview';
import { getButton, getVisibleText, navigateBack } from './userActions';

test('adds a missing company, edits it, visits it with a note and deletes it', async ({ page }) => {
  await openPreview(page, { scenario: 'imported', screen: 'Exhibitors' });

  await page.getByRole('searchbox').fill('Zephyr Pumps');
  await getButton(page, 'Add “Zephyr Pumps” as an exhibitor').click();
  await getButton(page, 'Hall 2').click();
  await getButton(page, 'Add').click();
  await expect(page.getByRole('heading', { name: 'Zephyr Pumps' })).toBeVisible();

  await getButton(page, 'More').click();
  await getButton(page, 'Edit exhibitor').click();
  await page.getByRole('textbox', { name: 'Booth' }).fill('2D14');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '2D14')).toBeVisible();

  await page.getByLabel('What to ask').pressSequentially('Seal life?');
  await getButton(page, 'Start visit').click();
  await expect(page.getByRole('status').getByText('Seal life?')).toBeVisible();
  await navigateBack(page, 1);

  await getButton(page, 'More').click();
  await getButton(page, 'Delete exhibitor').click();
  await expect(getVisibleText(page, /also deletes 1 visit/)).toBeVisible();
  await getButton(page, 'Delete with visits').click();
  await expect(getVisibleText(page, 'No match for “Zephyr Pumps”')).toBeVisible();
});
