import { defer, firstValueFrom, timeout } from 'rxjs';

import { observeClip, updateClipIf } from '../database/clips';
import { type Clip, isClipTranscribing } from '../domain/clip/clip';
import { LanguageError } from '../domain/language/LanguageError';
import { MS_PER_SECOND } from '../domain/time/time';
import type { Services } from './Services';

const BASE_TIMEOUT_MS = 30 * MS_PER_SECOND;

/** Android feeds its recognizer in real time, so the timeout must exceed the clip's duration. */
export function calculateTimeoutMs(clipDurationMs: number): number {
  return BASE_TIMEOUT_MS + 2 * clipDurationMs;
}

/** Only `failed` needs the user's Retry; any other clip stays `recorded` for the queue to resume. */
function getFailureChanges(
  error: unknown,
  signal: AbortSignal,
): Pick<Clip, 'status' | 'errorCode'> {
  if (signal.aborted) return { status: 'recorded', errorCode: null };
  const errorCode =
    error instanceof LanguageError && error.code !== 'cancelled' ? error.code : 'failed';
  return { status: errorCode === 'failed' ? 'failed' : 'recorded', errorCode };
}

/**
 * Transcribes and translates a `transcribing` clip, storing the outcome in its row. An existing
 * transcript is kept, so that a retry repeats only the step that failed. An edit, a requeue or a
 * deletion discards the outcome and, like a timeout, aborts `controller`.
 */
export async function transcribeClip(
  { database, platform }: Pick<Services, 'database' | 'platform'>,
  clip: Clip,
  controller: AbortController,
): Promise<void> {
  const { id, sourceLanguage, targetLanguage } = clip;

  function saveOutcome(changes: Partial<Clip>): Promise<void> {
    return updateClipIf(database, id, isClipTranscribing, changes);
  }

  function runWithTimeout<Result>(runStep: () => Promise<Result>): Promise<Result> {
    return firstValueFrom(defer(runStep).pipe(timeout(calculateTimeoutMs(clip.durationMs))));
  }

  async function saveTranscript(): Promise<string> {
    const audioUri = platform.fileSystem.getUri(clip.audioPath);
    const { text, segments } = await runWithTimeout(() =>
      platform.transcriber.transcribe(audioUri, sourceLanguage, controller.signal),
    );
    const transcript = text.trim();
    await saveOutcome({ transcript, segments });
    return transcript;
  }

  async function translateTranscript(transcript: string): Promise<string> {
    if (transcript === '' || sourceLanguage === targetLanguage) return '';
    const { text } = await runWithTimeout(() =>
      platform.translator.translate(transcript, sourceLanguage, targetLanguage),
    );
    return text;
  }

  const cancellation = observeClip(database, id).subscribe({
    next: (currentClip) => {
      if (!currentClip || !isClipTranscribing(currentClip)) controller.abort();
    },
    error: (error: unknown) => platform.logger.logError(`Failed to observe clip ${id}`, error),
  });
  try {
    const translation = await translateTranscript(clip.transcript || (await saveTranscript()));
    await saveOutcome({ translation, status: 'done' });
  } catch (error) {
    const changes = getFailureChanges(error, controller.signal);
    controller.abort();
    if (changes.status === 'failed')
      platform.logger.logError(`Failed to process clip ${id}`, error);
    await saveOutcome(changes);
  } finally {
    cancellation.unsubscribe();
  }
}
