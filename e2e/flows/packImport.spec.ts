import { expect, openPreview, pickFiles, test } from '../preview';
import { getButton, getVisibleText, importExample, navigateBack } from './userActions';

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

  await expect(getVisibleText(page, 'Line 2, column 21')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'New empty show')).toBeVisible();
});

test('re-imports a list and reports added, updated and skipped rows', async ({ page }) => {
  const buildFile = (rows) => ({
    name: 'Osaka.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(`Company,Stand\n${rows}`),
  });
  await openPreview(page);
  await pickFiles(getButton(page, 'Import pack'), buildFile('Kita Gears,A01'));
  await page.getByRole('textbox', { name: 'Show name' }).fill('Osaka Parts Fair');
  await navigateBack(page, 1);
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Import 1 exhibitor').click();

  await getButton(page, 'Show options').click();
  await pickFiles(
    getButton(page, 'Import exhibitors'),
    buildFile('Kita Gears,B07\nMinami Motors,A02\n,A03'),
  );
  await getButton(page, 'Import 2 exhibitors').click();

  await expect(getVisibleText(page, '1 added, 1 updated')).toBeVisible();
  await expect(getVisibleText(page, '1 row skipped')).toBeVisible();
});
