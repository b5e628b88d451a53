import { EventEmitter } from 'node:events';

import waitForExpect from 'wait-for-expect';

import { encodeWavHeader } from '../../../domain/audio/wav';
import { createAndroidTranscriber } from './androidTranscriber';

const AUDIO_URI = 'file:///clip.wav';

function createFixture({ sampleRate = 16_000, durationSeconds = 20 } = {}) {
  const emitter = new EventEmitter();
  const recognizer = {
    getSupportedLocales: jest.fn().mockResolvedValue({
      installedLocales: ['cmn-Hans-CN', 'en-US'],
      locales: ['cmn-Hans-CN', 'en-US', 'ja-JP'],
    }),
    androidTriggerOfflineModelDownload: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(() => emitter.emit('error', { error: 'aborted' })),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  const sampleCount = sampleRate * durationSeconds;
  const header = encodeWavHeader(sampleRate, sampleCount);
  const byteCount = header.length + 2 * sampleCount;
  const transcriber = createAndroidTranscriber(recognizer, () => ({ header, byteCount }));

  function emitSession(events) {
    for (const event of [['audiostart'], ...events, ['end']]) emitter.emit(...event);
  }
  function transcribeEvents(events, language = 'zh') {
    recognizer.start.mockImplementation(() => emitSession(events));
    return transcriber.transcribe(AUDIO_URI, language);
  }
  async function abortRunningRequest() {
    const controller = new AbortController();
    const result = transcriber.transcribe(AUDIO_URI, 'zh', controller.signal);
    await waitForExpect(() => expect(recognizer.start).toHaveBeenCalled());
    controller.abort();
    return result.catch((error) => error);
  }
  return { emitter, recognizer, transcriber, emitSession, transcribeEvents, abortRunningRequest };
}

function createResult(transcript, { isFinal = true, startTimeMillis } = {}) {
  const segments = startTimeMillis === undefined ? [] : [{ startTimeMillis }];
  return ['result', { isFinal, results: [{ transcript, segments }] }];
}

test('requires on-device recognition in the installed locale', async () => {
  const { recognizer, transcribeEvents } = createFixture();

  await transcribeEvents([]);

  expect(recognizer.start.mock.lastCall[0]).toMatchObject({
    lang: 'cmn-Hans-CN',
    requiresOnDeviceRecognition: true,
  });
});

test.each([
  [20, 16_000, 131],
  [20, 48_000, 44],
  [5, 16_000, 33],
])(
  'streams %i s at %i Hz with a chunk delay of %i ms',
  async (durationSeconds, sampleRate, chunkDelayMillis) => {
    const { recognizer, transcribeEvents } = createFixture({ sampleRate, durationSeconds });

    await transcribeEvents([]);

    expect(recognizer.start.mock.lastCall[0].audioSource).toMatchObject({
      sampleRate,
      chunkDelayMillis,
    });
  },
);

test('joins timed Chinese utterances without spaces', async () => {
  const events = [
    createResult('你好。', { startTimeMillis: 0 }),
    createResult(' 五百个。', { startTimeMillis: 900 }),
  ];

  expect(await createFixture().transcribeEvents(events)).toEqual({
    text: '你好。五百个。',
    segments: [
      { text: '你好。', startMs: 0, endMs: 900 },
      { text: '五百个。', startMs: 900, endMs: 20_000 },
    ],
  });
});

test('omits segments when an utterance has no timing', async () => {
  const events = [createResult('Hello.', { startTimeMillis: 0 }), createResult('Yes.')];

  expect(await createFixture().transcribeEvents(events, 'en')).toEqual({
    text: 'Hello. Yes.',
    segments: [],
  });
});

test.each([
  ['a final result', '好的', [createResult('好的')]],
  ['an empty final result', '好', [createResult('')]],
  ['nomatch and another utterance', '好谢谢', [['nomatch'], createResult('谢谢')]],
  ['a no-speech error', '好', [['error', { error: 'no-speech' }]]],
])('a partial result followed by %s yields %s', async (_, expectedText, events) => {
  const { text } = await createFixture().transcribeEvents([
    createResult('好', { isFinal: false }),
    ...events,
  ]);

  expect(text).toBe(expectedText);
});

test.each([
  ['language-not-supported', 13, 'modelMissing'],
  ['language-not-supported', 12, 'unsupported'],
  ['service-not-allowed', 9, 'denied'],
  ['network', 11, 'failed'],
])('maps error %s with code %i to %s', async (error, code, expectedCode) => {
  const result = createFixture().transcribeEvents([
    createResult('你好'),
    ['error', { error, code }],
  ]);

  await expect(result).rejects.toMatchObject({ name: 'LanguageError', code: expectedCode });
});

test('rejects when the session fails before its audio starts', async () => {
  const { emitter, recognizer, transcriber } = createFixture();
  recognizer.start.mockImplementation(() => {
    emitter.emit('error', { error: 'not-allowed', code: -1 });
    emitter.emit('end');
  });

  await expect(transcriber.transcribe(AUDIO_URI, 'zh')).rejects.toMatchObject({ code: 'denied' });
});

test.each([
  ['modelMissing', 'ja', {}],
  ['unsupported', 'ko', {}],
  ['failed', 'zh', { sampleRate: 0 }],
])('rejects with %s before starting a session for %s %j', async (code, language, options) => {
  const { recognizer, transcribeEvents } = createFixture(options);

  await expect(transcribeEvents([], language)).rejects.toMatchObject({ code });
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('starts no session for a file without samples', async () => {
  const { recognizer, transcribeEvents } = createFixture({ durationSeconds: 0 });

  expect(await transcribeEvents([])).toEqual({ text: '', segments: [] });
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('aborts the native session when the signal aborts', async () => {
  const { recognizer, abortRunningRequest } = createFixture();

  expect(await abortRunningRequest()).toMatchObject({ code: 'cancelled' });
  expect(recognizer.abort).toHaveBeenCalledTimes(1);
});

test('starts the next session only after the aborted one ends', async () => {
  const { emitter, recognizer, transcribeEvents, abortRunningRequest } = createFixture();
  await abortRunningRequest();

  const result = transcribeEvents([createResult('你好')]);
  await new Promise((resolve) => setTimeout(resolve));
  expect(recognizer.start).toHaveBeenCalledTimes(1);
  emitter.emit('audiostart');
  emitter.emit('end');

  expect(await result).toMatchObject({ text: '你好' });
});

test('ignores a late end event of the previous session', async () => {
  const { emitter, recognizer, transcriber, emitSession } = createFixture();
  const result = transcriber.transcribe(AUDIO_URI, 'zh');
  await waitForExpect(() => expect(recognizer.start).toHaveBeenCalled());

  emitter.emit('end');
  await new Promise((resolve) => setTimeout(resolve));
  emitSession([createResult('你好')]);

  expect(await result).toMatchObject({ text: '你好' });
});

test('answers concurrent status calls with one native query', async () => {
  const { recognizer, transcriber } = createFixture();

  const statuses = await Promise.all(['zh', 'ja', 'ko'].map(transcriber.getModelStatus));

  expect(statuses).toEqual(['installed', 'missing', 'unsupported']);
  expect(recognizer.getSupportedLocales).toHaveBeenCalledTimes(1);
});

test('downloads only a missing model', async () => {
  const { recognizer, transcriber } = createFixture();

  await Promise.all(['zh', 'ja'].map(transcriber.downloadModel));

  expect(recognizer.androidTriggerOfflineModelDownload.mock.calls).toEqual([[{ locale: 'ja-JP' }]]);
});
