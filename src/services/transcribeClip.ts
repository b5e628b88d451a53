import { observeClip, updateClipIf } from '../database/clips';
import { type Clip, isClipTranscribing } from '../domain/clip/clip';
import { LanguageError } from '../domain/language/LanguageError';
import { transcribeAudio, translateTranscript } from './languageCalls';
import type { Services } from './Services';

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
  const { id } = clip;

  function saveOutcome(changes: Partial<Clip>): Promise<void> {
    return updateClipIf(database, id, isClipTranscribing, changes);
  }

  async function saveTranscript(): Promise<string> {
    const { text, segments } = await transcribeAudio(platform, clip, controller.signal);
    await saveOutcome({ transcript: text, segments });
    return text;
  }

  const cancellation = observeClip(database, id).subscribe({
    next: (currentClip) => {
      if (!currentClip || !isClipTranscribing(currentClip)) controller.abort();
    },
    error: (error: unknown) => platform.logger.logError(`Failed to observe clip ${id}`, error),
  });
  try {
    const transcript = clip.transcript || (await saveTranscript());
    const translation = await translateTranscript(platform, transcript, clip, clip.durationMs);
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
