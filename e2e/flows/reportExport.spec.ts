import { expect, openPreview, test } from '../preview';
import { saveOfficeReport } from './saveOfficeReport';

for (const [format, extension] of Object.entries({ Word: '.docx', Excel: '.xlsx' })) {
  test(`saves the report in the ${format} format`, async ({ page }) => {
    await openPreview(page, { scenario: 'trip', screen: 'Report' });

    const { fileName, xml } = await saveOfficeReport(page, format);

    expect(fileName).toContain(extension);
    expect(xml).toContain('Suzhou Yunsong Servo Co., Ltd.');
  });
}
