import Papa from 'papaparse';

import { getSourcePosition, PackError } from './PackError';
import type { TableRow } from './parseTablePack';

/** Returns the rows that have at least one non-blank cell. The delimiter is detected. */
export function readCsvTable(sourceText: string): TableRow[] {
  // Papa Parse accepts only one kind of line ending in a file.
  const text = sourceText.replace(/\r\n?/g, '\n');
  // Detection needs blank lines skipped, whereas line numbering needs them reported.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });

  const [quoteError] = errors;
  if (quoteError) {
    // `index` is the offset after the cell's opening quote.
    const position = getSourcePosition(text, (quoteError.index ?? 1) - 1);
    throw new PackError('invalidQuotes', { position });
  }

  const rows: TableRow[] = [];
  let line = 1;
  for (const cells of data) {
    const content = cells.join('');
    if (content.trim()) rows.push({ line, cells });
    line += content.split('\n').length;
  }
  return rows;
}
