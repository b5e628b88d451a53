import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import { expect, openPreview, test } from '../preview';
import { exportReport, getButton } from './userActions';

for (const [format, extension] of Object.entries({ Word: '.docx', Excel: '.xlsx' })) {
  test(`saves the report in the ${format} format`, async ({ page }) => {
    await openPreview(page, { scenario: 'trip', screen: 'Report' });

    await exportReport(page, format);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Save file').click(),
    ]);

    const xmlParts = unzipSync(await readFile(await download.path()), {
      filter: ({ name }) => name.endsWith('.xml'),
    });
    const xml = Object.values(xmlParts).map((bytes) => strFromU8(bytes));
    expect(download.suggestedFilename()).toContain(extension);
    expect(xml.join('')).toContain('Suzhou Yunsong Servo Co., Ltd.');
  });
}
