import { PackError } from '../pack/PackError';
import { HALL_NAME } from '../pack/parseBoothCell';
import { selectSheets, type SheetLayout } from './sheetLayout';
import { hasText, type Table, type TableRow, type TableSettings } from './table';

export interface DataRow extends TableRow {
  /** The hall that the sheet's name or the preceding section heading gives. */
  readonly sectionHall: string | null;
}

const HALL_CODE = /^(?:[A-Z]\d{1,2}|\d{1,2}\.\dH?)$/;
const TOTAL_WORD = '(?:grand |sub)?total|sum|summe|gesamt|합계|총계|총|合计|总计|共计|共|合計|總計';
const COUNT_UNIT =
  'exhibitors|companies|rows|records|aussteller|exposants|개사|개 ?업체|개|곳|家|社|件';
const TOTAL_LABEL = new RegExp(`^(?:${TOTAL_WORD})[:： ]*(?:[\\d,.]+ ?(?:${COUNT_UNIT})?)?$`, 'i');
const NOTE_LABEL = '(?:notes?|source|stand|quelle|hinweis|비고|출처|注|备注|備考) ?[:：]';
const NOTE_PHRASE =
  '(?:as of|last updated|(?:generated|exported|printed) (?:on|at|by|from)|subject to change|page \\d+)\\b';
const NOTE = new RegExp(`^(?:[※©]|[*#]+ |${NOTE_LABEL}|${NOTE_PHRASE})`, 'i');
const PUNCTUATION_ONLY = /^([`=*_~-])\1{2,}$/;

function listValues({ cells }: TableRow): string[] {
  return cells.filter(hasText).map((cell) => cell.trim());
}

function isFooterRow(row: TableRow): boolean {
  const [firstValue = '', ...otherValues] = listValues(row);
  if (NOTE.test(firstValue) || PUNCTUATION_ONLY.test(firstValue)) return otherValues.length === 0;
  return TOTAL_LABEL.test(firstValue) && otherValues.every((value) => /^[\d,. ]+$/.test(value));
}

/** A value beyond the header means that an unquoted delimiter has shifted the row's cells. */
function assertCellCount({ line, cells }: TableRow, columnCount: number): void {
  const extraIndex = cells.findIndex((cell, index) => index >= columnCount && hasText(cell));
  if (extraIndex >= 0) {
    throw new PackError('tooManyCells', { position: { line, column: extraIndex + 1 } });
  }
}

function listSheetDataRows({ name, rows, headerRowCount }: SheetLayout): DataRow[] {
  const headerKeys = new Set(
    rows.slice(0, headerRowCount).map((row) => listValues(row).join('\n')),
  );
  const footerIndex = rows.findLastIndex((row) => !isFooterRow(row)) + 1;
  const dataRows: DataRow[] = [];
  let sectionHall = HALL_NAME.test(name) || HALL_CODE.test(name) ? name : null;
  for (const row of rows.slice(headerRowCount, footerIndex)) {
    const rowText = listValues(row).join('\n');
    if (HALL_NAME.test(rowText)) sectionHall = rowText;
    else if (!headerKeys.has(rowText)) dataRows.push({ ...row, sectionHall });
  }
  return dataRows;
}

/** Returns the selected sheets' rows without titles, repeated headers, hall headings and footers. */
export function listDataRows(
  table: Table,
  { sheetIndex, headerRowCount }: TableSettings,
): DataRow[] {
  const { mainSheet, sheets } = selectSheets(table, sheetIndex);
  const rows = sheets.flatMap((sheet) =>
    listSheetDataRows(sheet === mainSheet ? { ...sheet, headerRowCount } : sheet),
  );
  if (table.delimiter && mainSheet.labels.length > 0) {
    for (const row of rows) assertCellCount(row, mainSheet.labels.length);
  }
  return rows;
}
