import type { ReportBlock } from '../../domain/report/reportDocument';

/** `weight` is the column's relative width. */
export type TableColumn<Item> = [header: string, weight: number, getText: (item: Item) => string];

// Each builder returns no block for empty content, so that an empty section omits its heading.

export function buildSection(
  level: 2 | 3 | 4,
  title: string,
  blocks: readonly ReportBlock[],
): ReportBlock[] {
  return blocks.length > 0 ? [{ type: 'heading', level, text: title }, ...blocks] : [];
}

export function buildText(type: 'paragraph' | 'caption', text: string): ReportBlock[] {
  return text.trim() === '' ? [] : [{ type, text }];
}

export function buildList(items: readonly string[]): ReportBlock[] {
  return items.length > 0 ? [{ type: 'list', items }] : [];
}

/** Omits a column whose cells are all empty. */
export function buildTable<Item>(
  items: readonly Item[],
  allColumns: readonly TableColumn<Item>[],
): ReportBlock[] {
  const columns = allColumns.filter(([, , getText]) => items.some((item) => getText(item) !== ''));
  if (columns.length === 0) return [];
  return [
    {
      type: 'table',
      header: columns.map(([header]) => header),
      columnWeights: columns.map(([, weight]) => weight),
      rows: items.map((item) => columns.map(([, , getText]) => getText(item))),
    },
  ];
}
