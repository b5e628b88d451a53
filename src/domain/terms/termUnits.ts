import type { Language } from '../language/language';
import type { TermKind } from './term';

export type TermDimension = 'money' | 'count' | 'duration' | 'percent' | 'code';

export const TERM_DIMENSIONS: Readonly<Record<TermKind, TermDimension>> = {
  unitPrice: 'money',
  moq: 'count',
  leadTime: 'duration',
  toolingCost: 'money',
  sampleCost: 'money',
  deposit: 'percent',
  warranty: 'duration',
  incoterm: 'code',
  certification: 'code',
};

const DURATION_UNITS = ['day', 'businessDay', 'week', 'month', 'year'] as const;
const ORDER_UNITS = ['kilogram', 'ton', 'meter', 'carton', 'roll', 'pallet', 'container'] as const;
const NAMED_UNITS = [...DURATION_UNITS, ...ORDER_UNITS, 'percent'] as const;

// prettier-ignore
const CURRENCIES = [
  'USD', 'CNY', 'JPY', 'KRW', 'EUR', 'TWD', 'HKD', 'SGD', 'GBP', 'AUD', 'CAD', 'VND', 'THB', 'INR',
] as const;

/** Null means no stated currency for `money`, and pieces for `count`. */
export const SELECTABLE_UNITS: Readonly<Record<TermDimension, readonly (string | null)[]>> = {
  money: [null, ...CURRENCIES],
  count: [null, ...ORDER_UNITS, ...CURRENCIES],
  duration: DURATION_UNITS,
  percent: ['percent', ...CURRENCIES],
  code: [],
};

export const LANGUAGE_CURRENCIES: Readonly<Record<Language, string>> = {
  zh: 'CNY',
  ja: 'JPY',
  en: 'USD',
  ko: 'KRW',
};

const DEFAULT_UNITS: Readonly<Partial<Record<TermKind, string>>> = {
  leadTime: 'day',
  deposit: 'percent',
  warranty: 'month',
};

/** Returns undefined for a currency code and for null, which have no translated name. */
export function findNamedUnit(unit: string | null) {
  return NAMED_UNITS.find((namedUnit) => namedUnit === unit);
}

export function getDefaultUnit(kind: TermKind, currency: string): string | null {
  return TERM_DIMENSIONS[kind] === 'money' ? currency : (DEFAULT_UNITS[kind] ?? null);
}
