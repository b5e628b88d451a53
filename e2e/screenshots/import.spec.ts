import { buildPackJson } from '../../test/factories/packs';
import { expect, pickFiles } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const CSV_TEXT = `Company,localName,Stand,Hall,Country,Products
Shenzhen Huaxin Motor,深圳市华信电机有限公司,A012,1.1,China,Motors
Hanbit Precision,한빛정밀,B104,1.1,Korea,Gears
Kita Gears,北ギヤ工業株式会社,C220,2.1,Japan,Reducers
Kita Gears,北ギヤ工業株式会社,C220,2.1,Japan,Gears
,,C221,2.1,,
Minami Motors,,C222,2.1,Japan,Motors`;

function importFile(page, t, name, content) {
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
  return pickFiles(page.getByRole('button', { name: t('shows.importPack') }), file);
}

async function openTablePreview(page, t) {
  await page.evaluate((text) => {
    const file = {
      name: 'Osaka_Parts_Fair.csv',
      uri: URL.createObjectURL(new Blob([text])),
      byteCount: text.length,
    };
    window.preview.services.platform.incomingFiles.sendFile(file);
  }, CSV_TEXT);
  await expect(page.getByText(t('packImport.destination.title'))).toBeVisible();
}

registerScreenshots('import-progress', {
  configureFakes: ({ platform }) => {
    platform.fileSystem.readExternalFile = () => new Promise(() => {});
  },
  runSteps: async (page, t) => {
    await importFile(page, t, 'osaka-parts-fair.json', buildPackJson());
    await expect(page.getByText(t('packImport.importing'))).toBeVisible();
  },
});
registerScreenshots('import-error', {
  runSteps: async (page, t) => {
    await importFile(page, t, 'pack.json', buildPackJson().slice(0, -20));
    await expect(page.getByText(t('packImport.failure.title'))).toBeVisible();
  },
});
registerScreenshots('import-skipped-rows', {
  runSteps: async (page, t) => {
    await importFile(
      page,
      t,
      'pack.json',
      buildPackJson({ exhibitors: [{ name: 'Kita Gears' }, {}, {}, {}] }),
    );
    await expect(page.getByText(t('packImport.result.skippedReason'))).toBeVisible();
  },
});
registerScreenshots('import-preview', { runSteps: openTablePreview });
registerScreenshots('import-settings', {
  runSteps: async (page, t) => {
    await openTablePreview(page, t);
    await page.getByRole('button', { name: t('packImport.settings.title') }).click();
  },
});
registerScreenshots('import-invalid-table', {
  runSteps: async (page, t) => {
    await importFile(page, t, 'list.csv', 'name,booth,x,y\nKita Gears,A01,left,20');
    await expect(page.getByText(t('packImport.preview.invalid'))).toBeVisible();
  },
});
registerScreenshots('import-existing-show', {
  scenario: 'emptyShow',
  runSteps: async (page, t) => {
    await openTablePreview(page, t);
    await page.getByRole('button', { name: t('packImport.destination.label') }).click();
    await page.getByRole('dialog').getByRole('button').last().click();
    await expect(page.getByText(t('packImport.destination.mergeHint'))).toBeVisible();
  },
});
registerScreenshots('import-calendar', {
  runSteps: async (page, t) => {
    await openTablePreview(page, t);
    await page.getByRole('button', { name: t('common.startDate') }).click();
  },
});
