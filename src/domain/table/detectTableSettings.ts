import { selectSheets, type SheetLayout } from './sheetLayout';
import { hasText, type Table, type TableSettings } from './table';

function listNames({ rows, headerRowCount, columns: { name } }: SheetLayout): string[] {
  if (name === undefined) return [];
  return rows
    .slice(headerRowCount)
    .map(({ cells }) => cells[name])
    .filter(hasText);
}

/** True when the other sheets continue the main one, as opposed to repeating parts of it. */
function isSplitAcrossSheets(mainSheet: SheetLayout, sheets: readonly SheetLayout[]): boolean {
  const otherNames = sheets.filter((sheet) => sheet !== mainSheet).flatMap(listNames);
  if (otherNames.length === 0) return false;
  const mainNames = new Set(listNames(mainSheet));
  return otherNames.filter((name) => mainNames.has(name)).length < otherNames.length / 2;
}

/** Detects the header and the columns, and also the sheet unless `sheetIndex` is given. */
export function detectTableSettings(
  table: Table,
  sheetIndex?: TableSettings['sheetIndex'],
): TableSettings {
  const { mainSheet, sheets } = selectSheets(table, sheetIndex ?? 'all');
  return {
    sheetIndex:
      sheetIndex ?? (isSplitAcrossSheets(mainSheet, sheets) ? 'all' : mainSheet.sheetIndex),
    headerRowCount: mainSheet.headerRowCount,
    columns: mainSheet.columns,
  };
}
