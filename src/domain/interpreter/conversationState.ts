import type { Language } from '../language/language';
import type { LanguageErrorCode } from '../language/LanguageError';
import type { Side, TurnContent } from './interpreterTurn';

/** `starting` lasts until the microphone delivers its first buffer. */
type BusyStatus = 'starting' | 'listening' | 'translating';

export type ErrorStatus =
  Exclude<LanguageErrorCode, 'cancelled'> | 'microphoneDenied' | 'nothingHeard';

export type ConversationStatus = 'idle' | BusyStatus | ErrorStatus;

export interface ConversationOptions {
  readonly languages: Readonly<Record<Side, Language>>;
  /** The visit to which every turn is attached. */
  readonly visitId: string | null;
}

export interface ConversationState extends ConversationOptions {
  readonly status: ConversationStatus;
  /** The side to whose speech or text `status` refers. */
  readonly speaker: Side;
  /** The turn on display. */
  readonly turn: TurnContent | null;
}

export function isRecordingStatus(status: ConversationStatus): status is 'starting' | 'listening' {
  return status === 'starting' || status === 'listening';
}

export function isBusyStatus(status: ConversationStatus): status is BusyStatus {
  return isRecordingStatus(status) || status === 'translating';
}

export function isErrorStatus(status: ConversationStatus): status is ErrorStatus {
  return status !== 'idle' && !isBusyStatus(status);
}
