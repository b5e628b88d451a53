import { getClipsByStatus, updateClip } from '../database/clips';
import type { Clip } from '../domain/clip/clip';
import type { Unsubscribe } from '../platform/device';
import { refreshSummary } from './refreshSummary';
import type { Services } from './Services';
import { transcribeClip } from './transcribeClip';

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
  retryClip(clipId: string): Promise<void>;
  /** Requeues the blocked clips. It also runs whenever the app returns to the foreground. */
  resumeBlockedClips(): Promise<void>;
}

export function createTranscriptionQueue(
  dependencies: Pick<Services, 'database' | 'platform' | 'i18n'>,
): TranscriptionQueue {
  const { database, platform } = dependencies;
  let lastRun = Promise.resolve();
  let isStopped = false;
  let controller: AbortController | undefined;
  let removeLifecycleListener: Unsubscribe | undefined;

  function logQueueError(error: unknown) {
    platform.logger.logError('The transcription queue failed to access the database', error);
  }

  async function getNextClip(): Promise<Clip | undefined> {
    const clips = await getClipsByStatus(database, 'recorded');
    return clips.find((clip) => clip.errorCode === null);
  }

  async function drainQueue() {
    for (let clip = await getNextClip(); clip && !isStopped; clip = await getNextClip()) {
      controller = new AbortController();
      await transcribeClip(dependencies, clip, controller);
      await refreshSummary(dependencies, clip.visitId);
    }
  }

  function processPendingClips(): Promise<void> {
    lastRun = lastRun.then(drainQueue).catch(logQueueError);
    return lastRun;
  }

  async function requeueClips(clips: readonly Pick<Clip, 'id'>[]) {
    for (const { id } of clips) {
      await updateClip(database, id, { status: 'recorded', errorCode: null });
    }
    void processPendingClips();
  }

  async function getBlockedClips(): Promise<Clip[]> {
    const clips = await getClipsByStatus(database, 'recorded');
    return clips.filter((clip) => clip.errorCode !== null);
  }

  async function resumeBlockedClips() {
    await requeueClips(await getBlockedClips());
  }

  return {
    processPendingClips,
    resumeBlockedClips,
    retryClip: (id) => requeueClips([{ id }]),
    async startQueue() {
      isStopped = false;
      removeLifecycleListener = platform.appLifecycle.addListener((appState) => {
        if (appState === 'foreground') resumeBlockedClips().catch(logQueueError);
      });
      const interruptedClips = await getClipsByStatus(database, 'transcribing');
      const clips = [...interruptedClips, ...(await getBlockedClips())];
      // A full disk must not prevent the launch.
      await requeueClips(clips).catch(logQueueError);
    },
    async stopQueue() {
      isStopped = true;
      removeLifecycleListener?.();
      controller?.abort();
      await lastRun;
    },
  };
}
