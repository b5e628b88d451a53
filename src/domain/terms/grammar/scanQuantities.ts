import type { Language } from '../../language/language';
import { isAmbiguousCurrency } from './currencies';
import { convertToDays } from './durations';
import { matchAt, type Span } from './patterns';
import { getQuantityGrammar, type QuantityGrammar } from './quantityGrammar';
import { defineUnit, type Dimension } from './quantityVocabulary';
import { type Amount, readAmount } from './readAmount';

export interface ScannedQuantity extends Span {
  readonly dimension: Dimension;
  readonly min: number;
  readonly max: number;
  /** May be an ambiguous currency word; see resolveUnit. */
  readonly unit: string | null;
}

/** The largest max-to-min ratio at which two bounds share one multiplier or one unit. */
const MAX_RANGE_RATIO = 10;
const SIGNIFICANT_DIGIT_COUNT = 13;

/** In "two to three thousand dollars", the lower bound takes the upper's multiplier and unit. */
function completeLowerBound(lower: Amount, upper: Amount): Amount {
  const isBare = lower.unit.dimension === 'number';
  if (!isBare && !lower.hasUnitPrefix) return lower;
  const min = lower.min * (isBare ? upper.unit.scale : 1);
  const scaledMin = min * upper.finalFactor;
  const sharesFactor =
    upper.finalFactor > 10 && scaledMin < upper.max && scaledMin * MAX_RANGE_RATIO >= upper.max;
  return {
    ...lower,
    min: sharesFactor ? scaledMin : min,
    unit: isBare && !upper.hasUnitPrefix ? upper.unit : lower.unit,
  };
}

function joinRange(lower: Amount, upper: Amount): Amount | null {
  const range = { ...lower, max: upper.max, endIndex: upper.endIndex };
  if (lower.hasUnitPrefix && upper.unit.dimension === 'number')
    return upper.max <= lower.min * MAX_RANGE_RATIO ? range : null;
  if (lower.unit.dimension !== upper.unit.dimension) return null;
  // The first currency may be the ambiguous form of the second: 三块到五块美金.
  if (lower.unit.name === upper.unit.name || isAmbiguousCurrency(lower.unit.name))
    return { ...range, unit: upper.unit };
  if (lower.unit.dimension !== 'duration') return null;
  return {
    ...range,
    min: convertToDays(lower.min, lower.unit.name),
    max: convertToDays(upper.max, upper.unit.name),
    unit: defineUnit('duration', 'day'),
  };
}

function readAmountOrRange(
  text: string,
  startIndex: number,
  grammar: QuantityGrammar,
): Amount | null {
  const lower = readAmount(text, startIndex, grammar);
  if (!lower) return null;
  const connector = matchAt(grammar.rangeConnector, text, lower.endIndex);
  const upper = connector && readAmount(text, lower.endIndex + connector[0].length, grammar);
  const range = upper && joinRange(completeLowerBound(lower, upper), upper);
  return range && range.min < range.max ? range : lower;
}

/** One Han numeral with no unit is part of a word, as in 千葉 and 五金. */
function isWordFragment(text: string, { unit, startIndex, endIndex }: Amount): boolean {
  return (
    unit.dimension === 'number' && /^[\u3007\u4e00-\u9fff]$/.test(text.slice(startIndex, endIndex))
  );
}

function removeRoundingError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Returns the quantities of `text`, a result of normalizeSpeech, in order and without overlap. */
export function scanQuantities(text: string, language: Language): ScannedQuantity[] {
  const grammar = getQuantityGrammar(language);
  const quantities: ScannedQuantity[] = [];
  let candidate = grammar.candidates.findToken(text, 0);
  while (candidate) {
    const amount = candidate.value.isQuantity
      ? readAmountOrRange(text, candidate.startIndex, grammar)
      : null;
    if (amount && amount.max <= Number.MAX_SAFE_INTEGER && !isWordFragment(text, amount)) {
      quantities.push({
        dimension: amount.unit.dimension,
        min: removeRoundingError(amount.min),
        max: removeRoundingError(amount.max),
        unit: amount.unit.name,
        startIndex: amount.startIndex,
        endIndex: amount.endIndex,
      });
    }
    candidate = grammar.candidates.findToken(text, (amount ?? candidate).endIndex);
  }
  return quantities;
}
