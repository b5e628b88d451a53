import type { Page } from '@playwright/test';

import { SPEAKER_LABELS } from '../../src/i18n/speakerLabels';
import { controlFakes, expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const UNATTACHED = { scenario: 'imported', screen: 'Interpreter' } as const;
const ATTACHED = { scenario: 'newVisit', screen: 'Interpreter' } as const;
const { en, ko, zh } = SPEAKER_LABELS;
const USER_BUTTON_NAME = new RegExp(`${en.holdToSpeak}|${ko.holdToSpeak}`);

async function holdButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).hover();
  await page.mouse.down();
  await expect(page.getByText(zh.statuses.listening)).toBeVisible();
}

async function speakTurn(page: Page, name: string | RegExp) {
  await holdButton(page, name);
  await page.mouse.up();
  await expect(page.getByText(zh.statuses.listening)).toBeHidden();
  await expect(page.getByRole('button', { name })).toBeEnabled();
}

registerScreenshots('interpreter-empty', UNATTACHED);
registerScreenshots('interpreter-listening', {
  ...UNATTACHED,
  runSteps: (page) => holdButton(page, USER_BUTTON_NAME),
});
registerScreenshots('interpreter-result', {
  ...ATTACHED,
  runSteps: (page) => speakTurn(page, USER_BUTTON_NAME),
});
registerScreenshots('interpreter-model-missing', {
  ...UNATTACHED,
  runSteps: async (page) => {
    await controlFakes(page, ({ platform }) =>
      platform.transcriber.setModelStatus('zh', 'missing'),
    );
    await speakTurn(page, zh.holdToSpeak);
  },
});
registerScreenshots('interpreter-refused', {
  ...UNATTACHED,
  runSteps: async (page) => {
    await controlFakes(page, ({ platform }) =>
      platform.permissions.setStatus('microphone', 'denied'),
    );
    await page.getByRole('button', { name: USER_BUTTON_NAME }).click({ delay: 200 });
  },
});
registerScreenshots('interpreter-typing', {
  ...UNATTACHED,
  runSteps: (page) =>
    page.getByRole('button', { name: new RegExp(`${en.typeText}|${ko.typeText}`) }).click(),
});
registerScreenshots('interpreter-nothing-heard', {
  ...UNATTACHED,
  configureFakes: ({ platform }) => platform.transcriber.enqueueTranscript(''),
  runSteps: (page) => speakTurn(page, USER_BUTTON_NAME),
});
registerScreenshots('interpreter-history-empty', {
  ...UNATTACHED,
  runSteps: (page, t) => page.getByRole('button', { name: t('interpreter.history.title') }).click(),
});
registerScreenshots('interpreter-history', {
  ...UNATTACHED,
  runSteps: async (page, t) => {
    await speakTurn(page, USER_BUTTON_NAME);
    await speakTurn(page, zh.holdToSpeak);
    await page.getByRole('button', { name: t('interpreter.history.title') }).click();
  },
});
registerScreenshots('interpreter-in-visit', {
  scenario: 'newVisit',
  screen: 'Visit',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('interpreter.open'), exact: true }).click();
    await speakTurn(page, zh.holdToSpeak);
    await page.getByRole('button', { name: t('common.close') }).click();
    await page.getByRole('button', { name: t('interpreter.turnOptions') }).scrollIntoViewIfNeeded();
  },
});
