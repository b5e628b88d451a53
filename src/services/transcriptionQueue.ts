import { getClip, getClipsByStatus, updateClip, updateClipIf } from '../database/clips';
import { type Clip, isClipBlocked, isClipPending, isClipTranscribing } from '../domain/clip/clip';
import type { Language } from '../domain/language/language';
import type { Unsubscribe } from '../platform/device';
import { refreshSummary } from './refreshSummary';
import type { Services } from './Services';
import { transcribeClip } from './transcribeClip';

const QUEUED_FIELDS = { status: 'recorded', errorCode: null } as const;

/**
 * Processes one clip at a time, oldest first. The clips table is the queue: a `recorded` clip is
 * pending when its errorCode is null, and otherwise blocked by a model or a permission.
 */
export interface TranscriptionQueue {
  /** Requeues unfinished clips at launch. Does not wait for their transcription. */
  startQueue(): Promise<void>;
  /** Cancels the current transcription, whose clip returns to `recorded`. */
  stopQueue(): Promise<void>;
  /** Resolves when no clip is pending. Never rejects. */
  processPendingClips(): Promise<void>;
  /**
   * Runs `runTask` with exclusive use of the recognizer. The current transcription is cancelled,
   * its clip returns to `recorded`, and the queue resumes when the task settles.
   */
  runWithPriority<Result>(runTask: () => Promise<Result>): Promise<Result>;
  /** Translates the clip again, after transcribing it if it has no transcript. */
  retryClip(clipId: string): Promise<void>;
  /** Discards the transcript and the translation, edits included, and requeues the clip. */
  retranscribeClip(clipId: string, sourceLanguage: Language): Promise<void>;
  /** Requeues the blocked clips. It also runs whenever the app returns to the foreground. */
  resumeBlockedClips(): Promise<void>;
}

export function createTranscriptionQueue(
  dependencies: Pick<Services, 'database' | 'platform' | 'i18n'>,
): TranscriptionQueue {
  const { database, platform } = dependencies;
  let lastRun = Promise.resolve();
  let isStopped = false;
  let priorityTaskCount = 0;
  let controller: AbortController | undefined;
  let removeLifecycleListener: Unsubscribe | undefined;

  function logQueueError(error: unknown) {
    platform.logger.logError('The transcription queue failed to access the database', error);
  }

  /** A clip that is still `transcribing` here was left by a process kill or a failed write. */
  async function getNextClip(): Promise<Clip | undefined> {
    const clips = await getClipsByStatus(database, 'recorded', 'transcribing');
    return clips.find(isClipPending);
  }

  async function processClip(clipId: string) {
    controller = new AbortController();
    await updateClipIf(database, clipId, isClipPending, { status: 'transcribing' });
    const clip = await getClip(database, clipId);
    if (!clip || !isClipTranscribing(clip)) return;
    await transcribeClip(dependencies, clip, controller);
    await refreshSummary(dependencies, clip.visitId).catch(logQueueError);
  }

  async function drainQueue() {
    for (let clip = await getNextClip(); clip && !isStopped; clip = await getNextClip()) {
      if (priorityTaskCount > 0) return;
      await processClip(clip.id);
    }
  }

  function processPendingClips(): Promise<void> {
    lastRun = lastRun.then(drainQueue).catch(logQueueError);
    return lastRun;
  }

  function runWithPriority<Result>(runTask: () => Promise<Result>): Promise<Result> {
    priorityTaskCount += 1;
    controller?.abort();
    const result = lastRun.then(runTask);
    const releaseQueue = () => {
      priorityTaskCount -= 1;
    };
    lastRun = result.then(releaseQueue, releaseQueue);
    void processPendingClips();
    return result;
  }

  async function requeueClip(clipId: string, changes: Partial<Clip> = {}) {
    await updateClip(database, clipId, { ...changes, ...QUEUED_FIELDS });
    void processPendingClips();
  }

  async function resumeBlockedClips() {
    const clips = await getClipsByStatus(database, 'recorded');
    for (const { id } of clips.filter(isClipBlocked)) {
      await updateClipIf(database, id, isClipBlocked, QUEUED_FIELDS);
    }
    void processPendingClips();
  }

  return {
    processPendingClips,
    resumeBlockedClips,
    runWithPriority,
    retryClip: (clipId) => requeueClip(clipId),
    retranscribeClip: (clipId, sourceLanguage) =>
      requeueClip(clipId, { sourceLanguage, transcript: '', segments: [], translation: '' }),
    async startQueue() {
      isStopped = false;
      removeLifecycleListener = platform.appLifecycle.addListener((appState) => {
        if (appState === 'foreground') resumeBlockedClips().catch(logQueueError);
      });
      // A full disk must not prevent the launch.
      await resumeBlockedClips().catch(logQueueError);
    },
    async stopQueue() {
      isStopped = true;
      removeLifecycleListener?.();
      controller?.abort();
      await lastRun;
    },
  };
}
