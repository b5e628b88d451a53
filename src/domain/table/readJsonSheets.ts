import { PackError } from '../pack/PackError';
import { MAX_SHEET_ROW_COUNT, type Sheet, type TableRow } from './table';

const MAX_NESTING_DEPTH = 4;

/** Bounds the table's size when every object has different keys. */
const MAX_COLUMN_COUNT = 500;

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns each scalar with its dotted key path. The elements of an array share one path. */
function listScalars(value: unknown, path: string, depth: number): [path: string, text: string][] {
  if (value === null || depth > MAX_NESTING_DEPTH) return [];
  if (Array.isArray(value)) return value.flatMap((item) => listScalars(item, path, depth + 1));
  if (!isJsonObject(value)) return [[path, String(value)]];
  return Object.entries(value).flatMap(([key, child]) =>
    listScalars(child, path ? `${path}.${key}` : key, depth + 1),
  );
}

/** The first row holds the key paths. */
function convertObjectsToRows(items: readonly unknown[]): TableRow[] {
  const columnIndexes = new Map<string, number>();
  const rows = items.map((item, itemIndex) => {
    const cells: (string | undefined)[] = [];
    for (const [path, text] of listScalars(item, '', 0)) {
      const index = columnIndexes.get(path) ?? columnIndexes.size;
      if (index >= MAX_COLUMN_COUNT) continue;
      columnIndexes.set(path, index);
      cells[index] = cells[index] && cells[index] !== text ? `${cells[index]}; ${text}` : text;
    }
    return { line: itemIndex + 1, cells: Array.from(cells, (cell) => cell ?? '') };
  });
  return [{ line: 0, cells: [...columnIndexes.keys()] }, ...rows];
}

function convertArrayToRows(items: readonly unknown[]): TableRow[] {
  if (items.length > MAX_SHEET_ROW_COUNT) throw new PackError('tooManyRows');
  if (items.some(isJsonObject)) return convertObjectsToRows(items);
  const formatCell = (cell: unknown) =>
    listScalars(cell, '', 0)
      .map(([, text]) => text)
      .join('; ');
  return items.flatMap((item, index) =>
    Array.isArray(item) ? [{ line: index + 1, cells: item.map(formatCell) }] : [],
  );
}

/** Returns one sheet for each array of objects or of rows, also inside wrappers such as `data`. */
export function readJsonSheets(value: unknown, name = '', depth = 0): Sheet[] {
  if (Array.isArray(value)) {
    const rows = convertArrayToRows(value);
    return rows.length > 0 ? [{ name, rows }] : [];
  }
  if (!isJsonObject(value) || depth >= MAX_NESTING_DEPTH) return [];
  return Object.entries(value).flatMap(([key, child]) => readJsonSheets(child, key, depth + 1));
}
