import { createI18n } from './createI18n';
import { formatTermValue } from './formatTerm';

test.each([
  ['en', 'unitPrice', 1200.5, 1200.5, 'CNY', 'CNY 1,200.50'],
  ['en', 'unitPrice', 0.0035, 0.0035, 'USD', 'USD 0.0035'],
  ['en', 'unitPrice', 860, 860, null, '860'],
  ['en', 'sampleCost', 0, 0, null, 'Free'],
  ['en', 'moq', 1, 1, null, '1 unit'],
  ['en', 'moq', 10, 10, 'carton', '10 cartons'],
  ['en', 'moq', 0, 0, null, 'No minimum'],
  ['en', 'leadTime', 3, 4, 'week', '3–4 weeks'],
  ['en', 'deposit', 30, 30, 'percent', '30%'],
  ['ko', 'leadTime', 1.5, 1.5, 'month', '1.5개월'],
] as const)('formats %s %s %d to %d %s as %s', (language, kind, min, max, unit, expected) => {
  expect(formatTermValue(createI18n(language).t, { kind, min, max, unit, code: null })).toBe(
    expected,
  );
});
