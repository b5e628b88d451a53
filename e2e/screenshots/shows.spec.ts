import { buildPackJson } from '../../test/factories/packs';
import { expect, pickFiles } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

async function clickButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name }).click();
}

function importFile(page, t, name, content) {
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
  return pickFiles(page.getByRole('button', { name: t('shows.importPack') }), file);
}

registerScreenshots('shows-empty', {});
registerScreenshots('shows-list', { scenario: 'activeVisit' });
registerScreenshots('shows-long-names', { scenario: 'longNames' });
registerScreenshots('shows-add', {
  scenario: 'imported',
  runSteps: (page, t) => clickButtons(page, t('shows.addShow')),
});

registerScreenshots('show-form-invalid', {
  runSteps: (page, t) => clickButtons(page, t('shows.newShow'), t('shows.form.create')),
});
registerScreenshots('show-form-calendar', {
  scenario: 'emptyShow',
  screen: 'ShowForm',
  runSteps: (page, t) => clickButtons(page, t('common.endDate')),
});

registerScreenshots('show-home-empty', { scenario: 'emptyShow', screen: 'ShowHome' });
registerScreenshots('show-home-progress', { scenario: 'activeVisit', screen: 'ShowHome' });
registerScreenshots('show-home-long-names', { scenario: 'longNames', screen: 'ShowHome' });
registerScreenshots('show-home-delete', {
  scenario: 'trip',
  screen: 'ShowHome',
  runSteps: async (page, t) => {
    await clickButtons(page, t('showHome.menu'), t('shows.menu.delete'));
    await expect(page.getByRole('button', { name: t('common.cancel') })).toBeVisible();
  },
});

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
registerScreenshots('import-details', {
  runSteps: async (page, t) => {
    await importFile(page, t, 'Osaka_Parts_Fair.csv', 'name\nKita Gears\nMinami Motors');
    await expect(page.getByText(t('packImport.details.title'))).toBeVisible();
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
