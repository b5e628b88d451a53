import type { CellValue } from '../../domain/report/reportDocument';

type SheetColumn<Item> = [header: string, getValue: (item: Item) => CellValue | undefined];

/** Returns a header row followed by one row for each item. */
export function buildSheetRows<Item>(
  items: readonly Item[],
  columns: readonly SheetColumn<Item>[],
): CellValue[][] {
  return [
    columns.map(([header]) => header),
    ...items.map((item) => columns.map(([, getValue]) => getValue(item) ?? null)),
  ];
}
