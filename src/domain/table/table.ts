import { MAX_ROW_COUNT } from '../pack/pack';

export const COLUMN_FIELDS = [
  'name',
  'localName',
  'booth',
  'hall',
  'country',
  'categories',
  'website',
  'x',
  'y',
] as const;

/** The WHATWG names of the encodings that a user can select. */
export const TEXT_ENCODINGS = [
  'utf-8',
  'euc-kr',
  'gb18030',
  'big5',
  'shift_jis',
  'euc-jp',
  'windows-1252',
  'macintosh',
  'utf-16le',
] as const;

/** The number of leading non-blank rows that are searched for a header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Readers stop here. The exact limit applies to data rows, once the header is known. */
export const MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The cell index of each field that the table has. */
export type ColumnMapping = Partial<Record<ColumnField, number>>;

export interface TableRow {
  /** From 1: the line of a text file, the row of a worksheet or the element of a JSON array. */
  readonly line: number;
  readonly cells: readonly string[];
}

export interface Sheet {
  readonly name: string;
  /** Blank lines and blank worksheet rows are omitted. */
  readonly rows: readonly TableRow[];
}

export interface Table {
  readonly sheets: readonly Sheet[];
  /** Null for a format that defines its own encoding. */
  readonly encoding: string | null;
  /** Set only for delimited text. */
  readonly delimiter?: string;
}

export interface TableSettings {
  /** `all` selects the main sheet and every other sheet that has the same header. */
  readonly sheetIndex: number | 'all';
  /** The number of title and header rows before the first data row. */
  readonly headerRowCount: number;
  readonly columns: ColumnMapping;
}

export function hasText(cell: string | undefined): cell is string {
  return cell !== undefined && cell.trim() !== '';
}
