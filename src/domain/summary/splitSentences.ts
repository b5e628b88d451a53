const ABBREVIATIONS = 'approx|ca|co|corp|dr|e\\.g|excl|i\\.e|inc|incl|ltd|max|min|mrs?|ms|u\\.s|vs';
const NON_TERMINAL_PERIOD = `\\b(?:${ABBREVIATIONS})\\.|\\bno\\.(?= \\d)|\\b\\d{4}\\. \\d\\d?\\. \\d\\d?\\.`;
const TERMINATOR = '[.!?]["”’)]?(?=\\s)|[。！？]';

/** Group 1 is set only at a sentence boundary; the first alternative consumes other periods. */
const BOUNDARY_PATTERN = new RegExp(`${NON_TERMINAL_PERIOD}|(${TERMINATOR})`, 'gi');
const LIST_MARKER_PATTERN = /^(?:[-*•·]|\d\d?[.)])\s+/;

function splitLine(line: string): string[] {
  return line
    .trim()
    .replace(LIST_MARKER_PATTERN, '')
    .replace(BOUNDARY_PATTERN, (match, terminator?: string) => (terminator ? `${match}\n` : match))
    .split('\n');
}

/** Splits `text` at line breaks and sentence terminators, and removes list markers. */
export function splitSentences(text: string): string[] {
  return text
    .split('\n')
    .flatMap(splitLine)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}
