import type { Page } from '@playwright/test';

import type { I18n } from '../../src/i18n/createI18n';
import { getButton } from '../flows/userActions';
import { expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const TRIP_PLAN = { scenario: 'trip', screen: 'FloorPlan' } as const;

async function addUnpositionedExhibitor(page: Page, t: I18n['t']) {
  await getButton(page, t('exhibitors.add')).click();
  await page.getByLabel(t('exhibitors.form.fields.name'), { exact: true }).fill('Aiwo Hydraulics');
  await getButton(page, t('common.add')).click();
  await getButton(page, t('floorPlan.markOnPlan')).click();
}

function tapPlan(page: Page) {
  return page.getByTestId('plan-viewer').click({ position: { x: 150, y: 200 } });
}

registerScreenshots('plan-booth', TRIP_PLAN);

registerScreenshots('plan-long-names', { scenario: 'longNames', screen: 'FloorPlan' });

registerScreenshots('plan-order', {
  ...TRIP_PLAN,
  runSteps: (page) => getButton(page, /^Hall 1/).click(),
});

registerScreenshots('plan-order-list', {
  scenario: 'activeVisit',
  screen: 'FloorPlan',
  runSteps: async (page) => {
    await getButton(page, /^Hall 1/).click();
    await getButton(page, /^(All|전체) \d/).click();
  },
});

registerScreenshots('plan-search', {
  ...TRIP_PLAN,
  runSteps: async (page, t) => {
    await getButton(page, t('floorPlan.search')).click();
    await page.getByRole('searchbox').fill('servo');
  },
});

registerScreenshots('plan-move-position', {
  ...TRIP_PLAN,
  runSteps: async (page, t) => {
    await getButton(page, t('floorPlan.position.move')).click();
    await tapPlan(page);
    await expect(getButton(page, t('floorPlan.position.save'))).toBeEnabled();
  },
});

registerScreenshots('plan-position-saved', {
  scenario: 'imported',
  screen: 'Exhibitors',
  runSteps: async (page, t) => {
    await addUnpositionedExhibitor(page, t);
    await getButton(page, /^Hall 2/).click();
    await tapPlan(page);
    await getButton(page, t('floorPlan.position.save')).click();
    await expect(getButton(page, 'Aiwo Hydraulics · Hall 2')).toBeVisible();
  },
});

registerScreenshots('plan-shared-booth', {
  scenario: 'sharedBooth',
  screen: 'FloorPlan',
  runSteps: (page, t) => getButton(page, t('floorPlan.booth.backToList')).click(),
});

registerScreenshots('plan-missing', { scenario: 'emptyShow', screen: 'FloorPlan' });

registerScreenshots('plan-missing-for-exhibitor', {
  scenario: 'emptyShow',
  screen: 'Exhibitors',
  runSteps: addUnpositionedExhibitor,
});
