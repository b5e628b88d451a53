/**
 * Returns a key that is equal for values that differ only in case, character width or the length
 * of whitespace. Punctuation is significant: hall `1.1` is not hall `11`.
 */
export function buildIdentityKey(...values: readonly (string | null)[]): string {
  return values
    .map((value) => (value ?? '').normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim())
    .join('\n');
}
