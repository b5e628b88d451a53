import { defer, firstValueFrom, timeout } from 'rxjs';

import type { Clip, Transcription } from '../domain/clip/clip';
import { LanguageError } from '../domain/language/LanguageError';
import { MS_PER_SECOND } from '../domain/time/time';
import type { Platform } from '../platform/Platform';

const BASE_TIMEOUT_MS = 30 * MS_PER_SECOND;

/** Android feeds its recognizer in real time, so the timeout must exceed the audio's duration. */
export function calculateTimeoutMs(audioDurationMs: number): number {
  return BASE_TIMEOUT_MS + 2 * audioDurationMs;
}

function runWithTimeout<Result>(audioDurationMs: number, runCall: () => Promise<Result>) {
  return firstValueFrom(defer(runCall).pipe(timeout(calculateTimeoutMs(audioDurationMs))));
}

/** Rejects once `signal` is aborted, even if the recognizer resolves with a partial transcript. */
export async function transcribeAudio(
  { fileSystem, transcriber }: Platform,
  audio: Pick<Clip, 'audioPath' | 'durationMs' | 'sourceLanguage'>,
  signal: AbortSignal,
): Promise<Transcription> {
  function throwIfAborted() {
    if (!signal.aborted) return;
    throw new LanguageError('cancelled', `Transcription of ${audio.audioPath} was aborted`);
  }

  throwIfAborted();
  const { text, segments } = await runWithTimeout(audio.durationMs, () =>
    transcriber.transcribe(fileSystem.getUri(audio.audioPath), audio.sourceLanguage, signal),
  );
  throwIfAborted();
  return { text: text.trim(), segments };
}

/** Returns an empty string when `transcript` is empty or both languages are the same. */
export async function translateTranscript(
  { translator }: Platform,
  transcript: string,
  { sourceLanguage, targetLanguage }: Pick<Clip, 'sourceLanguage' | 'targetLanguage'>,
  audioDurationMs = 0,
): Promise<string> {
  if (transcript === '' || sourceLanguage === targetLanguage) return '';
  const { text } = await runWithTimeout(audioDurationMs, () =>
    translator.translate(transcript, sourceLanguage, targetLanguage),
  );
  return text;
}
