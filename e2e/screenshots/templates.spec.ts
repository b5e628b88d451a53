import { registerScreenshots } from '../registerScreenshots';

const TEMPLATES = { scenario: 'emptyShow', screen: 'Templates' } as const;

function clickButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function openBuiltInTemplate(page) {
  return clickButton(page, /^PCB/);
}

async function duplicateTemplate(page, t) {
  await openBuiltInTemplate(page);
  await clickButton(page, t('templates.editor.duplicateToEdit'));
}

registerScreenshots('templates-list', TEMPLATES);
registerScreenshots('templates-built-in', { ...TEMPLATES, runSteps: openBuiltInTemplate });
registerScreenshots('templates-editor', { ...TEMPLATES, runSteps: duplicateTemplate });

registerScreenshots('templates-reorder', {
  ...TEMPLATES,
  runSteps: async (page, t) => {
    await duplicateTemplate(page, t);
    await clickButton(page, t('templates.reorder.start'));
    await clickButton(page, t('templates.editor.addCheckpoint'));
  },
});

registerScreenshots('templates-model-missing', {
  ...TEMPLATES,
  configureFakes: ({ platform }) => platform.translator.setModelStatus('ja', 'missing'),
  runSteps: async (page, t) => {
    await clickButton(page, t('templates.list.create'));
    await clickButton(page, t('templates.editor.addQuestion'));
    await page.getByPlaceholder(t('templates.question.placeholder')).fill('What is the backlash?');
    await clickButton(page, t('templates.question.translate'));
    await page.getByRole('button', { name: t('templates.translation.download') }).waitFor();
  },
});
