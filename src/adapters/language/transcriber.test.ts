import { LANGUAGE_ERROR_CODES } from '../../domain/language/LanguageError';
import { createTranscriber } from './transcriber';

const AUDIO_URI = 'file:///clip.wav';
const TRANSCRIPTION = { text: '你好', segments: [{ text: '你好', startMs: 0, endMs: 800 }] };

function createFakeModule() {
  return {
    transcribe: jest.fn().mockResolvedValue(TRANSCRIPTION),
    cancelTranscription: jest.fn().mockResolvedValue(undefined),
  };
}

test('transcribes Chinese with the mainland locale', async () => {
  const nativeModule = createFakeModule();

  const transcription = await createTranscriber(nativeModule).transcribe(AUDIO_URI, 'zh');

  expect(transcription).toEqual(TRANSCRIPTION);
  expect(nativeModule.transcribe).toHaveBeenCalledWith(AUDIO_URI, 'zh-CN', expect.any(Number));
});

test.each([
  ...LANGUAGE_ERROR_CODES.map((code) => [code, code]),
  ['ERR_UNEXPECTED', 'failed'],
  [undefined, 'failed'],
])('maps native error code %s to %s', async (nativeCode, expectedCode) => {
  const nativeModule = createFakeModule();
  nativeModule.transcribe.mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));

  const result = createTranscriber(nativeModule).transcribe(AUDIO_URI, 'zh');

  await expect(result).rejects.toMatchObject({ name: 'LanguageError', code: expectedCode });
});

test('cancels a stalled request when its signal aborts', async () => {
  const nativeModule = createFakeModule();
  nativeModule.transcribe.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const result = createTranscriber(nativeModule).transcribe(AUDIO_URI, 'ja', controller.signal);
  const [, , requestId] = nativeModule.transcribe.mock.lastCall;

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(nativeModule.cancelTranscription).toHaveBeenCalledWith(requestId);
});

test('starts no request when the signal is already aborted', async () => {
  const nativeModule = createFakeModule();
  const controller = new AbortController();
  controller.abort();

  const result = createTranscriber(nativeModule).transcribe(AUDIO_URI, 'ja', controller.signal);

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(nativeModule.transcribe).not.toHaveBeenCalled();
});

test('ignores an abort after completion', async () => {
  const nativeModule = createFakeModule();
  const controller = new AbortController();
  await createTranscriber(nativeModule).transcribe(AUDIO_URI, 'ko', controller.signal);

  controller.abort();

  expect(nativeModule.cancelTranscription).not.toHaveBeenCalled();
});
