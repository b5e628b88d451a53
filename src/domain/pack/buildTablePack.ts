import { type DataRow, listDataRows } from '../table/listDataRows';
import { type ColumnMapping, hasText, type Table, type TableSettings } from '../table/table';
import { buildPackContent } from './buildPackContent';
import type { Pack, ParseOptions } from './pack';
import { PackError, runWithErrorPositions } from './PackError';

function mapCellsToFields({ cells, sectionHall }: DataRow, columns: ColumnMapping) {
  const fields = Object.fromEntries(
    Object.entries(columns).map(([field, index]) => [field, cells[index]]),
  );
  return hasText(fields.hall) ? fields : { ...fields, hall: sectionHall };
}

/** Validates the rows that `settings` select. Invalid content rejects with a PackError. */
export async function buildTablePack(
  table: Table,
  settings: TableSettings,
  options?: ParseOptions,
): Promise<Pack> {
  const { columns } = settings;
  if ((columns.name ?? columns.localName) === undefined) throw new PackError('missingNameColumn');
  const rows = listDataRows(table, settings);
  const content = await runWithErrorPositions(
    () =>
      buildPackContent(
        [],
        rows.map((row) => mapCellsToFields(row, columns)),
        options,
      ),
    ([, rowIndex, fieldName]) => {
      const row = rows[Number(rowIndex)];
      const column = Object.entries(columns).find(([field]) => field === fieldName);
      return row && column && { line: row.line, column: column[1] + 1 };
    },
  );
  return { show: null, version: null, ...content };
}
