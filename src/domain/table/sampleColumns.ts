import { hasText, type TableRow } from './table';

const SAMPLE_ROW_COUNT = 200;

export interface ColumnSample {
  readonly index: number;
  /** Empty when the column has no header cell. */
  readonly label: string;
  /** The non-blank values of evenly spaced rows, starting with the first. */
  readonly values: readonly string[];
}

export function sampleColumns(
  labels: readonly string[],
  dataRows: readonly TableRow[],
): ColumnSample[] {
  const stride = Math.ceil(dataRows.length / SAMPLE_ROW_COUNT);
  const rows = dataRows.filter((_, index) => index % stride === 0);
  const columnCount = Math.max(labels.length, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    label: labels[index]?.trim() ?? '',
    values: rows.map(({ cells }) => cells[index]?.trim()).filter(hasText),
  }));
}

export function matchesMostValues({ values }: ColumnSample, pattern: RegExp): boolean {
  return values.filter((value) => pattern.test(value)).length > values.length / 2;
}
