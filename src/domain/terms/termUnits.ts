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

export const DURATION_UNITS = ['day', 'businessDay', 'week', 'month', 'year'] as const;

// prettier-ignore
export const SELECTABLE_CURRENCIES = [
  'USD', 'CNY', 'JPY', 'KRW', 'EUR', 'TWD', 'HKD', 'SGD', 'GBP', 'AUD', 'CAD', 'VND', 'THB', 'INR',
] as const;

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

export function getDefaultUnit(kind: TermKind, currency: string): string | null {
  return TERM_DIMENSIONS[kind] === 'money' ? currency : (DEFAULT_UNITS[kind] ?? null);
}
