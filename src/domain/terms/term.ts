export const TERM_KINDS = [
  'unitPrice',
  'moq',
  'leadTime',
  'toolingCost',
  'sampleCost',
  'deposit',
  'warranty',
  'incoterm',
  'certification',
] as const;
export type TermKind = (typeof TERM_KINDS)[number];

/** A commercial term's value, without its evidence. */
export interface TermValue {
  readonly kind: TermKind;
  /** Equal for a single value. Null for an incoterm and a certification. */
  readonly min: number | null;
  readonly max: number | null;
  /**
   * An ISO 4217 code, `day`, `businessDay`, `week`, `month`, `year` or `percent`. Null for an
   * amount with no stated currency, and for an MOQ in pieces.
   */
  readonly unit: string | null;
  /** The incoterm or certification, such as `FOB` or `CE`; otherwise null. */
  readonly code: string | null;
  /** The order quantity from which a unit price applies, when it was stated. */
  readonly quantityBreak?: number;
  /** Whether a price includes tax, when it was stated. */
  readonly taxBasis?: 'included' | 'excluded';
}

export const TERM_VALUE_FIELDS = [
  'kind',
  'min',
  'max',
  'unit',
  'code',
  'quantityBreak',
  'taxBasis',
] as const satisfies readonly (keyof TermValue)[];

export interface ExtractedTerm extends TermValue {
  /** UTF-16 offsets of the term's words in the source text; `endIndex` is exclusive. */
  readonly startIndex: number;
  readonly endIndex: number;
}
