import Papa from 'papaparse';

import { getSourcePosition, PackError } from '../pack/PackError';
import { findHeader } from './findHeader';
import { hasText, MAX_SHEET_ROW_COUNT, type Table, type TableRow } from './table';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROW_COUNT = 100;

/** Exporters write `="007"` so that Excel keeps the leading zeros. */
const TEXT_FORMULA = /^="([^"]+)"$/;

/** The header's score dominates; the share of rows of equal width, scaled to 0.1, breaks a tie. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, {
    delimiter,
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: 'greedy',
  });
  const header = findHeader(data.map((cells, index) => ({ line: index + 1, cells })));
  const widths = data.map((cells) => cells.length).sort((first, second) => first - second);
  const expectedWidth = header.labels.length || (widths[Math.floor(widths.length / 2)] ?? 1);
  const isSingleColumnList =
    header.score > 0 && !DELIMITERS.some((other) => header.labels[0]?.includes(other));
  if (expectedWidth === 1 && !isSingleColumnList) return 0;
  return (
    header.score + (0.1 * widths.filter((width) => width === expectedWidth).length) / widths.length
  );
}

/** Papa Parse's own detection fails when title rows precede the header. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  let best = { delimiter: ',', score: 0 };
  for (const delimiter of DELIMITERS) {
    const score = scoreDelimiter(sample, delimiter);
    if (score > best.score) best = { delimiter, score };
  }
  return best.delimiter;
}

export function readCsvTable(sourceText: string): Omit<Table, 'encoding'> {
  // Papa Parse accepts only one kind of line ending in a file.
  const text = sourceText.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const rows: TableRow[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors: [quoteError] }) => {
      if (quoteError) {
        // `index` is the offset after the cell's opening quote.
        const position = getSourcePosition(text, (quoteError.index ?? 1) - 1);
        throw new PackError('invalidQuotes', { position });
      }
      if (cells.some(hasText))
        rows.push({ line, cells: cells.map((cell) => cell.replace(TEXT_FORMULA, '$1')) });
      if (rows.length > MAX_SHEET_ROW_COUNT) throw new PackError('tooManyRows');
      line += cells.join('').split('\n').length;
    },
  });
  return { sheets: [{ name: '', rows }], delimiter };
}
