import { type CellObject, read, type WorkBook, type WorkSheet } from '@e965/xlsx';

import { PackError } from '../pack/PackError';
import {
  hasText,
  HEADER_SEARCH_ROW_COUNT,
  MAX_SHEET_ROW_COUNT,
  type Sheet,
  type TableRow,
} from './table';

/** Digit grouping, two zero decimals or an exponent, none of which belongs to a booth code. */
const QUANTITY_FORMATTING = /\d,\d{3}|\.00\s*$|E\+/;

/** Returns the text that Excel displays, which has the leading zeros of a format such as `0000`. */
function formatCell(cell: CellObject | undefined): string {
  if (cell?.v === undefined || cell.t === 'e') return '';
  const text = cell.w ?? String(cell.v);
  return cell.t === 'n' && QUANTITY_FORMATTING.test(text) ? String(cell.v) : text;
}

/** A vertically merged cell, such as a booth that co-exhibitors share, applies to each of its rows. */
function fillMergedCells(worksheet: WorkSheet, grid: (CellObject | undefined)[][]): void {
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    grid.slice(start.r + 1, end.r + 1).forEach((cells) => {
      cells[start.c] = grid[start.r]?.[start.c];
    });
  }
}

function readRows(worksheet: WorkSheet): TableRow[] {
  // The grid is a sparse array, and `forEach` and `flatMap` skip its missing rows.
  const grid: (CellObject | undefined)[][] = worksheet['!data'] ?? [];
  fillMergedCells(worksheet, grid);
  const rows = grid.flatMap((row, index) => {
    const cells = Array.from(row, formatCell);
    return cells.some(hasText) ? [{ line: index + 1, cells }] : [];
  });
  // `!fullref` marks a truncated sheet, but formatting alone can extend a sheet's range.
  const hasDataAtLimit = (rows.at(-1)?.line ?? 0) > MAX_SHEET_ROW_COUNT - HEADER_SEARCH_ROW_COUNT;
  if (worksheet['!fullref'] && hasDataAtLimit) throw new PackError('tooManyRows');
  return rows;
}

function parseWorkbook(content: Uint8Array | string): WorkBook {
  try {
    return read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      raw: true,
      cellFormula: false,
      cellHTML: false,
      sheetRows: MAX_SHEET_ROW_COUNT,
    });
  } catch (cause) {
    throw new PackError('unreadableWorkbook', {}, { cause });
  }
}

/** Returns the visible, non-empty sheets of a binary workbook, or of HTML or XML text. */
export function readWorkbookSheets(content: Uint8Array | string): Sheet[] {
  const workbook = parseWorkbook(content);
  return workbook.SheetNames.flatMap((name, index) => {
    const worksheet = workbook.Sheets[name];
    if (!worksheet) throw new PackError('unreadableWorkbook');
    const rows = workbook.Workbook?.Sheets?.[index]?.Hidden ? [] : readRows(worksheet);
    return rows.length > 0 ? [{ name: name.trim(), rows }] : [];
  });
}
