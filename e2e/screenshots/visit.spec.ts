import { controlFakes, expect } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const NEW_VISIT = { scenario: 'newVisit', screen: 'Visit' } as const;

async function startRecording(page, t) {
  await page
    .getByRole('button', { name: t('visit.recordAnswer') })
    .first()
    .click();
  await expect(page.getByRole('button', { name: t('visit.recording.stop') })).toBeVisible();
  await controlFakes(page, ({ platform }) => platform.microphone.emitAudio(14_000));
}

async function recordAnswer(page, t) {
  await startRecording(page, t);
  await page.getByRole('button', { name: t('visit.recording.stop') }).click();
  await expect(page.getByRole('button', { name: t('visit.finish') })).toBeVisible();
}

registerScreenshots('visit-new', NEW_VISIT);
registerScreenshots('visit-answered', { scenario: 'activeVisit', screen: 'Visit' });
registerScreenshots('visit-long-name', { scenario: 'longNames', screen: 'Visit' });
registerScreenshots('visit-recording', { ...NEW_VISIT, runSteps: startRecording });

registerScreenshots('camera-recording', {
  scenario: 'activeVisit',
  screen: 'Visit',
  runSteps: async (page, t) => {
    await startRecording(page, t);
    await page.getByRole('button', { name: t('visit.recording.takePhoto') }).click();
  },
});

registerScreenshots('visit-photos-notes', {
  scenario: 'activeVisit',
  screen: 'Visit',
  runSteps: (page, t) =>
    page.getByPlaceholder(t('visit.notes.placeholder')).scrollIntoViewIfNeeded(),
});

registerScreenshots('visit-note-menu', {
  scenario: 'activeVisit',
  screen: 'Visit',
  runSteps: (page, t) =>
    page.getByRole('button', { name: t('visit.toolbar.note'), exact: true }).click(),
});

registerScreenshots('visit-template-picker', {
  ...NEW_VISIT,
  runSteps: (page, t) => page.getByRole('button', { name: t('templates.picker.title') }).click(),
});

registerScreenshots('visit-interrupted', {
  ...NEW_VISIT,
  runSteps: async (page, t) => {
    await startRecording(page, t);
    await controlFakes(page, ({ platform }) => platform.appLifecycle.emitState('background'));
  },
});

registerScreenshots('visit-transcribing', {
  ...NEW_VISIT,
  configureFakes: ({ platform }) => void platform.transcriber.pauseCalls(),
  runSteps: recordAnswer,
});

registerScreenshots('visit-clip-failed', {
  ...NEW_VISIT,
  configureFakes: ({ platform }) => platform.translator.rejectNextCall('failed'),
  runSteps: async (page, t) => {
    await recordAnswer(page, t);
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  },
});

registerScreenshots('visit-model-missing', {
  ...NEW_VISIT,
  configureFakes: ({ platform }) => platform.transcriber.setModelStatus('zh', 'missing'),
  runSteps: recordAnswer,
});

registerScreenshots('visit-denied-low-storage', {
  ...NEW_VISIT,
  configureFakes: ({ platform }) => {
    platform.permissions.setStatus('microphone', 'denied');
    platform.fileSystem.freeByteCount = 300_000_000;
  },
});

async function openQuestion(page) {
  await page.getByRole('button', { name: /？/ }).first().click();
}

registerScreenshots('visit-question', { ...NEW_VISIT, runSteps: openQuestion });

registerScreenshots('visit-question-flipped', {
  ...NEW_VISIT,
  runSteps: async (page, t) => {
    await openQuestion(page);
    await page.getByRole('button', { name: t('common.flip') }).click();
    await startRecording(page, t);
  },
});

registerScreenshots('visit-delete', {
  scenario: 'activeVisit',
  screen: 'Visit',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('visit.menu') }).click();
    await page.getByText(t('visit.deletion.action')).click();
  },
});

registerScreenshots('visit-quick-entry', { scenario: 'imported', screen: 'ShowHome' });
registerScreenshots('visit-quick-entry-active', { scenario: 'activeVisit', screen: 'ShowHome' });

registerScreenshots('visit-quick', {
  scenario: 'imported',
  screen: 'ShowHome',
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('activeVisit.quickVisit') }).click();
    await expect(page.getByText(t('visit.company.prompt'))).toBeVisible();
  },
});
