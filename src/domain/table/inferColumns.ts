import { HALL_NAME } from '../pack/parseBoothCell';
import { type ColumnSample, matchesMostValues } from './sampleColumns';
import type { ColumnMapping, TableSettings } from './table';

const BOOTH_CODE = /^(?:[a-z]{0,3}[-. ]?\d{1,6}){1,3}[a-z]?(?:$|[,;/])|\b(?:stand|booth) \S*\d/i;
const NAME_TEXT = /^(?=.*\p{L})[^@]{2,100}$/u;

const VALUE_PATTERNS = [
  ['booth', BOOTH_CODE],
  ['hall', HALL_NAME],
  ['website', /^(?:https?:\/\/|www\.)/i],
] as const;

function isRowNumberColumn({ values }: ColumnSample): boolean {
  const numbers = values.filter((value) => /^(?:0|[1-9]\d*)$/.test(value)).map(Number);
  return (
    numbers.length > values.length / 2 &&
    numbers.every((value, index) => (index === 0 ? value <= 1 : value > (numbers[index - 1] ?? 0)))
  );
}

function countDistinctValues({ values }: ColumnSample): number {
  return new Set(values).size;
}

/** Returns the first column of short and mostly distinct text that is not a code or a URL. */
export function inferNameColumn(columns: readonly ColumnSample[]): ColumnMapping {
  const nameColumn = columns.find(
    (column) =>
      matchesMostValues(column, NAME_TEXT) &&
      countDistinctValues(column) > column.values.length / 2 &&
      !VALUE_PATTERNS.some(([, pattern]) => matchesMostValues(column, pattern)),
  );
  return nameColumn ? { name: nameColumn.index } : {};
}

/**
 * Maps a table with no recognized header by its values. Without a booth, hall or website column
 * there is no evidence that the text lists exhibitors, so nothing is mapped.
 */
export function inferColumns(
  columns: readonly ColumnSample[],
  firstRowCells: readonly string[],
): Omit<TableSettings, 'sheetIndex'> {
  const candidates = columns
    .filter((column) => !isRowNumberColumn(column))
    .sort((first, second) => countDistinctValues(second) - countDistinctValues(first));
  const mapping: ColumnMapping = {};
  let isFirstRowData = false;
  for (const [field, pattern] of VALUE_PATTERNS) {
    const column = candidates.find((candidate) => matchesMostValues(candidate, pattern));
    if (!column) continue;
    mapping[field] = column.index;
    const firstValue = firstRowCells[column.index]?.trim() ?? '';
    isFirstRowData ||= firstValue === '' || pattern.test(firstValue);
  }
  if (Object.keys(mapping).length === 0) return { headerRowCount: 0, columns: {} };
  return {
    headerRowCount: isFirstRowData ? 0 : 1,
    columns: { ...mapping, ...inferNameColumn(columns) },
  };
}
