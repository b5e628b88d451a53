import type { Page } from '@playwright/test';

import type { I18n } from '../../src/i18n/createI18n';
import { getButton, navigateBack } from '../flows/userActions';
import { expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const EXHIBITOR_LIST = { scenario: 'imported', screen: 'Exhibitors' } as const;

async function fillExhibitorForm(page: Page, t: I18n['t']) {
  await getButton(page, t('exhibitors.add')).click();
  await page.getByLabel(t('exhibitors.form.fields.name'), { exact: true }).fill('Aiwo Hydraulics');
  await getButton(page, 'Hall 2').click();
  await page.getByLabel(t('exhibitors.form.fields.boothCode'), { exact: true }).fill('2D14');
  await getButton(page, /^(Motors|모터)$/).click();
}

async function addExhibitor(page: Page, t: I18n['t']) {
  await fillExhibitorForm(page, t);
  await getButton(page, t('exhibitors.form.moreFields')).click();
  await page
    .getByRole('textbox', { name: t('exhibitors.form.fields.localName') })
    .fill('宁波艾沃电机有限公司');
  await getButton(page, t('common.add')).click();
  await page.getByLabel(t('exhibitors.note.title')).fill('Brake option for 750 W?\nKC certificate');
}

registerScreenshots('exhibitors-list', { scenario: 'activeVisit', screen: 'Exhibitors' });

registerScreenshots('exhibitors-empty', { scenario: 'emptyShow', screen: 'Exhibitors' });

registerScreenshots('exhibitors-search', {
  scenario: 'trip',
  screen: 'Exhibitors',
  runSteps: (page) => page.getByRole('searchbox').fill('servo'),
});

registerScreenshots('exhibitors-no-results', {
  scenario: 'imported',
  screen: 'Exhibitors',
  runSteps: async (page, t) => {
    const query = 'hydraulic press';
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByText(t('exhibitors.noResults.title', { query }))).toBeVisible();
  },
});

registerScreenshots('exhibitors-targets', {
  scenario: 'longNames',
  screen: 'Exhibitors',
  runSteps: (page, t) =>
    page.getByRole('button', { name: t('exhibitors.filters.targets') }).click(),
});

registerScreenshots('exhibitors-cross-language', {
  ...EXHIBITOR_LIST,
  runSteps: async (page, t) => {
    await addExhibitor(page, t);
    await navigateBack(page, 1);
    await page.getByRole('searchbox').fill('모터');
  },
});

registerScreenshots('exhibitors-hall', {
  scenario: 'trip',
  screen: 'Exhibitors',
  runSteps: async (page, t) => {
    await page.getByRole('searchbox').fill('b0');
    await getButton(page, t('exhibitors.halls.all')).click();
    await getButton(page, 'Hall 2').click();
    await expect(getButton(page, t('exhibitors.halls.all'))).toHaveCount(0);
  },
});

registerScreenshots('exhibitor-form', { ...EXHIBITOR_LIST, runSteps: fillExhibitorForm });

registerScreenshots('exhibitor-form-duplicate', {
  ...EXHIBITOR_LIST,
  runSteps: async (page, t) => {
    await addExhibitor(page, t);
    await navigateBack(page, 1);
    await fillExhibitorForm(page, t);
    await getButton(page, t('common.add')).click();
    await expect(page.getByText(t('exhibitors.form.duplicate'))).toBeVisible();
  },
});

registerScreenshots('exhibitor-manual', { ...EXHIBITOR_LIST, runSteps: addExhibitor });

registerScreenshots('exhibitor-note-in-visit', {
  ...EXHIBITOR_LIST,
  runSteps: async (page, t) => {
    await addExhibitor(page, t);
    await getButton(page, t('activeVisit.start')).click();
    await expect(page.getByRole('status').getByText('KC certificate')).toBeVisible();
  },
});

registerScreenshots('exhibitor-new', { scenario: 'imported', screen: 'ExhibitorDetail' });

registerScreenshots('exhibitor-visited', { scenario: 'trip', screen: 'ExhibitorDetail' });

registerScreenshots('exhibitor-long-names', { scenario: 'longNames', screen: 'ExhibitorDetail' });

registerScreenshots('exhibitor-finish-prompt', {
  scenario: 'activeVisit',
  screen: 'Exhibitors',
  runSteps: async (page, t) => {
    await page.getByRole('searchbox').fill('2B01');
    await page.getByRole('button', { name: '2B01' }).click();
    await page.getByRole('button', { name: t('activeVisit.start') }).click();
    await expect(page.getByText(t('activeVisit.finishPrompt.title'))).toBeVisible();
  },
});

registerScreenshots('active-visit-recording', {
  scenario: 'newVisit',
  screen: 'Visit',
  runSteps: async (page, t) => {
    await page
      .getByRole('button', { name: t('visit.recordAnswer') })
      .first()
      .click();
    await expect(page.getByRole('button', { name: t('visit.recording.stop') })).toBeVisible();
    await navigateBack(page, 1);
  },
});
