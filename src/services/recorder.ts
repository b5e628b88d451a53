import { BehaviorSubject, type Subscription } from 'rxjs';

import { createClip, type NewClip, observeClip } from '../database/clips';
import { advanceMeter, INITIAL_METER, type RecordingMeter } from '../domain/audio/recordingMeter';
import { type AudioCapture, type InterruptionReason, startAudioCapture } from './audioCapture';
import { finalizeClips } from './finalizeClips';
import type { Services } from './Services';

export type RecordingRequest = Omit<NewClip, 'recordedAt'>;

export type RecorderState =
  | { readonly status: 'idle' }
  | { readonly status: 'recording'; readonly request: RecordingRequest }
  | {
      readonly status: 'interrupted';
      readonly request: RecordingRequest;
      readonly reason: InterruptionReason;
    };

/** Records one clip at a time, independently of any screen. */
export interface Recorder {
  readonly state: BehaviorSubject<RecorderState>;
  /** Emits for every microphone buffer, so only the meter and the timer should subscribe. */
  readonly meter: BehaviorSubject<RecordingMeter>;
  /** Does nothing while a clip is being recorded. */
  startRecording(request: RecordingRequest): Promise<void>;
  /** Resolves once the clip, if any, is saved and queued. It also clears an interruption. */
  stopRecording(): Promise<void>;
  /**
   * Repairs the clips that a process kill or a full disk left unfinalized. Call it once, at launch.
   * It runs again whenever the app returns to the foreground, since the user may have freed space.
   */
  recoverClips(): Promise<void>;
}

interface RecordingSession {
  readonly clipId: string;
  readonly request: RecordingRequest;
  readonly capture: AudioCapture;
  /** Closes the session when the clip is deleted with its visit or show. */
  readonly deletion: Subscription;
}

type RecorderDependencies = Pick<
  Services,
  'database' | 'platform' | 'mediaStore' | 'playback' | 'transcriptionQueue'
>;

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { database, platform, playback } = dependencies;
  const state = new BehaviorSubject<RecorderState>({ status: 'idle' });
  const meter = new BehaviorSubject(INITIAL_METER);
  let session: RecordingSession | null = null;
  let lastCommand: Promise<unknown> = Promise.resolve();

  /** Serializes starts and stops, so that a double tap cannot open two streams. */
  function enqueueCommand(runCommand: () => Promise<void>): Promise<void> {
    const command = lastCommand.then(runCommand, runCommand);
    lastCommand = command;
    return command;
  }

  async function closeSession(nextState: RecorderState) {
    const closingSession = session;
    session = null;
    if (state.value.status !== 'idle') state.next(nextState);
    if (closingSession) {
      closingSession.deletion.unsubscribe();
      closingSession.capture.stopCapture();
      platform.haptics.playEffect(nextState.status === 'interrupted' ? 'warning' : 'recordingStop');
    }

    // It also runs without a session, to retry a clip that a full disk left unfinalized.
    const failedClipIds = await finalizeClips(dependencies);
    if (closingSession && failedClipIds.includes(closingSession.clipId)) {
      state.next({ status: 'interrupted', request: closingSession.request, reason: 'writeFailed' });
    }
  }

  function scheduleClose(clipId: string, nextState: RecorderState) {
    enqueueCommand(async () => {
      if (session?.clipId === clipId) await closeSession(nextState);
    }).catch((error: unknown) => platform.logger.logError(`Failed to stop clip ${clipId}`, error));
  }

  async function openSession(request: RecordingRequest) {
    if (session) return;
    playback.stopPlayback();
    platform.speechSynthesizer.stopSpeaking();
    const recordedAt = platform.clock.getTimestamp();
    const clip = await createClip(database, { ...request, recordedAt });
    meter.next(INITIAL_METER);
    // iOS suppresses haptics while the microphone is open.
    platform.haptics.playEffect('recordingStart');

    const capture = await startAudioCapture(platform, clip.audioPath, {
      onLevel: (level, durationMs) => meter.next(advanceMeter(meter.value, level, durationMs)),
      onInterruption: (reason) =>
        scheduleClose(clip.id, { status: 'interrupted', request, reason }),
    }).catch(async (error: unknown) => {
      await finalizeClips(dependencies);
      throw error;
    });
    const deletion = observeClip(database, clip.id).subscribe((currentClip) => {
      if (!currentClip) scheduleClose(clip.id, { status: 'idle' });
    });
    session = { clipId: clip.id, request, capture, deletion };
    state.next({ status: 'recording', request });
  }

  function finalizeClipsIfIdle(): Promise<void> {
    return enqueueCommand(async () => {
      if (!session) await finalizeClips(dependencies);
    }).catch((error: unknown) => platform.logger.logError('Failed to recover clips', error));
  }

  return {
    state,
    meter,
    startRecording: (request) => enqueueCommand(() => openSession(request)),
    stopRecording: () => enqueueCommand(() => closeSession({ status: 'idle' })),
    recoverClips() {
      platform.appLifecycle.addListener((appState) => {
        if (appState === 'foreground') void finalizeClipsIfIdle();
      });
      return finalizeClipsIfIdle();
    },
  };
}
