import type { Page } from '@playwright/test';

import type { I18n } from '../../src/i18n/createI18n';
import { controlFakes, expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const LIST = { scenario: 'trip', screen: 'Contacts' } as const;
const NEW_VISIT = { scenario: 'newVisit', screen: 'Visit' } as const;

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

async function scanWechatCode(page: Page, t: I18n['t']) {
  await clickButton(page, t('contacts.scan'));
  await expect(page.getByRole('button', { name: t('photos.takePhoto') })).toBeEnabled();
  await controlFakes(page, ({ platform }) => {
    setInterval(() => platform.camera.emitQrCode('https://u.wechat.com/example'), 200);
  });
  await expect(page.getByText(t('contacts.qr.wechatHint'))).toBeVisible();
}

registerScreenshots('contacts-list', LIST);
registerScreenshots('contacts-empty', { ...LIST, scenario: 'imported' });

registerScreenshots('contacts-form', {
  ...LIST,
  runSteps: (page, t) => clickButton(page, t('contacts.editName', { name: 'Lin Wei' })),
});

registerScreenshots('contacts-discard', {
  ...NEW_VISIT,
  screen: 'ContactForm',
  runSteps: async (page, t) => {
    await page.getByRole('textbox', { name: t('contacts.fields.emails') }).fill('lin@');
    await clickButton(page, t('common.save'));
    await page.getByLabel(/back$/i).filter({ visible: true }).click();
    await expect(page.getByText(t('shows.form.discard.title'))).toBeVisible();
  },
});

registerScreenshots('contacts-exhibitor', {
  ...LIST,
  screen: 'ExhibitorDetail',
  runSteps: (page, t) => page.getByText(t('contacts.unconfirmed')).scrollIntoViewIfNeeded(),
});

registerScreenshots('contacts-qr', { ...NEW_VISIT, runSteps: scanWechatCode });

registerScreenshots('contacts-wechat', {
  ...NEW_VISIT,
  runSteps: async (page, t) => {
    await scanWechatCode(page, t);
    await clickButton(page, t('common.save'));
    await expect(page.getByText(t('contacts.qr.saved'), { exact: true })).toBeVisible();
    await clickButton(page, t('common.done'));
    await clickButton(page, t('contacts.addNickname'));
  },
});

registerScreenshots('contacts-unreadable', {
  ...NEW_VISIT,
  runSteps: async (page, t) => {
    await clickButton(page, t('contacts.scan'));
    await clickButton(page, t('photos.takePhoto'));
    await clickButton(page, t('common.done'));
    await page.getByText(t('contacts.readAgain')).scrollIntoViewIfNeeded();
  },
});

registerScreenshots('contacts-company', {
  scenario: 'imported',
  screen: 'ShowHome',
  configureFakes: ({ platform }) => {
    const box = { x: 0, y: 0, width: 400, height: 30 };
    platform.textRecognizer.lines = [{ text: 'Suzhou Yunsong Servo Co., Ltd.', box }];
  },
  runSteps: async (page, t) => {
    await clickButton(page, t('activeVisit.quickVisit'));
    await clickButton(page, t('contacts.scan'));
    await clickButton(page, t('photos.takePhoto'));
    await clickButton(page, t('common.done'));
    await page.getByText(t('contacts.company.useExhibitor')).first().scrollIntoViewIfNeeded();
  },
});
