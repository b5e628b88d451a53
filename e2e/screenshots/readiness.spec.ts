import type { PreviewCallback } from '../preview';
import { registerScreenshots } from '../registerScreenshots';

const READINESS = { scenario: 'imported', screen: 'OfflineReadiness' } as const;

const configureNewDevice: PreviewCallback = ({ platform }) => {
  platform.clock.advanceTime(-10 * 24 * 60 * 60 * 1000);
  platform.network.setOnline(true);
  platform.transcriber.setModelStatus('zh', 'missing');
  platform.translator.setModelStatus('zh', 'missing');
  platform.permissions.setStatus('microphone', 'undetermined');
  platform.permissions.setStatus('camera', 'denied');
};

registerScreenshots('readiness-ready', READINESS);

registerScreenshots('readiness-missing', { ...READINESS, configureFakes: configureNewDevice });

registerScreenshots('readiness-downloading', {
  ...READINESS,
  configureFakes: ({ platform }) => {
    platform.transcriber.setModelStatus('zh', 'unsupported');
    platform.translator.setModelStatus('zh', 'downloading');
  },
});

registerScreenshots('readiness-warning', {
  scenario: 'imported',
  screen: 'ShowHome',
  configureFakes: configureNewDevice,
});

registerScreenshots('readiness-row', {
  scenario: 'imported',
  screen: 'ShowHome',
  runSteps: (page, t) =>
    page.getByText(t('offlineReadiness.summaries.ready')).scrollIntoViewIfNeeded(),
});
