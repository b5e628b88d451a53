const DAYS_PER_UNIT: Readonly<Record<string, number>> = { week: 7, month: 30, year: 360 };

/** Converts weeks, months and years to days, and returns `value` unchanged for any other unit. */
export function convertToDays(value: number, unit: string | null): number {
  return value * (DAYS_PER_UNIT[unit ?? ''] ?? 1);
}
