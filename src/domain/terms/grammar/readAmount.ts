import { isAmbiguousCurrency } from './currencies';
import { matchAt, type Span } from './patterns';
import type { QuantityGrammar } from './quantityGrammar';
import { defineUnit, type Unit } from './quantityVocabulary';
import { readNumber, type SpokenNumber } from './readNumber';

/** A number with its unit. `min` and `max` already include the unit's scale. */
export interface Amount extends SpokenNumber, Span {
  readonly unit: Unit;
  readonly hasUnitPrefix: boolean;
}

const NO_UNIT = defineUnit('number');

function skipSeparator(text: string, index: number): number {
  return matchAt(/ |-(?=[a-z])/y, text, index) ? index + 1 : index;
}

/** Applies a currency that follows a complete amount: $5 USD, 三块五美金, 台币五百元. */
function readCurrencySuffix(text: string, amount: Amount, grammar: QuantityGrammar): Amount {
  const suffix = grammar.unitSuffixes.readToken(text, skipSeparator(text, amount.endIndex));
  if (suffix?.value.dimension !== 'money') return amount;
  const unit = isAmbiguousCurrency(amount.unit.name) ? suffix.value : amount.unit;
  return { ...amount, unit, endIndex: suffix.endIndex };
}

function readNumberWithUnit(
  text: string,
  startIndex: number,
  grammar: QuantityGrammar,
): Amount | null {
  const prefix = grammar.unitPrefixes.readToken(text, startIndex);
  const number = readNumber(
    text,
    prefix ? skipSeparator(text, prefix.endIndex) : startIndex,
    grammar,
  );
  if (!number) return null;
  const suffix = prefix
    ? null
    : grammar.unitSuffixes.readToken(text, skipSeparator(text, number.endIndex));
  const unit = (prefix ?? suffix)?.value ?? NO_UNIT;
  return {
    min: number.min * unit.scale,
    max: number.max * unit.scale,
    finalFactor: number.finalFactor,
    unit,
    hasUnitPrefix: prefix !== null,
    startIndex,
    endIndex: (suffix ?? number).endIndex,
  };
}

function addToAmount(amount: Amount, addend: number, endIndex: number): Amount {
  return { ...amount, min: amount.min + addend, max: amount.max + addend, endIndex };
}

/** Reads decimals that have no subunit: 三块五, 八毛五, three dollars fifty. */
function readBareDecimals(text: string, amount: Amount, grammar: QuantityGrammar): Amount {
  const decimals = matchAt(grammar.bareDecimals, text, amount.endIndex)?.[0];
  if (!decimals) return amount;
  const endIndex = amount.endIndex + decimals.length;
  if (decimals.startsWith(' ')) {
    const cents = readNumberWithUnit(text, amount.endIndex + 1, grammar);
    return cents?.endIndex === endIndex ? addToAmount(amount, cents.min / 100, endIndex) : amount;
  }
  const digits = [...decimals].map((character) => readNumber(character, 0, grammar)?.min).join('');
  return addToAmount(amount, Number(`0.${digits}`) * amount.unit.scale, endIndex);
}

/** Reads the smaller units of a price: 三块五毛二, three dollars and fifty cents. */
function readSubunits(text: string, amount: Amount, grammar: QuantityGrammar): Amount {
  const connectorLength = matchAt(/ and | /y, text, amount.endIndex)?.[0].length ?? 0;
  const subunit = readNumberWithUnit(text, amount.endIndex + connectorLength, grammar);
  if (subunit?.unit.dimension !== 'money' || subunit.unit.scale >= amount.unit.scale)
    return readBareDecimals(text, amount, grammar);
  const unit = { ...amount.unit, scale: subunit.unit.scale };
  return readSubunits(
    text,
    addToAmount({ ...amount, unit }, subunit.min, subunit.endIndex),
    grammar,
  );
}

/** Reads one amount at `startIndex`. A range consists of two amounts. */
export function readAmount(
  text: string,
  startIndex: number,
  grammar: QuantityGrammar,
): Amount | null {
  const idiom = grammar.idioms.readToken(text, startIndex);
  if (idiom)
    return {
      ...idiom.value,
      finalFactor: 1,
      hasUnitPrefix: false,
      startIndex,
      endIndex: idiom.endIndex,
    };
  const amount = readNumberWithUnit(text, startIndex, grammar);
  if (amount?.unit.dimension !== 'money' && amount?.unit.dimension !== 'duration') return amount;
  const half = matchAt(grammar.halfSuffix, text, amount.endIndex)?.[0];
  if (half) return addToAmount(amount, amount.unit.scale / 2, amount.endIndex + half.length);
  if (amount.unit.dimension === 'duration') return amount;
  return amount.hasUnitPrefix
    ? readSubunits(text, readCurrencySuffix(text, amount, grammar), grammar)
    : readCurrencySuffix(text, readSubunits(text, amount, grammar), grammar);
}
