import type { Language } from '../language/language';
import type { Timestamp } from '../time/time';

export interface InterpreterTurn {
  readonly id: string;
  readonly visitId: string | null;
  readonly side: 'me' | 'them';
  readonly sourceLanguage: Language;
  readonly targetLanguage: Language;
  readonly original: string;
  readonly translation: string;
  /** Relative to the document directory. Only a spoken turn attached to a visit keeps its audio. */
  readonly audioPath: string | null;
  readonly spokenAt: Timestamp;
}
