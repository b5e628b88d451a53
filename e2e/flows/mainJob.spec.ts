import { SUPPLIER_ANSWERS } from '../../dev/fakes/supplierAnswers';
import { expect, openPreview, test } from '../preview';
import {
  getButton,
  getVisibleText,
  importExample,
  navigateBack,
  openExportedReport,
  recordAnswer,
} from './userActions';

const EXHIBITOR_NAME = 'Suzhou Yunsong Servo Co., Ltd.';
const NOTES = 'Noise <55 dB & *no* cogging, 4~6주 또는 10~20일';

test('imports a pack, records a visit and exports the trip report', async ({ page }) => {
  await openPreview(page);

  await test.step('import the example pack', async () => {
    await importExample(page, 'shanghai-automation-2027.json');
    await expect(getVisibleText(page, '288 exhibitors imported')).toBeVisible();
  });

  await test.step('find and star an exhibitor', async () => {
    await getButton(page, /^Exhibitors/).click();
    await page.getByLabel('Search exhibitors').fill('suzhou yunsong servo');
    await page.getByLabel(`Target: ${EXHIBITOR_NAME}`).click();
    await getVisibleText(page, EXHIBITOR_NAME).click();
    await getButton(page, 'Start visit').click();
  });

  await test.step('record and play an answer', async () => {
    await recordAnswer(page, 'What are the MOQ and unit price?');
    await expect(getVisibleText(page, SUPPLIER_ANSWERS.price.zh)).toBeVisible();
    await expect(getVisibleText(page, SUPPLIER_ANSWERS.price.en)).toBeVisible();
    await getButton(page, 'Play recording').click();
    await expect(getButton(page, 'Pause playback')).toBeVisible();
    await expect(getButton(page, 'Play recording')).toBeVisible();
  });

  await test.step('tick checkpoints, take a photo and type notes', async () => {
    await page.getByRole('checkbox', { name: 'Business card received' }).click();
    await page.getByRole('checkbox', { name: 'Price and MOQ asked' }).click();
    await expect(getVisibleText(page, '2 of 4 · 50%')).toBeVisible();
    await getButton(page, 'Open camera').click();
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, /^Photo 1/)).toBeVisible();
    await page.getByRole('textbox', { name: 'Notes' }).fill(NOTES);
  });

  await test.step('finish and rate the visit', async () => {
    await getButton(page, 'Finish visit').click();
    await expect(page.getByRole('textbox', { name: 'Summary', exact: true })).toHaveValue(
      /CNY 850/,
    );
    await page.getByLabel('4 stars').click();
  });

  await test.step('see the progress on the show', async () => {
    await navigateBack(page, 3);
    await expect(getVisibleText(page, 'You have met every target')).toBeVisible();
  });

  await test.step('restart the app and open the report', async () => {
    await page.reload();
    await getButton(page, /Shanghai Automation Expo 2027/).click();
    await getButton(page, /^Report/).click();
  });

  await test.step('read the report in each format', async () => {
    await page.getByRole('checkbox', { name: 'Include questions and answers' }).click();
    const pdfPage = await openExportedReport(page, 'PDF');
    await expect(pdfPage.getByRole('heading', { name: EXHIBITOR_NAME })).toBeVisible();
    await expect(pdfPage.locator('body')).toContainText('The minimum order is 50 units');
    await expect(pdfPage.locator('body')).toContainText(NOTES);
    await expect(pdfPage.locator('img')).not.toHaveJSProperty('naturalWidth', 0);

    const markdownPage = await openExportedReport(page, 'Markdown');
    await expect(markdownPage.locator('body')).toContainText(
      '# Shanghai Automation Expo 2027 trip report',
    );

    const csvPage = await openExportedReport(page, 'CSV');
    await expect(csvPage.locator('body')).toContainText(`"${EXHIBITOR_NAME}"`);
  });
});
