import type { LexiconEntry, Pattern } from './patterns';

export type Numeral =
  /** `digit` may follow `tens` (twenty-five). `min` and `max` differ in 两三 and 두세. */
  | { readonly type: 'digit' | 'tens'; readonly min: number; readonly max: number }
  /** `multiplier` scales the preceding digit (百); `groupMultiplier`, all smaller groups (万). */
  | { readonly type: 'multiplier' | 'groupMultiplier'; readonly factor: number }
  | { readonly type: 'literal' | 'decimalPoint' | 'half' };

/** `pieces` can be ordered, `measure` is any other unit (watts, people), and `number` has none. */
export type Dimension = 'money' | 'duration' | 'percent' | 'pieces' | 'measure' | 'number';

export interface Unit {
  readonly dimension: Dimension;
  readonly name: string | null;
  /** The size of the spoken unit in `name` units: 0.01 for a cent, 10 for 割. */
  readonly scale: number;
}

export interface Idiom {
  readonly min: number;
  readonly max: number;
  readonly unit: Unit;
}

/** One language's words for quantities. Patterns apply to the result of normalizeSpeech. */
export interface QuantityVocabulary {
  readonly numerals: readonly LexiconEntry<Numeral>[];
  readonly numeralSeparators: readonly Pattern[];
  readonly unitPrefixes: readonly LexiconEntry<Unit>[];
  readonly unitSuffixes: readonly LexiconEntry<Unit>[];
  readonly idioms: readonly LexiconEntry<Idiom>[];
  readonly rangeConnectors: readonly Pattern[];
  /** Adds one half after a unit: 一年半. */
  readonly halfSuffixes: readonly Pattern[];
  /** The decimal digits that follow a currency with no subunit: 三块五, three dollars fifty. */
  readonly bareDecimals: readonly Pattern[];
  /** Dates, identifiers, vague amounts and ordinary words that contain a numeral. */
  readonly nonQuantities: readonly Pattern[];
  /** Whether a final digit takes the next lower magnitude: 一万五 is 15,000. */
  readonly hasImplicitMagnitude: boolean;
}

export function defineDigit(min: number, max = min): Numeral {
  return { type: 'digit', min, max };
}

/** Assigns consecutive values, from `firstValue`, to `patterns`. */
export function defineDigits(
  patterns: readonly Pattern[],
  firstValue: number,
): LexiconEntry<Numeral>[] {
  return patterns.map((pattern, index) => [pattern, defineDigit(firstValue + index)]);
}

/** Assigns the ranges 1-2, 2-3, 3-4 and so on to `patterns`. */
export function defineDigitRanges(patterns: readonly Pattern[]): LexiconEntry<Numeral>[] {
  return patterns.map((pattern, index) => [pattern, defineDigit(index + 1, index + 2)]);
}

/** Assigns 10, 20, 30 and so on to `patterns`. */
export function defineTens(patterns: readonly Pattern[]): LexiconEntry<Numeral>[] {
  return patterns.map((pattern, index) => {
    const value = (index + 1) * 10;
    return [pattern, { type: 'tens', min: value, max: value }];
  });
}

/** Assigns 10, 100, 1,000, 10,000 and 100,000,000 to `patterns`. */
export function defineMyriadMultipliers(patterns: readonly Pattern[]): LexiconEntry<Numeral>[] {
  return patterns.map((pattern, index) => [
    pattern,
    index < 3
      ? { type: 'multiplier', factor: 10 ** (index + 1) }
      : { type: 'groupMultiplier', factor: 10_000 ** (index - 2) },
  ]);
}

export function defineUnit(dimension: Dimension, name: string | null = null, scale = 1): Unit {
  return { dimension, name, scale };
}

export function defineUnits(
  dimension: Dimension,
  patternsByName: Readonly<Record<string, Pattern>>,
): LexiconEntry<Unit>[] {
  return Object.entries(patternsByName).map(([name, pattern]) => [
    pattern,
    defineUnit(dimension, name),
  ]);
}

export const FIFTY_PERCENT: Idiom = { min: 50, max: 50, unit: defineUnit('percent', 'percent') };

export const HUNDRED_PERCENT: Idiom = { ...FIFTY_PERCENT, min: 100, max: 100 };

export function defineDuration(unitName: string, min: number, max = min): Idiom {
  return { min, max, unit: defineUnit('duration', unitName) };
}
