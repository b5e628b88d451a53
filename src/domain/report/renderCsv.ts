import Papa from 'papaparse';

import { splitPrintableLines } from './plainText';
import type { CellValue } from './reportDocument';

/** Without a byte order mark, Korean Excel decodes a CSV file as CP949. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^[=+\-@]/;

function toPrintableCell(value: CellValue): CellValue {
  return typeof value === 'string' ? splitPrintableLines(value).join('\n') : value;
}

/** Renders CSV in which a spreadsheet evaluates no text cell as a formula. */
export function renderCsv(rows: readonly (readonly CellValue[])[]): string {
  const printableRows = rows.map((row) => row.map(toPrintableCell));
  return BYTE_ORDER_MARK + Papa.unparse(printableRows, { escapeFormulae: FORMULA_PREFIX });
}
