import { isMatch } from 'date-fns/isMatch';
import writeExcelFile, { type CellObject } from 'write-excel-file/universal-single-thread';

import { splitPrintableLines } from './plainText';
import type { CellValue, ReportSheet } from './reportDocument';
import { REPORT_COLORS } from './reportStyles';
import { estimateLineCount, measureColumnWidths } from './tableLayout';

/** Excel cannot display a date before 1900. */
const ISO_DATE = /^(19|2\d)\d\d-\d\d-\d\d$/;
/** Excel reports a workbook with a longer cell as corrupt. */
const MAX_CELL_LENGTH = 32_767;
const MAX_COLUMN_WIDTH = 50;
const FILTER_BUTTON_WIDTH = 1;
const LINE_HEIGHT_PT = 17;
const MAX_ROW_HEIGHT_PT = 409;

const CELL_STYLE = {
  wrap: true,
  alignVertical: 'top',
  borderStyle: 'thin',
  borderColor: REPORT_COLORS.border,
} as const;
const HEADER_STYLE = {
  ...CELL_STYLE,
  fontWeight: 'bold',
  backgroundColor: REPORT_COLORS.fill,
} as const;

function truncateText(text: string): string {
  return text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH - 1)}…` : text;
}

function createCell(value: CellValue): CellObject {
  if (value === null) return {};
  if (typeof value === 'number')
    return { type: Number, value, format: Number.isInteger(value) ? '#,##0' : undefined };
  if (ISO_DATE.test(value) && isMatch(value, 'yyyy-MM-dd'))
    return { type: Date, value: new Date(value), format: 'yyyy-mm-dd', align: 'left' };
  return { type: String, value: truncateText(splitPrintableLines(value).join('\n')) };
}

function createSheet({ name, rows }: ReportSheet) {
  const columnWidths = measureColumnWidths(rows).map((width) =>
    Math.min(width + FILTER_BUTTON_WIDTH, MAX_COLUMN_WIDTH),
  );
  const data = rows.map((row, rowIndex) => {
    const style = rowIndex === 0 ? HEADER_STYLE : CELL_STYLE;
    // Not every spreadsheet application fits a row to its wrapped text on opening.
    const height = Math.min(
      estimateLineCount(row, columnWidths) * LINE_HEIGHT_PT,
      MAX_ROW_HEIGHT_PT,
    );
    return row.map((value) => ({ ...createCell(value), ...style, height }));
  });
  return {
    sheet: name,
    data,
    columns: columnWidths.map((width) => ({ width })),
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length, column: columnWidths.length },
    },
    orientation: 'landscape' as const,
  };
}

/** Renders an .xlsx file with frozen, filterable headers. No cell holds a formula. */
export async function renderExcel(sheets: readonly ReportSheet[]): Promise<Uint8Array> {
  const workbook = writeExcelFile(sheets.map(createSheet), { fontFamily: 'Arial', fontSize: 10 });
  return new Uint8Array(await workbook.toArrayBuffer());
}
