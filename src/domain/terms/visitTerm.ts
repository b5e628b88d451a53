import type { Language } from '../language/language';
import { TERM_KINDS, type TermValue } from './term';

/** The words from which a term was extracted. */
export interface TermEvidence {
  readonly sourceKind: 'clip' | 'turn' | 'notes';
  /** The id of the clip or turn, or of the visit for its notes. */
  readonly sourceId: string;
  readonly language: Language;
  /** A long sentence is truncated around the term's words. */
  readonly sentence: string;
  /** UTF-16 offsets of the term's words in `sentence`; `endIndex` is exclusive. */
  readonly startIndex: number;
  readonly endIndex: number;
  /** The sentence's offset in the audio, or 0 without timing. */
  readonly startMs: number;
}

export interface Term {
  readonly id: string;
  readonly visitId: string;
  readonly value: TermValue;
  /** Empty unless the user named the product. */
  readonly product: string;
  /** Null for a term that the user added, and for an edited term whose source was deleted. */
  readonly evidence: TermEvidence | null;
  /** Identifies the source and the extracted value. Null for a term that the user added. */
  readonly sourceKey: string | null;
  readonly isConfirmed: boolean;
  /** Regeneration keeps an edited term with its value and product. */
  readonly isEdited: boolean;
  /** The position among the visit's terms, in spoken order. */
  readonly sortIndex: number;
}

/** The fields that the user can edit. */
export type TermContent = Pick<Term, 'value' | 'product'>;

export function sortTermsByKind(terms: readonly Term[]): Term[] {
  return TERM_KINDS.flatMap((kind) => terms.filter(({ value }) => value.kind === kind));
}

/**
 * Omits the unit, so that a change of the show's currency does not restore a deleted term.
 * `variantIndex` distinguishes the values of one source that would otherwise share a key.
 */
export function buildTermSourceKey(
  sourceId: string,
  { kind, min, max, code }: TermValue,
  variantIndex = 0,
): string {
  return ['term', sourceId, kind, min, max, code, variantIndex].join(':');
}
