/** Splits a vCard or MeCard value at each `separator` that no backslash escapes. */
export function splitEscapedText(text: string, separator: ';' | ','): string[] {
  const parts = [''];
  for (const [token] of text.matchAll(/\\[^]|[^]/g)) {
    if (token === separator) parts.push('');
    else parts[parts.length - 1] += token;
  }
  return parts;
}

/** Resolves backslash escapes and returns a single trimmed line. */
export function unescapeText(text: string): string {
  return text
    .replace(/\\([^])/g, (_, character: string) => (/n/i.test(character) ? ' ' : character))
    .replace(/\s+/g, ' ')
    .trim();
}

export function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}
