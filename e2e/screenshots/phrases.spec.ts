import { registerScreenshots } from '../registerScreenshots';

const PHRASES = { scenario: 'emptyShow', screen: 'Phrases' } as const;

async function addStarterPhrases(page, t, language = 'zh') {
  await page.getByRole('button', { name: t('phrases.starters.title'), exact: true }).click();
  await page.getByRole('button', { name: t(`common.languages.${language}`), exact: true }).click();
  await page.getByRole('searchbox').waitFor();
}

registerScreenshots('phrases-empty', PHRASES);

registerScreenshots('phrases-list', {
  ...PHRASES,
  runSteps: async (page, t) => {
    await addStarterPhrases(page, t, 'ja');
    await addStarterPhrases(page, t);
  },
});

registerScreenshots('phrases-no-results', {
  ...PHRASES,
  runSteps: async (page, t) => {
    await addStarterPhrases(page, t);
    await page.getByRole('searchbox').fill('backlash');
  },
});

registerScreenshots('phrases-full-screen', {
  ...PHRASES,
  runSteps: async (page, t) => {
    await addStarterPhrases(page, t);
    await page.getByRole('button', { name: /工厂在哪里/ }).click();
  },
});

registerScreenshots('phrases-model-missing', {
  ...PHRASES,
  configureFakes: ({ platform: { translator } }) => {
    translator.setModelStatus('zh', 'missing');
    translator.setModelStatus('ja', 'missing');
  },
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('phrases.add'), exact: true }).click();
    const text = t('phrases.form.placeholder');
    await page.getByPlaceholder(text).fill(text);
    await page.getByRole('button', { name: t('common.save') }).click();
    await page.getByRole('button', { name: t('phrases.form.download') }).waitFor();
  },
});
