import type { Locator } from '@playwright/test';

import { registerScreenshots } from '../registerScreenshots';

const REVIEW = { scenario: 'trip', screen: 'VisitReview' } as const;

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

registerScreenshots('clip-playing', {
  ...REVIEW,
  runSteps: async (page) => {
    const sentence = page.getByRole('link', { name: '。' }).first();
    await scrollToCenter(sentence);
    await sentence.click();
  },
});

for (const [name, labelKey] of [
  ['clip-editing', 'clips.edit.label'],
  ['clip-menu', 'clips.options'],
] as const) {
  registerScreenshots(name, {
    ...REVIEW,
    runSteps: async (page, t) => {
      const button = page.getByRole('button', { name: t(labelKey), exact: true }).first();
      await scrollToCenter(button);
      await button.click();
    },
  });
}
