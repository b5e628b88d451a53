import { normalizeSearchText } from '../search/searchKeys';
import { buildPackContent } from './buildPackContent';
import type { Pack } from './pack';
import { PackError, runWithErrorPositions } from './PackError';
import { exhibitorRowSchema } from './packSchema';

export interface TableRow {
  /** The line of the file on which the row starts, from 1. */
  readonly line: number;
  readonly cells: readonly string[];
}

interface ColumnMapping {
  readonly field: string;
  readonly cellIndex: number;
}

function mapColumns(header: TableRow): ColumnMapping[] {
  const labels = header.cells.map(normalizeSearchText);
  const columns = Object.keys(exhibitorRowSchema.shape)
    .map((field) => ({ field, cellIndex: labels.indexOf(normalizeSearchText(field)) }))
    .filter(({ cellIndex }) => cellIndex >= 0);
  if (!columns.some(({ field }) => field === 'name')) {
    throw new PackError('missingNameColumn', { position: { line: header.line, column: 1 } });
  }
  return columns;
}

/** A value beyond the header means that an unquoted delimiter has shifted the row's cells. */
function assertCellCount({ line, cells }: TableRow, columnCount: number): void {
  const extraIndex = cells.findIndex((cell, index) => index >= columnCount && cell.trim() !== '');
  if (extraIndex >= 0) {
    throw new PackError('tooManyCells', { position: { line, column: extraIndex + 1 } });
  }
}

/** The first row is the header, whose labels are the field names of a pack's exhibitor. */
export function parseTablePack([header, ...rows]: readonly TableRow[]): Pack {
  if (!header) throw new PackError('noExhibitors');
  const columns = mapColumns(header);
  const exhibitorRows = rows.map((row) => {
    assertCellCount(row, header.cells.length);
    return Object.fromEntries(columns.map(({ field, cellIndex }) => [field, row.cells[cellIndex]]));
  });
  const content = runWithErrorPositions(
    () => buildPackContent([], exhibitorRows),
    ([, rowIndex, fieldName]) => {
      const row = rows[Number(rowIndex)];
      const column = columns.find(({ field }) => field === fieldName);
      return row && column && { line: row.line, column: column.cellIndex + 1 };
    },
  );
  return { show: null, version: null, ...content };
}
