import { convertToDays } from '../terms/grammar/durations';
import type { Term } from '../terms/visitTerm';
import type { ComparisonRow } from './comparisonRow';

export const COMPARISON_SORT_KEYS = ['rating', 'price', 'moq', 'leadTime'] as const;
export type ComparisonSortKey = (typeof COMPARISON_SORT_KEYS)[number];

const BUSINESS_DAYS_PER_WEEK = 5;

/** A lower `amount` is better. Amounts are comparable only within one `unit`. */
interface SortValue {
  readonly unit: string;
  readonly amount: number;
}

/** Returns the row's longest lead time in calendar days, or null when it is unknown. */
export function getLeadTimeDays({ leadTimes }: ComparisonRow): number | null {
  const dayCounts = leadTimes.flatMap(({ value: { max, unit } }) => {
    if (max === null) return [];
    return unit === 'businessDay'
      ? Math.ceil(convertToDays(max, 'week') / BUSINESS_DAYS_PER_WEEK)
      : convertToDays(max, unit);
  });
  return dayCounts.length > 0 ? Math.max(...dayCounts) : null;
}

/** Considers only the terms that have the first term's unit. */
function findLowestValue(terms: readonly Term[]): SortValue | null {
  const unit = terms[0]?.value.unit;
  const amounts = terms.flatMap(({ value }) => (value.unit === unit ? (value.min ?? []) : []));
  return amounts.length > 0 ? { unit: unit ?? '', amount: Math.min(...amounts) } : null;
}

function getSortValue(row: ComparisonRow, key: ComparisonSortKey): SortValue | null {
  switch (key) {
    case 'rating':
      return row.company.rating === null ? null : { unit: '', amount: -row.company.rating };
    case 'price':
      return findLowestValue(
        row.prices.map(({ term }) => term).filter(({ value }) => value.unit !== null),
      );
    case 'moq':
      return findLowestValue(row.moqs);
    case 'leadTime': {
      const amount = getLeadTimeDays(row);
      return amount === null ? null : { unit: '', amount };
    }
  }
}

/** Sorts best first within each currency or unit. Unknown values are last in both directions. */
export function sortComparisonRows(
  rows: readonly ComparisonRow[],
  key: ComparisonSortKey,
  isReversed = false,
): ComparisonRow[] {
  const direction = isReversed ? -1 : 1;
  return rows
    .map((row) => ({ row, value: getSortValue(row, key) }))
    .sort(({ value: first }, { value: second }) => {
      if (!first || !second) return Number(!first) - Number(!second);
      if (first.unit !== second.unit) return first.unit < second.unit ? -1 : 1;
      return direction * (first.amount - second.amount);
    })
    .map(({ row }) => row);
}
