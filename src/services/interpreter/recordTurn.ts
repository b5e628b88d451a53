import { delay, firstValueFrom, merge, type Observable, ReplaySubject } from 'rxjs';

import { type CaptureListener, type InterruptionReason, startAudioCapture } from '../audioCapture';
import type { Services } from '../Services';
import { finalizeWavFile } from '../wavFile';

/** Speakers tend to release the button during their last syllable. */
const RELEASE_DELAY_MS = 400;

interface TurnRecordingRequest extends Pick<CaptureListener, 'onLevel'> {
  readonly audioPath: string;
  /** Emits when the speaker releases the button. */
  readonly release: Observable<void>;
}

/**
 * Saves any clip being recorded, then records until shortly after `release` or until an
 * interruption. Resolves with the audio's duration in milliseconds.
 */
export async function recordTurn(
  { platform, playback, recorder }: Pick<Services, 'platform' | 'playback' | 'recorder'>,
  { audioPath, release, onLevel }: TurnRecordingRequest,
): Promise<number> {
  playback.stopPlayback();
  platform.speechSynthesizer.stopSpeaking();
  await recorder.stopRecording();

  const interruption = new ReplaySubject<InterruptionReason>(1);
  const capture = await startAudioCapture(platform, audioPath, {
    onLevel,
    onInterruption: (reason) => interruption.next(reason),
  });
  const reason = await firstValueFrom(merge(release.pipe(delay(RELEASE_DELAY_MS)), interruption));
  capture.stopCapture();
  platform.haptics.playEffect(reason ? 'warning' : 'recordingStop');
  if (reason === 'writeFailed') throw new Error(`Failed to write the turn's audio to ${audioPath}`);
  return finalizeWavFile(platform.fileSystem, audioPath)?.durationMs ?? 0;
}
