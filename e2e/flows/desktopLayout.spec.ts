import { expect, pickFiles, test } from '../preview';

test.use({ viewport: { width: 1280, height: 900 } });

test('a wide window frames the app and offers a pack that it imports', async ({
  page,
}, testInfo) => {
  await page.goto('/');
  await expect(
    page.getByText('Speech and translation are simulated', { exact: true }),
  ).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download the example pack' }).click(),
  ]);
  const packPath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(packPath);

  const phoneFrame = page.getByTitle('Phone').contentFrame();
  await pickFiles(phoneFrame.getByRole('button', { name: 'Import pack' }), packPath);

  await expect(phoneFrame.getByText('288 exhibitors imported')).toBeVisible();
});
