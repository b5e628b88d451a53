import { matchAt, type Token } from './patterns';
import type { QuantityGrammar } from './quantityGrammar';
import type { Numeral } from './quantityVocabulary';

export interface SpokenNumber {
  readonly min: number;
  readonly max: number;
  /** The multiplier that ends the number (10,000 in 五万), or 1. */
  readonly finalFactor: number;
  readonly endIndex: number;
}

/** A coefficient with its multiplier applied: 三百 has the value 300 and the factor 100. */
interface Group {
  readonly value: number;
  readonly factor: number;
}

interface Coefficient {
  readonly value: number;
  readonly endIndex: number;
}

interface NumberSource {
  readonly text: string;
  readonly grammar: QuantityGrammar;
  /** Which value to take from an approximate digit such as 两三. */
  readonly bound: 'min' | 'max';
}

const MAX_DECIMAL_COUNT = 4;
const MYRIAD = 10_000;

function readNextNumeral({ text, grammar }: NumberSource, index: number): Token<Numeral> | null {
  const separatorLength = matchAt(grammar.numeralSeparator, text, index)?.[0].length ?? 0;
  return grammar.numerals.readToken(text, index + separatorLength);
}

function parseLiteral(literal: string): number {
  return Number(literal.replace(/,(?=\d{3})/g, '').replace(',', '.'));
}

/** Reads a literal, a digit, or tens with an optional digit. */
function readSimpleNumber(source: NumberSource, token: Token<Numeral> | null): Coefficient | null {
  if (!token) return null;
  const { value: numeral, startIndex, endIndex } = token;
  if (numeral.type === 'literal')
    return { value: parseLiteral(source.text.slice(startIndex, endIndex)), endIndex };
  if (numeral.type !== 'digit' && numeral.type !== 'tens') return null;
  const value = numeral[source.bound];
  const next = numeral.type === 'tens' ? readNextNumeral(source, endIndex) : null;
  return next?.value.type === 'digit' && next.value.max < 10
    ? { value: value + next.value[source.bound], endIndex: next.endIndex }
    : { value, endIndex };
}

/** Extends `integer` with "and a half" or with spoken decimals. */
function readFraction(source: NumberSource, integer: Coefficient): Coefficient {
  const marker = readNextNumeral(source, integer.endIndex);
  if (marker?.value.type === 'half')
    return { value: integer.value + 0.5, endIndex: marker.endIndex };
  if (marker?.value.type !== 'decimalPoint') return integer;
  let decimals = '';
  let { endIndex } = marker;
  while (decimals.length < MAX_DECIMAL_COUNT) {
    const digits = readSimpleNumber(source, readNextNumeral(source, endIndex));
    if (!digits || !Number.isSafeInteger(digits.value)) break;
    decimals += digits.value;
    endIndex = digits.endIndex;
  }
  return decimals ? { value: integer.value + Number(`0.${decimals}`), endIndex } : integer;
}

function readCoefficient(source: NumberSource, token: Token<Numeral>): Coefficient | null {
  const integer =
    token.value.type === 'decimalPoint'
      ? { value: 0, endIndex: token.startIndex }
      : readSimpleNumber(source, token);
  return integer && readFraction(source, integer);
}

function sumGroups(groups: readonly Group[]): number {
  return groups.reduce((sum, group) => sum + group.value, 0);
}

/** Speech omits the 만 or 万 after a hundred million: 1억 2천 is 120,000,000. */
function restoreOmittedMyriad(groups: readonly Group[]): readonly Group[] {
  const [first, ...rest] = groups;
  if (first?.factor !== MYRIAD ** 2 || rest[0]?.factor !== 1000) return groups;
  return [first, { value: sumGroups(rest) * MYRIAD, factor: MYRIAD }];
}

/** Returns null when the multiplier starts another number, as 千 does in 五百一千. */
function applyMultiplier(
  groups: readonly Group[],
  coefficient: number | undefined,
  { type, factor }: Extract<Numeral, { factor: number }>,
): Group[] | null {
  const largerGroups = groups.filter((group) => group.factor > factor);
  const smallerGroups =
    type === 'groupMultiplier' ? groups.filter((group) => group.factor < factor) : [];
  if (largerGroups.length + smallerGroups.length < groups.length) return null;
  const value = (sumGroups(smallerGroups) + (coefficient ?? 0) || 1) * factor;
  return value < (largerGroups.at(-1)?.factor ?? Infinity)
    ? [...largerGroups, { value, factor }]
    : null;
}

function readBound(source: NumberSource, startIndex: number) {
  let groups: Group[] = [];
  let endIndex = startIndex;
  let hasZeroMarker = false;
  for (
    let token = readNextNumeral(source, endIndex);
    token;
    token = readNextNumeral(source, endIndex)
  ) {
    const lastFactor = groups.at(-1)?.factor;
    if (lastFactor && !hasZeroMarker && token.value.type === 'digit' && token.value.max === 0) {
      hasZeroMarker = true;
      endIndex = token.endIndex;
      continue;
    }
    const coefficient = readCoefficient(source, token);
    const multiplier = coefficient ? readNextNumeral(source, coefficient.endIndex) : token;
    if (multiplier && 'factor' in multiplier.value) {
      const nextGroups = applyMultiplier(groups, coefficient?.value, multiplier.value);
      if (!nextGroups) break;
      groups = nextGroups;
      endIndex = multiplier.endIndex;
      continue;
    }
    if (!coefficient || coefficient.value >= (lastFactor ?? Infinity)) break;
    const isImplicit =
      source.grammar.hasImplicitMagnitude &&
      !hasZeroMarker &&
      coefficient.endIndex === endIndex + 1;
    const magnitude = lastFactor && isImplicit ? lastFactor / 10 : 1;
    groups.push({ value: coefficient.value * magnitude, factor: 1 });
    endIndex = coefficient.endIndex;
    break;
  }
  return {
    value: sumGroups(restoreOmittedMyriad(groups)),
    finalFactor: groups.at(-1)?.factor ?? 1,
    endIndex,
  };
}

/** Reads the longest well-formed number at `startIndex`, in digits, words or both. */
export function readNumber(
  text: string,
  startIndex: number,
  grammar: QuantityGrammar,
): SpokenNumber | null {
  const {
    value: min,
    finalFactor,
    endIndex,
  } = readBound({ text, grammar, bound: 'min' }, startIndex);
  if (endIndex === startIndex) return null;
  const { value: max } = readBound({ text, grammar, bound: 'max' }, startIndex);
  return { min, max: Math.max(min, max), finalFactor, endIndex };
}
