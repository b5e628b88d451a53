import { filter, firstValueFrom } from 'rxjs';
import waitForExpect from 'wait-for-expect';
import { WaveFile } from 'wavefile';

import { createTestContext, restartApp } from '../../test/createTestContext';
import { createTestVisit } from '../../test/factories/records';
import { getVisitClips } from '../database/clips';
import { isInputSilent, MAX_CLIP_DURATION_MS } from '../domain/audio/recordingMeter';
import { MEDIA_DIRECTORY } from '../domain/media/mediaPaths';
import { MAX_DIGITAL_SILENCE_MS, STALL_TIMEOUT_MS } from './audioCapture';

async function createRecorderContext() {
  const context = await createTestContext();
  const { id: visitId } = await createTestVisit(context.database);
  const { recorder } = context.services;
  const request = {
    visitId,
    question: null,
    kind: 'answer',
    sourceLanguage: 'zh',
    targetLanguage: 'en',
  };
  return {
    ...context,
    visitId,
    recorder,
    microphone: context.platform.microphone,
    startRecording: () => recorder.startRecording(request),
  };
}

/** Returns each clip's duration according to its row and to an independent WAV reader. */
async function readDurations({ database, platform }, visitId) {
  const clips = await getVisitClips(database, visitId);
  return Promise.all(
    clips.map(async (clip) => {
      const wav = new WaveFile(await platform.fileSystem.readFile(clip.audioPath));
      return { rowMs: clip.durationMs, fileMs: (wav.data.chunkSize * 1000) / wav.fmt.byteRate };
    }),
  );
}

function waitForInterruption(recorder) {
  return firstValueFrom(recorder.state.pipe(filter(({ status }) => status === 'interrupted')));
}

afterEach(() => jest.useRealTimers());

test.each([16_000, 44_100])('saves a valid WAV file at %i Hz', async (sampleRate) => {
  const context = await createRecorderContext();
  context.microphone.sampleRate = sampleRate;
  await context.startRecording();
  context.microphone.emitAudio(2000);

  await context.recorder.stopRecording();

  expect(await readDurations(context, context.visitId)).toEqual([{ rowMs: 2000, fileMs: 2000 }]);
});

test('holds the microphone and keeps the screen awake only while recording', async () => {
  const { platform, recorder, microphone, startRecording } = await createRecorderContext();

  await startRecording();
  expect([microphone.isStreaming, platform.device.isKeepAwakeEnabled]).toEqual([true, true]);

  await recorder.stopRecording();
  expect([microphone.isStreaming, platform.device.isKeepAwakeEnabled]).toEqual([false, false]);
});

test('concurrent starts and stops produce one clip', async () => {
  const { database, visitId, recorder, microphone, startRecording } = await createRecorderContext();

  await Promise.all([startRecording(), startRecording()]);
  microphone.emitAudio(500);
  await Promise.all([recorder.stopRecording(), recorder.stopRecording()]);

  expect(await getVisitClips(database, visitId)).toMatchObject([{ durationMs: 500 }]);
});

test('leaves no row or file when the microphone fails to start', async () => {
  const { database, platform, visitId, microphone, startRecording } = await createRecorderContext();
  microphone.rejectNextCall();

  await expect(startRecording()).rejects.toThrow('injected failure');

  expect(await getVisitClips(database, visitId)).toEqual([]);
  expect(await platform.fileSystem.listFiles(MEDIA_DIRECTORY)).toEqual([]);
});

test('repairs and transcribes the clip after a process kill', async () => {
  const context = await createRecorderContext();
  await context.startRecording();
  context.microphone.emitAudio(3000);

  const restarted = await restartApp(context);
  await restarted.services.transcriptionQueue.processPendingClips();

  expect(await readDurations(restarted, context.visitId)).toEqual([{ rowMs: 3000, fileMs: 3000 }]);
  expect(await getVisitClips(restarted.database, context.visitId)).toMatchObject([
    { status: 'done' },
  ]);
});

test.each([
  ['background', 1000, ({ platform }) => platform.appLifecycle.emitState('background')],
  ['microphoneStalled', 1000, () => jest.advanceTimersByTime(STALL_TIMEOUT_MS)],
  [
    'microphoneStalled',
    1000 + MAX_DIGITAL_SILENCE_MS,
    ({ microphone }) => microphone.emitSilence(60_000),
  ],
  [
    'durationLimit',
    MAX_CLIP_DURATION_MS,
    ({ microphone }) => microphone.emitAudio(MAX_CLIP_DURATION_MS),
  ],
])('saves the clip so far on %s after %i ms', async (reason, expectedMs, interruptRecording) => {
  const context = await createRecorderContext();
  jest.useFakeTimers({ advanceTimers: true });
  await context.startRecording();
  context.microphone.emitAudio(1000);

  interruptRecording(context);

  expect(await waitForInterruption(context.recorder)).toMatchObject({ reason });
  await context.recorder.stopRecording();
  expect(await readDurations(context, context.visitId)).toEqual([
    { rowMs: expectedMs, fileMs: expectedMs },
  ]);
});

test('keeps the audio written before the disk filled', async () => {
  const context = await createRecorderContext();
  const { fileSystem, logger } = context.platform;
  await context.startRecording();
  context.microphone.emitAudio(1500);

  fileSystem.writeError = new Error('ENOSPC');
  context.microphone.emitAudio(500);
  await waitForExpect(() => expect(logger.entries).toHaveLength(2));
  expect(context.recorder.state.value).toMatchObject({ reason: 'writeFailed' });

  fileSystem.writeError = null;
  await context.recorder.stopRecording();
  expect(await readDurations(context, context.visitId)).toEqual([{ rowMs: 1500, fileMs: 1500 }]);
});

test('finalizes the clip in the foreground after disk space is freed', async () => {
  const context = await createRecorderContext();
  const { fileSystem, appLifecycle } = context.platform;
  await context.startRecording();
  context.microphone.emitAudio(700);
  fileSystem.writeError = new Error('ENOSPC');
  await context.recorder.stopRecording();

  fileSystem.writeError = null;
  appLifecycle.emitState('foreground');

  await waitForExpect(async () =>
    expect(await readDurations(context, context.visitId)).toEqual([{ rowMs: 700, fileMs: 700 }]),
  );
});

test('saves the clip when the microphone fails to stop', async () => {
  const context = await createRecorderContext();
  const startStream = jest.spyOn(context.microphone, 'startStream');
  await context.startRecording();
  context.microphone.emitAudio(400);
  const stream = await startStream.mock.results[0].value;
  stream.stop = () => {
    throw new Error('The audio session is inactive');
  };

  await context.recorder.stopRecording();

  expect(await readDurations(context, context.visitId)).toEqual([{ rowMs: 400, fileMs: 400 }]);
});

test('stops and leaves no file when the visit is deleted', async () => {
  const { services, platform, visitId, microphone, startRecording } = await createRecorderContext();
  await startRecording();
  microphone.emitAudio(500);

  await services.mediaStore.deleteVisit(visitId);

  await waitForExpect(() => expect(services.recorder.state.value).toEqual({ status: 'idle' }));
  expect(await platform.fileSystem.listFiles(MEDIA_DIRECTORY)).toEqual([]);
});

test('reports silent input until sound returns', async () => {
  const { recorder, microphone, startRecording } = await createRecorderContext();
  await startRecording();

  microphone.emitSilence(5000);
  expect(isInputSilent(recorder.meter.value)).toBe(true);

  microphone.emitAudio(1000);
  expect(isInputSilent(recorder.meter.value)).toBe(false);
});
