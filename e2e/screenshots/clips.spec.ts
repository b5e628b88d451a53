import type { Locator } from '@playwright/test';

import { controlFakes, expect } from '../preview';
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

for (const [name, recoveryKey, configureFailure] of [
  [
    'clip-no-speech',
    'clips.changeLanguage',
    ({ platform }) => platform.transcriber.enqueueTranscript(''),
  ],
  [
    'clip-speech-denied',
    'clips.openSettings',
    ({ platform }) => platform.transcriber.rejectNextCall('denied'),
  ],
] as const) {
  registerScreenshots(name, {
    ...REVIEW,
    runSteps: async (page, t) => {
      await controlFakes(page, configureFailure);
      for (const labelKey of [
        'clips.options',
        'clips.retranscribe.label',
        'common.languages.ja',
        'clips.retranscribe.confirm',
      ] as const) {
        await page
          .getByRole('button', { name: t(labelKey), exact: true })
          .first()
          .click();
      }
      const recoveryButton = page.getByRole('button', { name: t(recoveryKey) });
      await expect(recoveryButton).toBeVisible();
      await scrollToCenter(recoveryButton);
    },
  });
}
