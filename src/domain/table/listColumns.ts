import { sampleColumns } from './sampleColumns';
import { selectSheets } from './sheetLayout';
import type { Table, TableSettings } from './table';

export interface TableColumn {
  readonly index: number;
  /** Empty when the column has no header cell. */
  readonly label: string;
  /** One of the column's values, or an empty string. */
  readonly sample: string;
}

/** Lists the columns that a user can assign to a field. */
export function listColumns(table: Table, settings: TableSettings): TableColumn[] {
  const { labels, rows } = selectSheets(table, settings.sheetIndex).mainSheet;
  return sampleColumns(labels, rows.slice(settings.headerRowCount)).map(
    ({ index, label, values }) => ({
      index,
      label: label.replace(/\s+/g, ' '),
      sample: values[0] ?? '',
    }),
  );
}
