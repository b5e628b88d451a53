import { classifyLabel, isLanguageLabel, PARTIAL_MATCH_PENALTY } from './classifyLabel';
import { hasText, HEADER_SEARCH_ROW_COUNT, type TableRow } from './table';

export interface Header {
  /** The number of rows up to and including the header; 0 when there is no header. */
  readonly rowCount: number;
  readonly labels: readonly string[];
  /** Higher for a row that names more fields. */
  readonly score: number;
}

/** Ranks a row of several cells above a one-cell title, such as `Exhibitors`. */
const MULTIPLE_CELL_BONUS = 0.5;

function scoreHeaderRow(cells: readonly string[]): number {
  const matches = cells
    .map(classifyLabel)
    .filter((match) => match !== null)
    // `X` and `Y` are also common values in data rows.
    .filter(({ field }) => field !== 'x' && field !== 'y');
  const fullMatches = matches.filter(({ rank }) => rank < PARTIAL_MATCH_PENALTY);
  const hasName = fullMatches.some(({ field }) => field === 'name');
  if (!hasName && (fullMatches.length === 0 || matches.length < 2)) return 0;
  const fieldCount = new Set(fullMatches.map(({ field }) => field)).size;
  return fieldCount + (cells.filter(hasText).length > 1 ? MULTIPLE_CELL_BONUS : 0);
}

function isLabel(cell: string): boolean {
  return isLanguageLabel(cell) || (classifyLabel(cell)?.rank ?? Infinity) < PARTIAL_MATCH_PENALTY;
}

/** True when `cells` translate or subdivide `labels`. */
function isSecondHeaderRow(labels: readonly string[], cells: readonly string[]): boolean {
  const hasCompanyName = cells.some(
    (cell, index) =>
      hasText(cell) && !isLabel(cell) && classifyLabel(labels[index] ?? '')?.field === 'name',
  );
  const values = cells.filter(hasText);
  return !hasCompanyName && values.filter(isLabel).length > values.length / 2;
}

/** A blank upper cell above a lower label belongs to the merged cell on its left. */
function combineLabels(upperCells: readonly string[], lowerCells: readonly string[]): string[] {
  let groupLabel = '';
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    const upperLabel = upperCells[index] ?? '';
    const lowerLabel = lowerCells[index];
    groupLabel = upperLabel.trim() || groupLabel;
    if (!hasText(lowerLabel) || lowerLabel === upperLabel) return upperLabel;
    return [lowerLabel, groupLabel].filter(hasText).join(' / ');
  });
}

/** The header is the first of the leading rows that names the most fields. */
export function findHeader(rows: readonly TableRow[]): Header {
  let header: Header = { rowCount: 0, labels: [], score: 0 };
  for (const [index, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const score = scoreHeaderRow(cells);
    if (score > header.score) header = { rowCount: index + 1, labels: cells, score };
  }
  const nextCells = rows[header.rowCount]?.cells ?? [];
  if (header.rowCount === 0 || !isSecondHeaderRow(header.labels, nextCells)) return header;
  return {
    ...header,
    rowCount: header.rowCount + 1,
    labels: combineLabels(header.labels, nextCells),
  };
}
