import { expect, openPreview, pickFiles, test } from '../preview';
import { getButton, getVisibleText, importExample } from './userActions';

test('imports the example CSV after asking for the show name', async ({ page }) => {
  await openPreview(page);

  await importExample(page, 'exhibitors.csv');
  await page.getByRole('textbox', { name: 'Show name' }).fill('Suzhou Parts Fair');
  await getButton(page, 'Import 32 exhibitors').click();

  await expect(getVisibleText(page, '32 exhibitors imported')).toBeVisible();
  await expect(getButton(page, /^Exhibitors/)).toContainText('32');
});

test('names the position of an error in a malformed pack and stays empty', async ({ page }) => {
  await openPreview(page);

  await pickFiles(getButton(page, 'Import pack'), {
    name: 'malformed.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{\n  "show": { "name": }\n}'),
  });

  await expect(page.getByRole('alertdialog')).toContainText('Line 2, column 21');
  await page.reload();
  await expect(getButton(page, 'New empty show')).toBeVisible();
});
