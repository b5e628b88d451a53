import { EXCLUDED_WORDS, INDUSTRY_KEYWORDS } from '../template/industryKeywords';

export interface KeywordOccurrence {
  /** Identifies the keyword's synonym group. Uppercase, so no normalized term matches part of it. */
  readonly tag: string;
  readonly startIndex: number;
  readonly endIndex: number;
}

const TAGS_BY_KEYWORD: ReadonlyMap<string, string> = new Map(
  Object.values(INDUSTRY_KEYWORDS)
    .flat()
    .flatMap((group) => group.map((keyword) => [keyword, `<${group[0].toUpperCase()}>`] as const)),
);

/** Endings that do not change a keyword's meaning: "motors", "robotics", モーター, 传感器. */
const KEYWORD_SUFFIX = '(?:ics?|ing|e?s|ー|器)?';
/** Longest first, so that an excluded word consumes the keyword that it contains. */
const KNOWN_WORDS = [...EXCLUDED_WORDS, ...TAGS_BY_KEYWORD.keys()].sort(
  (first, second) => second.length - first.length,
);
const KNOWN_WORD_PATTERN = new RegExp(`(${KNOWN_WORDS.join('|')})${KEYWORD_SUFFIX}`, 'g');

const KEYWORD_PHRASES = [...TAGS_BY_KEYWORD.keys()].filter((keyword) => keyword.includes(' '));
/** The source of a pattern that matches any keyword of several words. */
export const KEYWORD_PHRASE_SOURCE = `(?:${KEYWORD_PHRASES.join('|')})${KEYWORD_SUFFIX}`;

/** Returns the industry keywords in `words`, which is a result of normalizeWords. */
export function findKeywords(words: string): KeywordOccurrence[] {
  const occurrences: KeywordOccurrence[] = [];
  // matchAll would copy the pattern on each call. The final, failing exec resets lastIndex.
  for (let match; (match = KNOWN_WORD_PATTERN.exec(words));) {
    const tag = TAGS_BY_KEYWORD.get(match[1] ?? '');
    if (!tag) continue;
    occurrences.push({ tag, startIndex: match.index, endIndex: match.index + match[0].length });
  }
  return occurrences;
}

/** Returns the tags of a term that consists only of keywords (서보모터), otherwise an empty array. */
export function translateTerm(term: string): string[] {
  const keywords = findKeywords(term);
  const coveredLength = keywords.reduce(
    (length, { startIndex, endIndex }) => length + endIndex - startIndex,
    0,
  );
  return coveredLength === term.length ? keywords.map(({ tag }) => tag) : [];
}
