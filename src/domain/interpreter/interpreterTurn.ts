import type { Language } from '../language/language';
import type { Timestamp } from '../time/time';

/** `me` is the user and `them` is the counterpart. */
export type Side = 'me' | 'them';

export interface InterpreterTurn {
  readonly id: string;
  readonly visitId: string | null;
  readonly side: Side;
  readonly sourceLanguage: Language;
  readonly targetLanguage: Language;
  readonly original: string;
  /** Empty when sourceLanguage equals targetLanguage, or until translation succeeds. */
  readonly translation: string;
  /** Relative to the document directory. Only a spoken turn attached to a visit keeps its audio. */
  readonly audioPath: string | null;
  readonly spokenAt: Timestamp;
}

/** The fields of a turn that do not depend on its attachment to a visit. */
export type TurnContent = Omit<InterpreterTurn, 'visitId' | 'audioPath'>;

export interface TurnText {
  readonly text: string;
  readonly language: Language;
}

export function getOppositeSide(side: Side): Side {
  return side === 'me' ? 'them' : 'me';
}

/** `primary` is the text in the language of `reader`, or the original if it has no translation. */
export function getTurnTexts(
  turn: TurnContent,
  reader: Side,
): { primary: TurnText; secondary: TurnText | null } {
  const original = { text: turn.original, language: turn.sourceLanguage };
  if (turn.translation === '') return { primary: original, secondary: null };
  const translation = { text: turn.translation, language: turn.targetLanguage };
  return turn.side === reader
    ? { primary: original, secondary: translation }
    : { primary: translation, secondary: original };
}
