import type { TFunction } from 'i18next';

import type { TermValue } from '../domain/terms/term';
import { findNamedUnit, TERM_DIMENSIONS } from '../domain/terms/termUnits';
import { formatNumber, joinDetails } from './formatters';

const MAX_FRACTION_LENGTH = 6;
const MONEY_FRACTION_LENGTH = 2;

/** Pads a fraction to `minFractionLength` digits. An integer gets no fraction. */
function formatDecimal(amount: number, minFractionLength: number): string {
  const [integer, fraction] = String(Number(amount.toFixed(MAX_FRACTION_LENGTH))).split('.');
  const integerText = formatNumber(Number(integer));
  return fraction ? `${integerText}.${fraction.padEnd(minFractionLength, '0')}` : integerText;
}

function formatRange(min: number, max: number, minFractionLength = 0): string {
  const amounts = min === max ? [min] : [min, max];
  return amounts.map((amount) => formatDecimal(amount, minFractionLength)).join('–');
}

/** Returns the value alone, such as `CNY 860`, `3–4 weeks` or `FOB`. */
export function formatTermValue(t: TFunction, { kind, min, max, unit, code }: TermValue): string {
  if (min === null || max === null) return code ?? '';
  const isMoney = TERM_DIMENSIONS[kind] === 'money';
  if (isMoney && max === 0) return t('terms.free');
  if (kind === 'moq' && max === 0) return t('terms.noMinimum');

  const amount = formatRange(min, max);
  const namedUnit = findNamedUnit(unit);
  if (namedUnit) return t(`terms.amounts.${namedUnit}`, { amount, count: max });
  if (kind === 'moq' && unit === null) return t('terms.amounts.piece', { amount, count: max });

  const moneyAmount = formatRange(min, max, MONEY_FRACTION_LENGTH);
  return unit === null ? moneyAmount : `${unit} ${moneyAmount}`;
}

/** Returns the kind and the value, such as `MOQ 50 units`. A code needs no kind. */
export function formatTerm(t: TFunction, value: TermValue): string {
  return value.code ?? `${t(`terms.kinds.${value.kind}`)} ${formatTermValue(t, value)}`;
}

/** Returns a price's quantity break and tax basis, or an empty string when it has neither. */
export function formatTermConditions(t: TFunction, { quantityBreak, taxBasis }: TermValue): string {
  return joinDetails([
    quantityBreak !== undefined &&
      t('terms.quantityBreak', { amount: formatDecimal(quantityBreak, 0) }),
    taxBasis && t(`terms.taxBases.${taxBasis}`),
  ]);
}
