import type { Language } from '../language/language';
import type { LanguageErrorCode } from '../language/LanguageError';
import type { Question } from '../template/template';
import type { Timestamp } from '../time/time';

export interface TranscriptSegment {
  readonly text: string;
  readonly startMs: number;
  readonly endMs: number;
}

export interface Transcription {
  readonly text: string;
  /** Empty when the recognizer reports no timing. */
  readonly segments: readonly TranscriptSegment[];
}

/** `recording` precedes the specified states: the row exists before the first sample is written. */
export type ClipStatus = 'recording' | 'recorded' | 'transcribing' | 'done' | 'failed';

type ClipErrorCode = Exclude<LanguageErrorCode, 'cancelled'>;

export interface Clip {
  readonly id: string;
  readonly visitId: string;
  /** A snapshot, so that the answer outlives a change of template. Null for a free recording. */
  readonly question: Question | null;
  /** `memo` is the user's own voice note; `answer` is the counterpart speaking. */
  readonly kind: 'answer' | 'memo';
  /** A WAV file, relative to the document directory. */
  readonly audioPath: string;
  readonly durationMs: number;
  /** Evenly spaced peak levels in [0, 1]. */
  readonly waveform: readonly number[];
  readonly sourceLanguage: Language;
  readonly targetLanguage: Language;
  readonly transcript: string;
  readonly segments: readonly TranscriptSegment[];
  /** Empty when sourceLanguage equals targetLanguage, or until translation succeeds. */
  readonly translation: string;
  readonly status: ClipStatus;
  /** Why the last attempt stopped. With a non-empty transcript it refers to the translation. */
  readonly errorCode: ClipErrorCode | null;
  readonly recordedAt: Timestamp;
}

export function isClipTranscribing(clip: Clip): boolean {
  return clip.status === 'transcribing';
}

/** True while the transcription queue is processing the clip or is due to. */
export function isClipPending(clip: Clip): boolean {
  return isClipTranscribing(clip) || (clip.status === 'recorded' && clip.errorCode === null);
}

/** True while the clip waits for a language model or a permission. */
export function isClipBlocked(clip: Clip): boolean {
  return clip.status === 'recorded' && clip.errorCode !== null;
}
