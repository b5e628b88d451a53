import type { Locator } from '@playwright/test';

import { registerScreenshots } from '../registerScreenshots';

function scrollToCenter(locator: Locator) {
  return locator.first().evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

registerScreenshots('terms-unconfirmed', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: (page, t) =>
    page
      .getByRole('heading', { name: t('terms.title'), exact: true })
      .evaluate((heading) => heading.scrollIntoView()),
});

registerScreenshots('terms-editing', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: (page, t) => page.getByText(t('terms.unconfirmed'), { exact: true }).first().click(),
});

registerScreenshots('terms-mismatch', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: async (page, t) => {
    const label = t('clips.edit.label');
    await page.getByRole('button', { name: label }).nth(1).click();
    await page.getByRole('textbox').last().fill('MOQ 15, 68 yuan');
    await page.getByRole('button', { name: t('common.done'), exact: true }).click();
    await scrollToCenter(page.getByText(t('terms.amountMismatch')));
  },
});

registerScreenshots('terms-chips', {
  scenario: 'activeVisit',
  screen: 'Visit',
  runSteps: (page, t) => scrollToCenter(page.getByLabel(t('terms.typeAnswer'))),
});

registerScreenshots('terms-adding', {
  scenario: 'newVisit',
  screen: 'Visit',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('terms.add') }).click();
    await page.getByLabel(t('terms.form.min'), { exact: true }).fill('860');
  },
});

registerScreenshots('terms-invalid', {
  scenario: 'newVisit',
  screen: 'Visit',
  runSteps: async (page, t) => {
    await page.getByLabel(t('terms.typeAnswer')).nth(1).click();
    await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  },
});
