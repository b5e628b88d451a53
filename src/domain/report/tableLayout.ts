import type { BlockOfType, CellValue } from './reportDocument';

type TableBlock = BlockOfType<'table'>;
type Row = readonly string[];
export type TabularBlock = BlockOfType<'table' | 'facts' | 'figures'>;

// Widths are in Latin characters and heights in lines, at the printed size of table text.
const PAGE_WIDTH = 112;
const CELL_PADDING_WIDTH = 3;
const ROW_PADDING_HEIGHT = 0.6;
/** A page holds 63 lines. The remainder is for headings and estimation error. */
const MAX_TABLE_HEIGHT = 54;

const FULL_WIDTH_CHARACTER = /[\u2600-\u27bf\u3000-\u9fff\uac00-\ud7a3\uff01-\uff60]/g;

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function measureLineWidths(value: CellValue = null): number[] {
  return String(value ?? '')
    .split('\n')
    .map((line) => line.length + (line.match(FULL_WIDTH_CHARACTER)?.length ?? 0));
}

/** Returns the width of each column's longest line plus padding, in Latin characters. */
export function measureColumnWidths(rows: readonly (readonly CellValue[])[]): number[] {
  return (rows[0] ?? []).map(
    (_, columnIndex) =>
      rows
        .flatMap((row) => measureLineWidths(row[columnIndex]))
        .reduce((maxWidth, width) => Math.max(maxWidth, width)) + CELL_PADDING_WIDTH,
  );
}

/** Narrows only the widest columns, so that dates and codes do not wrap. */
function fitToPage(widths: readonly number[]): number[] {
  let remainingWidth = PAGE_WIDTH;
  for (const [index, width] of [...widths].sort((first, second) => first - second).entries()) {
    const maxWidth = remainingWidth / (widths.length - index);
    if (width > maxWidth) return widths.map((candidate) => Math.min(candidate, maxWidth));
    remainingWidth -= width;
  }
  return [...widths];
}

/** Returns each column's share of the page width. The shares sum to 1. */
export function calculateColumnFractions({ header, rows, columnWeights }: TableBlock): number[] {
  const weights = columnWeights ?? fitToPage(measureColumnWidths([header, ...rows]));
  const totalWeight = sumValues(weights);
  return weights.map((weight) => weight / totalWeight);
}

/** The header of a `facts` table is empty, and renderers do not display it. */
export function toTableBlock(block: TabularBlock): TableBlock {
  switch (block.type) {
    case 'table':
      return block;
    case 'facts':
      return {
        type: 'table',
        header: ['', ''],
        rows: block.items.map(({ label, value }) => [label, value]),
        columnWeights: [1, 5],
      };
    case 'figures':
      return {
        type: 'table',
        header: block.items.map(({ label }) => label),
        rows: [block.items.map(({ value }) => value)],
        columnWeights: block.items.map(() => 1),
      };
  }
}

/** Estimates the wrapped line count of the tallest cell. `columnWidths` include padding. */
export function estimateLineCount(
  row: readonly CellValue[],
  columnWidths: readonly number[],
): number {
  const lineCounts = columnWidths.map((columnWidth, columnIndex) => {
    const textWidth = Math.max(1, columnWidth - CELL_PADDING_WIDTH);
    return sumValues(
      measureLineWidths(row[columnIndex]).map((width) => Math.ceil(width / textWidth)),
    );
  });
  return Math.max(1, ...lineCounts);
}

/** Splits `table` into tables that each fit a page and have the same header and column widths. */
export function paginateTable(table: TableBlock): TableBlock[] {
  const columnWeights = calculateColumnFractions(table);
  const columnWidths = columnWeights.map((fraction) => Math.round(fraction * PAGE_WIDTH));
  let pageRows: Row[] = [];
  let pageHeight = 0;
  const pages = [pageRows];
  for (const row of table.rows) {
    const rowHeight = estimateLineCount(row, columnWidths) + ROW_PADDING_HEIGHT;
    if (pageRows.length > 0 && pageHeight + rowHeight > MAX_TABLE_HEIGHT) {
      pageRows = [];
      pageHeight = 0;
      pages.push(pageRows);
    }
    pageRows.push(row);
    pageHeight += rowHeight;
  }
  return pages.map((rows) => ({ ...table, rows, columnWeights }));
}
