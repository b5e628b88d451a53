import { PackError } from '../pack/PackError';
import { buildIdentityKey } from '../show/identityKey';
import { classifyLabel } from './classifyLabel';
import { findHeader } from './findHeader';
import { inferColumns, inferNameColumn } from './inferColumns';
import { mapColumnsByLabel } from './mapColumnsByLabel';
import { sampleColumns } from './sampleColumns';
import type { Sheet, Table, TableSettings } from './table';

/** A sheet with its detected header and columns. */
export interface SheetLayout extends Sheet, TableSettings {
  readonly sheetIndex: number;
  readonly labels: readonly string[];
}

function detectSheetLayout(sheet: Sheet, sheetIndex: number): SheetLayout {
  const { rowCount: headerRowCount, labels } = findHeader(sheet.rows);
  const samples = sampleColumns(labels, sheet.rows.slice(headerRowCount));
  if (headerRowCount === 0) {
    const firstRowCells = sheet.rows[0]?.cells ?? [];
    const settings = inferColumns(samples, firstRowCells);
    return {
      ...sheet,
      ...settings,
      sheetIndex,
      labels: settings.headerRowCount > 0 ? firstRowCells : [],
    };
  }
  const unrecognizedColumns = samples.filter(({ label }) => !classifyLabel(label));
  const columns = { ...inferNameColumn(unrecognizedColumns), ...mapColumnsByLabel(samples) };
  return { ...sheet, sheetIndex, headerRowCount, labels, columns };
}

function scoreLayout({ columns, rows, headerRowCount }: SheetLayout): number {
  if (columns.name === undefined) return 0;
  return (rows.length - headerRowCount) * Object.keys(columns).length;
}

function buildHeaderKey({ labels }: SheetLayout): string {
  return buildIdentityKey(...labels).trimEnd();
}

/**
 * Returns the selected sheets in file order, and the main one, which has the most exhibitor data.
 * Throws a PackError when `sheetIndex` selects no sheet.
 */
export function selectSheets(
  table: Table,
  sheetIndex: TableSettings['sheetIndex'],
): { mainSheet: SheetLayout; sheets: SheetLayout[] } {
  const layouts = table.sheets.flatMap((sheet, index) =>
    sheetIndex === 'all' || sheetIndex === index ? [detectSheetLayout(sheet, index)] : [],
  );
  const [mainSheet] = [...layouts].sort(
    (first, second) =>
      scoreLayout(second) - scoreLayout(first) || second.rows.length - first.rows.length,
  );
  if (!mainSheet) throw new PackError('noExhibitors');
  const headerKey = buildHeaderKey(mainSheet);
  const sheets = headerKey
    ? layouts.filter((layout) => buildHeaderKey(layout) === headerKey)
    : [mainSheet];
  return { mainSheet, sheets };
}
