import { utils, write } from '@e965/xlsx';

import { SUPPLIER_ANSWERS } from '../../dev/fakes/supplierAnswers';
import { expect, openPreview, pickFiles, test } from '../preview';
import { saveOfficeReport } from './saveOfficeReport';
import { getButton, getVisibleText, recordAnswer } from './userActions';

const SHOW_NAME = 'Shanghai Industry Fair';
const EXHIBITOR_NAME = '苏州拓澜伺服电机有限公司';
const SHEET_ROWS = [
  ['2027 工业展参展商名单'],
  ['公司名称', '展位号', '产品类别'],
  [EXHIBITOR_NAME, '2C03', '伺服电机'],
  ['无锡晶澈视觉科技有限公司', '3A11', '机器视觉'],
];

function buildExcelFile() {
  const workbook = utils.book_new(utils.aoa_to_sheet(SHEET_ROWS));
  return {
    name: '展商名单.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    buffer: write(workbook, { type: 'buffer', bookType: 'xlsx' }),
  };
}

test('works a trip from an Excel list to the Word report', async ({ page }) => {
  test.slow();

  await openPreview(page);

  await test.step('import a list with a title row and Chinese headers', async () => {
    await pickFiles(getButton(page, 'Import pack'), buildExcelFile());
    await page.getByRole('textbox', { name: 'Show name' }).fill(SHOW_NAME);
    await getButton(page, 'Import 2 exhibitors').click();
  });

  await test.step('find an exhibitor by booth and record its price', async () => {
    await getButton(page, /^Exhibitors/).click();
    await page.getByLabel('Search exhibitors').fill('2c03');
    await getVisibleText(page, EXHIBITOR_NAME).click();
    await getButton(page, 'Start visit').click();
    await recordAnswer(page, 'What are the MOQ and unit price?');
    await expect(getVisibleText(page, SUPPLIER_ANSWERS.price.en)).toBeVisible();
    await page.getByRole('textbox', { name: 'Notes' }).fill('Send the drawing by next Friday');
    await getButton(page, 'Finish visit').click();
  });

  await test.step('rate the visit and confirm its terms', async () => {
    await page.getByLabel('5 stars').click();
    await getButton(page, /^Confirm .*terms/).click();
    await expect(getVisibleText(page, /^Confirmed$/)).toBeVisible();
    await expect(getButton(page, /^Due .*Send the drawing/)).toBeVisible();
  });

  await test.step('record an unplanned visit with only a business card', async () => {
    await getButton(page, 'Next booth').click();
    await getButton(page, 'Quick visit').click();
    await getButton(page, /^Scan .*card/).click();
    await getButton(page, 'Take photo').click();
    await getButton(page, 'Done').click();
    await getButton(page, 'Finish visit').click();
    await expect(page.getByRole('textbox', { name: 'Summary', exact: true })).toBeVisible();
  });

  await test.step('save the Word report', async () => {
    await getButton(page, 'Next booth').click();
    await getButton(page, /^Report/).click();
    const { xml } = await saveOfficeReport(page, 'Word');

    const text = xml.replace(/<[^>]+>/g, '');
    expect(text).toContain('Met 2 companies');
    expect(text).toContain(EXHIBITOR_NAME);
    expect(text).toMatch(/CNY\s850/);
    expect(text).toContain('Send the drawing by next Friday');
  });
});
