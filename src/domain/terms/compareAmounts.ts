import type { Language } from '../language/language';
import { resolveUnit } from './grammar/currencies';
import { convertToDays } from './grammar/durations';
import { findMentions } from './grammar/findMentions';
import { normalizeSpeech } from './grammar/normalizeSpeech';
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
}

/** Returns the distinct bounds in `text`. The digits of a code such as ISO 9001 are not amounts. */
function listBounds(text: string, language: Language): Bound[] {
  const bounds = new Map<string, Bound>();
  for (const mention of findMentions(normalizeSpeech(text, language), language)) {
    if (!('dimension' in mention)) continue;
    const { dimension, unit } = mention;
    for (const value of [mention.min, mention.max])
      bounds.set(`${dimension} ${value} ${unit}`, { dimension, value, unit });
  }
  return [...bounds.values()];
}

function isCount({ dimension }: Bound): boolean {
  return dimension === 'pieces' || dimension === 'measure' || dimension === 'number';
}

/** Languages differ in whether they spell these out: 一个月 may be "monthly", 两个 "both". */
function isOmissible(bound: Bound): boolean {
  return isCount(bound) ? bound.value < 10 : bound.dimension === 'duration' && bound.value === 1;
}

function canDenoteUnit(bound: Bound, other: Bound): boolean {
  const otherUnit = resolveUnit(other.unit);
  return resolveUnit(bound.unit, otherUnit) === otherUnit;
}

function areEquivalent(first: Bound, second: Bound): boolean {
  if (
    first.dimension === 'number' ||
    second.dimension === 'number' ||
    (isCount(first) && isCount(second))
  )
    return first.value === second.value;
  if (first.dimension !== second.dimension) return false;
  if (first.dimension === 'duration')
    return convertToDays(first.value, first.unit) === convertToDays(second.value, second.unit);
  return (
    first.value === second.value && (canDenoteUnit(first, second) || canDenoteUnit(second, first))
  );
}

function listUnmatchedBounds(bounds: readonly Bound[], candidates: readonly Bound[]): Bound[] {
  const listKeys = ({ value, unit }: Bound) => [value, convertToDays(value, unit)];
  const candidatesByKey = new Map<number, Bound[]>();
  for (const candidate of candidates)
    for (const key of listKeys(candidate))
      candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), candidate]);
  return bounds.filter(
    (bound) =>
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
  const originalBounds = listBounds(original, sourceLanguage);
  const translatedBounds = listBounds(translation, targetLanguage);
  const missingBounds = listUnmatchedBounds(originalBounds, translatedBounds);
  const addedBounds = listUnmatchedBounds(translatedBounds, originalBounds);
  const addedDimensions = new Set(addedBounds.map((bound) => bound.dimension));
  return (
    addedDimensions.has('money') ||
    missingBounds.some((bound) => !isOmissible(bound) || addedDimensions.has(bound.dimension))
  );
}
