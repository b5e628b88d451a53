/** A co-exhibitor's number within a shared booth, as in `A12, (3)`. */
const PARENTHESIZED_TEXT = /[(（][^)）]*[)）]/g;
const LIST_SEPARATOR = /[,;，、]/;

/** Returns the first booth that `boothCode` lists, followed by the count of the others. */
export function abbreviateBoothCode(boothCode: string): string {
  const [firstCode = boothCode, ...otherCodes] = boothCode
    .replace(PARENTHESIZED_TEXT, '')
    .split(LIST_SEPARATOR)
    .map((code) => code.trim())
    .filter(Boolean);
  return otherCodes.length > 0 ? `${firstCode} +${otherCodes.length}` : firstCode;
}
