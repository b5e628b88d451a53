import {
  defer,
  distinctUntilChanged,
  firstValueFrom,
  lastValueFrom,
  merge,
  Observable,
  race,
  repeat,
  startWith,
  Subject,
  switchMap,
  takeUntil,
  takeWhile,
  timeout,
  timer,
} from 'rxjs';

import { LanguageError } from '../domain/language/LanguageError';
import {
  combineModelStatuses,
  getModelKey,
  type LanguageModel,
} from '../domain/language/languageModel';
import type { ModelStatus } from '../domain/language/modelStatus';
import { MS_PER_SECOND } from '../domain/time/time';
import type { Services } from './Services';

export const POLL_INTERVAL_MS = 2 * MS_PER_SECOND;
export const DOWNLOAD_TIMEOUT_MS = 600 * MS_PER_SECOND;
/** The longest time for which one download delays the start of the next. */
export const QUEUE_TIMEOUT_MS = 45 * MS_PER_SECOND;

type DownloadOutcome = 'installed' | 'offline' | 'failed';

/** Tracks the on-device models, and resumes blocked clips whenever one becomes installed. */
export interface LanguageModels {
  /** Emits the combined status of `models`. A queued download counts as `downloading`. */
  observeStatus(models: readonly LanguageModel[]): Observable<ModelStatus>;
  /** Downloads the missing `models` and skips the unsupported ones. */
  downloadModels(models: readonly LanguageModel[]): Promise<DownloadOutcome>;
}

/** Emits each result of `getStatus`, up to and including the first that `isPending` rejects. */
function pollStatus(
  getStatus: () => Promise<ModelStatus>,
  isPending = (status: ModelStatus): boolean => status === 'downloading',
): Observable<ModelStatus> {
  return defer(getStatus).pipe(repeat({ delay: POLL_INTERVAL_MS }), takeWhile(isPending, true));
}

export function createLanguageModels({
  platform: { appLifecycle, logger, network, transcriber, translator },
  transcriptionQueue,
}: Pick<Services, 'platform' | 'transcriptionQueue'>): LanguageModels {
  const lastStatuses = new Map<string, ModelStatus>();
  const pendingDownloads = new Map<string, Promise<boolean>>();
  const invalidations = new Subject<void>();
  const foregroundEvents = new Observable<void>((subscriber) =>
    appLifecycle.addListener((appState) => {
      if (appState === 'foreground') subscriber.next();
    }),
  );
  let queueTail: Promise<unknown> = Promise.resolve();

  function resumeBlockedClips(): Promise<void> {
    return transcriptionQueue
      .resumeBlockedClips()
      .catch((error: unknown) => logger.logError('Failed to resume blocked clips', error));
  }

  /** An unreadable status counts as `missing`, so that the app never reports false readiness. */
  async function readStatus(model: LanguageModel): Promise<ModelStatus> {
    const key = getModelKey(model);
    const request =
      model.kind === 'speech'
        ? transcriber.getModelStatus(model.language)
        : translator.getModelStatus(model.from, model.to);
    const status = await request.catch((error: unknown) => {
      logger.logError(`Failed to read the status of model ${key}`, error);
      return 'missing' as const;
    });
    const previousStatus = lastStatuses.get(key) ?? status;
    lastStatuses.set(key, status);
    if (status === 'installed' && previousStatus !== 'installed') {
      invalidations.next();
      await resumeBlockedClips();
    }
    return status;
  }

  async function getStatus(model: LanguageModel): Promise<ModelStatus> {
    const status = await readStatus(model);
    const isQueued = pendingDownloads.has(getModelKey(model));
    return status === 'missing' && isQueued ? 'downloading' : status;
  }

  async function requestDownload(model: LanguageModel): Promise<void> {
    if ((await readStatus(model)) !== 'missing') return;
    if (model.kind === 'speech') await transcriber.downloadModel(model.language);
    else await translator.downloadModel(model.from, model.to);
  }

  /** Resolves with false when `model` is still missing or downloading. */
  async function installModel(model: LanguageModel): Promise<boolean> {
    const isAbsent = (status: ModelStatus) => status === 'missing' || status === 'downloading';
    const pollModel = (isPending?: (status: ModelStatus) => boolean) =>
      pollStatus(() => readStatus(model), isPending).pipe(takeUntil(timer(DOWNLOAD_TIMEOUT_MS)));

    await firstValueFrom(defer(() => requestDownload(model)).pipe(timeout(DOWNLOAD_TIMEOUT_MS)));
    if (!isAbsent(await lastValueFrom(pollModel()))) return true;
    // Both systems may report `missing` for a download that continues in the background.
    pollModel(isAbsent).subscribe();
    return false;
  }

  /** Never rejects. A download that the user cancels aborts the rest of its `request`. */
  async function runDownload(model: LanguageModel, request: AbortController): Promise<boolean> {
    const key = getModelKey(model);
    try {
      return !request.signal.aborted && (await installModel(model));
    } catch (error) {
      if (error instanceof LanguageError && error.code === 'cancelled') request.abort();
      else logger.logError(`Failed to download model ${key}`, error);
      return false;
    } finally {
      pendingDownloads.delete(key);
      invalidations.next();
    }
  }

  /** Downloads start in series, because each may present a system sheet. */
  function enqueueDownload(model: LanguageModel, request: AbortController): Promise<boolean> {
    const key = getModelKey(model);
    const pendingDownload = pendingDownloads.get(key);
    if (pendingDownload) return pendingDownload;

    const download = queueTail.then(() => runDownload(model, request));
    queueTail = queueTail.then(() => firstValueFrom(race(download, timer(QUEUE_TIMEOUT_MS))));
    pendingDownloads.set(key, download);
    return download;
  }

  return {
    observeStatus: (models) =>
      merge(invalidations, foregroundEvents).pipe(
        startWith(undefined),
        switchMap(() =>
          pollStatus(async () => combineModelStatuses(await Promise.all(models.map(getStatus)))),
        ),
        distinctUntilChanged(),
      ),
    async downloadModels(models) {
      if (!(await network.isOnline())) return 'offline';
      const request = new AbortController();
      const downloads = models.map((model) => enqueueDownload(model, request));
      invalidations.next();
      const results = await Promise.all(downloads);
      // The system may have installed a model before its status was first read.
      await resumeBlockedClips();
      return results.every(Boolean) ? 'installed' : 'failed';
    },
  };
}
