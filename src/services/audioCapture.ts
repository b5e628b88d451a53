import { calculateLevel } from '../domain/audio/levels';
import { MAX_CLIP_DURATION_MS } from '../domain/audio/recordingMeter';
import { MS_PER_SECOND } from '../domain/time/time';
import type { MicrophoneBuffer, MicrophoneStream } from '../platform/Microphone';
import type { Platform } from '../platform/Platform';
import { openWavWriter } from './wavFile';

export const STALL_TIMEOUT_MS = 3 * MS_PER_SECOND;

/** Exceeds the delay of the silent input warning, so that the warning precedes the stop. */
export const MAX_DIGITAL_SILENCE_MS = 8 * MS_PER_SECOND;

/**
 * `microphoneStalled` includes a phone call, which the microphone does not report: iOS stops
 * delivering buffers, and Android delivers buffers of zeros.
 */
export type InterruptionReason =
  'durationLimit' | 'background' | 'microphoneStalled' | 'writeFailed';

export interface CaptureListener {
  onLevel(level: number, durationMs: number): void;
  /** Called at most once. Nothing is written afterwards, but stopCapture must still be called. */
  onInterruption(reason: InterruptionReason): void;
}

export interface AudioCapture {
  /** Logs a failure to release the stream or the file, so that the clip is still finalized. */
  stopCapture(): void;
}

/** Appends the microphone's PCM to the WAV file at `audioPath` as it arrives. */
export async function startAudioCapture(
  platform: Platform,
  audioPath: string,
  listener: CaptureListener,
): Promise<AudioCapture> {
  const writer = openWavWriter(platform.fileSystem, audioPath, MAX_CLIP_DURATION_MS);
  let isWritable = true;
  let lastSignalMs = 0;
  let stream: MicrophoneStream | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function interruptCapture(reason: InterruptionReason) {
    if (!isWritable) return;
    isWritable = false;
    listener.onInterruption(reason);
  }

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => interruptCapture('microphoneStalled'), STALL_TIMEOUT_MS);
  }

  function handleBuffer(buffer: MicrophoneBuffer) {
    if (!isWritable) return;
    restartStallTimer();
    try {
      const durationMs = writer.appendBuffer(buffer);
      listener.onLevel(calculateLevel(buffer.samples), durationMs);
      if (durationMs >= MAX_CLIP_DURATION_MS) interruptCapture('durationLimit');
      if (buffer.samples.some((sample) => sample !== 0)) lastSignalMs = durationMs;
      if (durationMs - lastSignalMs >= MAX_DIGITAL_SILENCE_MS)
        interruptCapture('microphoneStalled');
    } catch (error) {
      platform.logger.logError(`Failed to append PCM to ${audioPath}`, error);
      interruptCapture('writeFailed');
    }
  }

  const removeLifecycleListener = platform.appLifecycle.addListener((appState) => {
    if (appState === 'background') interruptCapture('background');
  });

  function stopCapture() {
    isWritable = false;
    clearTimeout(stallTimer);
    removeLifecycleListener();
    platform.device.setKeepAwake(false);
    for (const releaseResource of [() => stream?.stop(), () => writer.closeFile()]) {
      try {
        releaseResource();
      } catch (error) {
        platform.logger.logError(`Failed to release the stream or file of ${audioPath}`, error);
      }
    }
  }

  try {
    stream = await platform.microphone.startStream(handleBuffer);
  } catch (error) {
    stopCapture();
    throw error;
  }
  platform.device.setKeepAwake(true);
  restartStallTimer();
  return { stopCapture };
}
