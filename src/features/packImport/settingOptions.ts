import type { TFunction } from 'i18next';

import { listColumns } from '../../domain/table/listColumns';
import {
  HEADER_SEARCH_ROW_COUNT,
  type Table,
  type TableSettings,
  TEXT_ENCODINGS,
} from '../../domain/table/table';
import { joinDetails } from '../../i18n';
import type { Option } from '../optionPicker';

export function listEncodingOptions(t: TFunction): Option<string>[] {
  return TEXT_ENCODINGS.map((value) => ({ value, label: t(`packImport.encodings.${value}`) }));
}

export function listSheetOptions(
  t: TFunction,
  table: Table,
): Option<TableSettings['sheetIndex']>[] {
  return [
    ...table.sheets.map(({ name, rows }, value) => ({
      value,
      label: name,
      description: t('packImport.settings.rowCount', { count: rows.length }),
    })),
    {
      value: 'all',
      label: t('packImport.settings.allSheets'),
      description: t('packImport.settings.allSheetsDescription'),
    },
  ];
}

/** Each value is the `headerRowCount` that makes the option's row the first exhibitor. */
export function listFirstRowOptions(
  t: TFunction,
  table: Table,
  sheetIndex: number,
): Option<number>[] {
  const rows = table.sheets[sheetIndex]?.rows ?? [];
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT + 1).map(({ line, cells }, value) => ({
    value,
    label: t('packImport.settings.row', { line }),
    description: joinDetails(cells),
  }));
}

/** The value null leaves a field without a column. */
export function listColumnOptions(
  t: TFunction,
  table: Table,
  settings: TableSettings,
): Option<number | null>[] {
  return [
    { value: null, label: t('packImport.settings.noColumn') },
    ...listColumns(table, settings).map(({ index, label, sample }) => ({
      value: index,
      label: label || t('packImport.settings.column', { number: index + 1 }),
      description: sample,
    })),
  ];
}
