import type { Language } from '../language/language';
import { classifyQuantities } from './grammar/classifyQuantities';
import { resolveUnit } from './grammar/currencies';
import { findPriceConditions } from './grammar/findPriceConditions';
import {
  hasContext,
  isAsserted,
  type MaskedTerm,
  type MaskedText,
  maskMentions,
} from './grammar/maskMentions';
import { matchAt } from './grammar/patterns';
import { type ExtractedTerm, TERM_VALUE_FIELDS, type TermKind } from './term';

export interface TermSourceText {
  readonly text: string;
  readonly language: Language;
  /** What the question asked about, which identifies a bare answer such as "About 860". */
  readonly questionTermKinds?: readonly TermKind[];
  /** The ISO 4217 code that 元 or "dollars" denotes at the show, when it is one of their meanings. */
  readonly localCurrency?: string | null;
}

const MAX_TOTAL_ERROR = 0.005;

function isDenied(masked: MaskedText, term: MaskedTerm): boolean {
  const { kind } = term.value;
  if (kind !== 'incoterm' && kind !== 'certification') return false;
  const { direct, listed } = masked.grammar.denials[kind];
  if (matchAt(direct, masked.text, term.maskIndex)) return true;
  return (
    !hasContext(masked, term, 'codeAffirmed') &&
    matchAt(listed, masked.text, term.maskIndex) !== null
  );
}

function extractFixedTerms(masked: MaskedText): ExtractedTerm[] {
  return masked.fixedTerms
    .filter((term) => isAsserted(masked, term) && !isDenied(masked, term))
    .map(({ value, startIndex, endIndex }) => ({ ...value, startIndex, endIndex }));
}

/** Returns whether `term` is `other` multiplied by its quantity: "$500 for 100, so $5 each". */
function isTotalOf(term: ExtractedTerm, other?: ExtractedTerm): boolean {
  if (!term.min || !term.quantityBreak || other?.kind !== 'unitPrice' || !other.min) return false;
  return Math.abs(other.min * term.quantityBreak - term.min) < MAX_TOTAL_ERROR;
}

function extractQuantityTerms(
  masked: MaskedText,
  { questionTermKinds = [], localCurrency }: TermSourceText,
): ExtractedTerm[] {
  const quantities = classifyQuantities(masked, questionTermKinds);
  const priceConditions = findPriceConditions(masked, quantities);
  const terms = quantities.flatMap((quantity) => {
    const { kind, min, max, startIndex, endIndex } = quantity;
    if (kind === null) return [];
    const unit =
      resolveUnit(quantity.unit, localCurrency) ?? (kind === 'deposit' ? 'percent' : null);
    return {
      kind,
      min,
      max,
      unit,
      code: null,
      ...priceConditions.get(quantity),
      startIndex,
      endIndex,
    };
  });
  return terms.filter(
    (term, index) => !isTotalOf(term, terms[index - 1]) && !isTotalOf(term, terms[index + 1]),
  );
}

function deduplicateTerms(terms: readonly ExtractedTerm[]): ExtractedTerm[] {
  const termsByValue = new Map<string, ExtractedTerm>();
  for (const term of terms) {
    const key = TERM_VALUE_FIELDS.map((field) => term[field]).join();
    if (!termsByValue.has(key)) termsByValue.set(key, term);
  }
  return [...termsByValue.values()];
}

/**
 * Returns the distinct commercial terms that the text states, in order. Each span covers the
 * words of the value. A value whose meaning is uncertain yields no term.
 */
export function extractTerms(source: TermSourceText): ExtractedTerm[] {
  const masked = maskMentions(source.text, source.language);
  const terms = [...extractFixedTerms(masked), ...extractQuantityTerms(masked, source)];
  return deduplicateTerms(terms.sort((first, second) => first.startIndex - second.startIndex));
}
