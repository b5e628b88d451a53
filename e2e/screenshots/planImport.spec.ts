import { buildPackJson, buildPlanBase64 } from '../../test/factories/packs';
import { expect, pickFiles } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

function pickFile(page, buttonName, buffer) {
  const file = { name: 'file', mimeType: 'application/octet-stream', buffer };
  return pickFiles(page.getByRole('button', { name: buttonName }), file);
}

registerScreenshots('plan-import-first-hall', { scenario: 'emptyShow', screen: 'PlanImport' });
registerScreenshots('plan-import-replace-failed', {
  scenario: 'imported',
  screen: 'PlanImport',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: /^Hall/ }).last().click();
    await pickFile(page, t('planImport.sources.files.title'), Buffer.from('%PDF-1.7'));
    await expect(page.getByRole('alert')).toBeVisible();
  },
});
registerScreenshots('plan-import-saving', {
  scenario: 'emptyShow',
  screen: 'PlanImport',
  runSteps: async (page, t) => {
    const image = Buffer.from(buildPlanBase64(8000, 6000), 'base64');
    await pickFile(page, t('planImport.sources.files.title'), image);
    await expect(page.getByText(t('planImport.saving'))).toBeVisible();
  },
});
registerScreenshots('plan-import-warnings', {
  runSteps: async (page, t) => {
    const exhibitors = ['h1', 'Hall 2'].map((hall) => ({ name: 'Acme', hall, x: 900, y: 10 }));
    await pickFile(page, t('shows.importPack'), Buffer.from(buildPackJson({ exhibitors })));
    await expect(page.getByText(t('showHome.planWarnings.title'))).toBeVisible();
  },
});
