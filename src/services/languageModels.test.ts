import { firstValueFrom } from 'rxjs';

import { createTestPlatform } from '../../test/createTestContext';
import { LanguageError } from '../domain/language/LanguageError';
import { getConversationModels } from '../domain/language/languageModel';
import {
  createLanguageModels,
  DOWNLOAD_TIMEOUT_MS,
  POLL_INTERVAL_MS,
  QUEUE_TIMEOUT_MS,
} from './languageModels';

const MODELS = getConversationModels('zh', 'ko');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Creates the service online, with the Chinese speech model missing. */
function createService() {
  const platform = createTestPlatform();
  platform.network.setOnline(true);
  platform.transcriber.setModelStatus('zh', 'missing');
  const resumeBlockedClips = jest.fn(async () => {});
  const service = createLanguageModels({ platform, transcriptionQueue: { resumeBlockedClips } });
  return { ...platform, service, resumeBlockedClips };
}

test('downloads only the missing models', async () => {
  const { service, transcriber, translator } = createService();

  expect(await service.downloadModels(MODELS)).toBe('installed');

  expect(transcriber.downloadRequests).toEqual([['zh']]);
  expect(translator.downloadRequests).toEqual([]);
});

test('requests no download while offline', async () => {
  const { service, network, transcriber } = createService();
  network.setOnline(false);

  expect(await service.downloadModels(MODELS)).toBe('offline');

  expect(transcriber.downloadRequests).toEqual([]);
});

test('concurrent requests download a model once', async () => {
  const { service, transcriber } = createService();

  await Promise.all([service.downloadModels(MODELS), service.downloadModels(MODELS)]);

  expect(transcriber.downloadRequests).toHaveLength(1);
});

test('emits missing, downloading and installed during a download', async () => {
  const { service, transcriber } = createService();
  transcriber.statusAfterDownload = 'downloading';
  const statuses = [];
  service.observeStatus(MODELS).subscribe((status) => statuses.push(status));
  await jest.advanceTimersByTimeAsync(0);

  const request = service.downloadModels(MODELS);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
  transcriber.setModelStatus('zh', 'installed');
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(await request).toBe('installed');
  expect(statuses).toEqual(['missing', 'downloading', 'installed']);
});

test('resumes blocked clips when a download completes in the background', async () => {
  const { service, transcriber, resumeBlockedClips } = createService();
  transcriber.statusAfterDownload = 'missing';
  expect(await service.downloadModels(MODELS)).toBe('failed');
  resumeBlockedClips.mockClear();

  transcriber.setModelStatus('zh', 'installed');
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(resumeBlockedClips).toHaveBeenCalledTimes(1);
});

test('a download that never settles times out and can be retried', async () => {
  const { service, transcriber } = createService();
  jest.spyOn(transcriber, 'downloadModel').mockReturnValueOnce(new Promise(() => {}));

  const request = service.downloadModels(MODELS);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS + POLL_INTERVAL_MS);

  expect(await request).toBe('failed');
  expect(await service.downloadModels(MODELS)).toBe('installed');
});

test('a stalled download does not block the next model', async () => {
  const { service, transcriber, translator } = createService();
  translator.setModelStatus('zh', 'missing');
  jest.spyOn(transcriber, 'downloadModel').mockReturnValue(new Promise(() => {}));

  void service.downloadModels(MODELS);
  await jest.advanceTimersByTimeAsync(QUEUE_TIMEOUT_MS + POLL_INTERVAL_MS);

  expect(await translator.getModelStatus('zh', 'ko')).toBe('installed');
});

test.each([
  ['failed', 'installed'],
  ['cancelled', 'missing'],
])('after a %s download, the next model is %s', async (errorCode, expected) => {
  const { service, transcriber, translator } = createService();
  translator.setModelStatus('zh', 'missing');
  jest.spyOn(transcriber, 'downloadModel').mockRejectedValue(new LanguageError(errorCode, ''));

  expect(await service.downloadModels(MODELS)).toBe('failed');

  expect(await translator.getModelStatus('zh', 'ko')).toBe(expected);
});

test('an unreadable status is emitted as missing', async () => {
  const { service, transcriber } = createService();
  transcriber.setModelStatus('zh', 'installed');
  jest.spyOn(transcriber, 'getModelStatus').mockRejectedValue(new LanguageError('failed', ''));

  expect(await firstValueFrom(service.observeStatus(MODELS))).toBe('missing');
});
