import type { Language } from '../language/language';
import { resolveUnit } from './grammar/currencies';
import { convertToDays } from './grammar/durations';
import { findMentions, replaceSpans } from './grammar/findMentions';
import { listPossibleValues } from './grammar/listPossibleValues';
import { normalizeSpeech } from './grammar/normalizeSpeech';
import { getQuantityGrammar } from './grammar/quantityGrammar';
import type { Dimension } from './grammar/quantityVocabulary';

export interface TranslatedText {
  readonly original: string;
  readonly sourceLanguage: Language;
  readonly translation: string;
  readonly targetLanguage: Language;
}

/** A single value, or one end of a range. */
interface Bound {
  readonly dimension: Dimension;
  readonly value: number;
  readonly unit: string | null;
  readonly isIdiom: boolean;
}

interface TextAmounts {
  /** Distinct. The digits of a code such as ISO 9001 are not amounts. */
  readonly bounds: readonly Bound[];
  /** The values of dates, identifiers and vague amounts, which can match a bound but need no match. */
  readonly possibleValues: ReadonlySet<number>;
}

/** Day counts that translate to another unit: two weeks, one month and one year. */
const EQUIVALENT_DAYS: Readonly<Record<number, number>> = { 15: 14, 28: 30, 365: 360 };

function readAmounts(sourceText: string, language: Language): TextAmounts {
  const grammar = getQuantityGrammar(language);
  const text = normalizeSpeech(sourceText, language);
  const mentions = findMentions(text, language);
  const bounds = new Map<string, Bound>();
  for (const mention of mentions) {
    if (!('dimension' in mention)) continue;
    const { dimension, unit } = mention;
    const isIdiom = grammar.idioms.readToken(text, mention.startIndex) !== null;
    for (const value of [mention.min, mention.max])
      bounds.set(`${dimension} ${value} ${unit}`, { dimension, value, unit, isIdiom });
  }
  const remainingText = replaceSpans(text, mentions, () => '_');
  return {
    bounds: [...bounds.values()],
    possibleValues: new Set(listPossibleValues(remainingText, grammar)),
  };
}

function normalizeDays({ value, unit }: Bound): number {
  const dayCount = convertToDays(value, unit);
  return EQUIVALENT_DAYS[dayCount] ?? dayCount;
}

function isCount({ dimension }: Bound): boolean {
  return dimension === 'pieces' || dimension === 'measure' || dimension === 'number';
}

/** Languages differ in whether they spell these out: 一个月 may be "monthly", 两个 "both", 全款 "all". */
function isOmissible(bound: Bound): boolean {
  if (bound.dimension === 'percent') return bound.isIdiom;
  return isCount(bound) ? bound.value < 10 : bound.dimension === 'duration' && bound.value === 1;
}

function canDenoteUnit(bound: Bound, other: Bound): boolean {
  const otherUnit = resolveUnit(other.unit);
  return resolveUnit(bound.unit, otherUnit) === otherUnit;
}

function areEquivalentDurations(first: Bound, second: Bound): boolean {
  return convertToDays(1, first.unit) === convertToDays(1, second.unit)
    ? first.value === second.value
    : normalizeDays(first) === normalizeDays(second);
}

function areEquivalent(first: Bound, second: Bound): boolean {
  if (
    first.dimension === 'number' ||
    second.dimension === 'number' ||
    (isCount(first) && isCount(second))
  )
    return first.value === second.value;
  if (first.dimension !== second.dimension) return false;
  if (first.dimension === 'duration') return areEquivalentDurations(first, second);
  return (
    first.value === second.value && (canDenoteUnit(first, second) || canDenoteUnit(second, first))
  );
}

function listUnmatchedBounds({ bounds }: TextAmounts, other: TextAmounts): Bound[] {
  const listKeys = (bound: Bound) => [bound.value, normalizeDays(bound)];
  const candidatesByKey = new Map<number, Bound[]>();
  for (const candidate of other.bounds)
    for (const key of listKeys(candidate))
      candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), candidate]);
  return bounds.filter(
    (bound) =>
      !other.possibleValues.has(bound.value) &&
      !listKeys(bound).some((key) =>
        candidatesByKey.get(key)?.some((candidate) => areEquivalent(bound, candidate)),
      ),
  );
}

/** Returns whether `translation` changes or omits an amount of `original`, or adds a price. */
export function hasAmountMismatch({
  original,
  sourceLanguage,
  translation,
  targetLanguage,
}: TranslatedText): boolean {
  if (translation.trim() === '') return false;
  const originalAmounts = readAmounts(original, sourceLanguage);
  const translatedAmounts = readAmounts(translation, targetLanguage);
  const missingBounds = listUnmatchedBounds(originalAmounts, translatedAmounts);
  const addedBounds = listUnmatchedBounds(translatedAmounts, originalAmounts);
  const addedDimensions = new Set(addedBounds.map((bound) => bound.dimension));
  return (
    addedDimensions.has('money') ||
    missingBounds.some((bound) => !isOmissible(bound) || addedDimensions.has(bound.dimension))
  );
}
