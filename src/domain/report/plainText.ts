const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** Control characters, lone surrogates and noncharacters that XML cannot represent. */
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

/** Splits `text` into trimmed, non-empty lines without control characters. */
export function splitPrintableLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.replaceAll('\t', ' ').replace(UNPRINTABLE_CHARACTER, '').trim())
    .filter((line) => line !== '');
}
