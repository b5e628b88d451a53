import { registerScreenshots } from '../registerScreenshots';

const tripFollowUps = { scenario: 'trip', screen: 'FollowUps' };

function openDueDateSheet(page, t) {
  return page
    .getByRole('button', {
      name: new RegExp(t('followUps.dueDate.change', { date: '.+', text: '' })),
    })
    .first()
    .click();
}

async function setDueDate(page, t) {
  await openDueDateSheet(page, t);
  await page
    .getByRole('button', { name: t('followUps.dueDate.presets.nextWeek'), exact: true })
    .click();
}

registerScreenshots('follow-ups-default', {
  ...tripFollowUps,
  runSteps: async (page, t) => {
    await setDueDate(page, t);
    await page.getByRole('checkbox').nth(1).click();
  },
});

registerScreenshots('follow-ups-empty', { scenario: 'imported', screen: 'FollowUps' });

registerScreenshots('follow-ups-calendar', {
  ...tripFollowUps,
  runSteps: async (page, t) => {
    await openDueDateSheet(page, t);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${t('followUps.dueDate.date')}`) })
      .click();
  },
});

registerScreenshots('follow-ups-review', {
  scenario: 'trip',
  screen: 'VisitReview',
  runSteps: setDueDate,
});
