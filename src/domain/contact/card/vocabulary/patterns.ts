/** Joins whitespace-separated patterns into one group, longest first. "_" stands for a space. */
export function buildAlternation(patterns: string): string {
  const alternatives = patterns
    .trim()
    .split(/\s+/)
    .sort((first, second) => second.length - first.length);
  return `(?:${alternatives.join('|').replaceAll('_', ' ')})`;
}

/** Like buildAlternation, for whole Latin words. `\b` would treat "ä" as a boundary. */
export function buildWordAlternation(patterns: string): string {
  return `(?<![A-Za-zÀ-ž])${buildAlternation(patterns)}(?![A-Za-zÀ-ž])`;
}
