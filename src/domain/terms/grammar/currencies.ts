/** The currencies that an ambiguous word can denote. The first is the default. */
const CURRENCY_CANDIDATES: Readonly<Record<string, readonly [string, ...string[]]>> = {
  dollar: ['USD', 'TWD', 'HKD', 'SGD', 'AUD', 'CAD', 'NZD'],
  yuan: ['CNY', 'TWD', 'HKD', 'MOP', 'SGD', 'MYR'],
  yuanSign: ['CNY', 'JPY'],
  yenSign: ['JPY', 'CNY'],
};

export function isAmbiguousCurrency(unit: string | null): boolean {
  return unit !== null && unit in CURRENCY_CANDIDATES;
}

/** Returns the ISO 4217 code for an ambiguous currency word, and any other `unit` unchanged. */
export function resolveUnit(unit: string | null, localCurrency?: string | null): string | null {
  const candidates = unit === null ? undefined : CURRENCY_CANDIDATES[unit];
  if (!candidates) return unit;
  return candidates.find((currency) => currency === localCurrency) ?? candidates[0];
}
