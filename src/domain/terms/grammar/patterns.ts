/**
 * A regular expression source in the notation of the vocabulary tables:
 * - a space is an optional space or hyphen, so it must not appear in a character class;
 * - groups do not capture;
 * - `<8>` is up to 8 characters of one clause with no value among them, and `<<8>>` allows values;
 * - a match never starts or ends inside a Latin word.
 */
export type Pattern = string;

/** The alternatives that may directly precede or follow a value. Either side is sufficient. */
export interface ContextPatterns {
  readonly before?: readonly Pattern[];
  readonly after?: readonly Pattern[];
}

export interface Span {
  /** UTF-16 offsets; `endIndex` is exclusive. */
  readonly startIndex: number;
  readonly endIndex: number;
}

export type LexiconEntry<Value> = readonly [Pattern, Value];

export interface Token<Value> extends Span {
  readonly value: Value;
}

export interface Lexicon<Value> {
  /** Returns the token that starts at `index`. */
  readToken(text: string, index: number): Token<Value> | null;
  /** Returns the first token that starts at or after `index`. */
  findToken(text: string, index: number): Token<Value> | null;
  findAllTokens(text: string): Token<Value>[];
}

const WORD_BOUNDARY = '(?!(?<=[a-z])[a-z])';
const NO_MATCH = '(?!)';

export function joinPatterns(patterns: readonly Pattern[] = []): Pattern {
  return patterns.length === 0 ? NO_MATCH : `(${patterns.join('|')})`;
}

function expandNotation(pattern: Pattern): string {
  return pattern
    .replace(/\((?!\?)/g, '(?:')
    .replace(/ /g, '[ -]?')
    .replace(/<<(\d+)>>/g, '[^,.?]{0,$1}')
    .replace(/<(\d+)>/g, `${WORD_BOUNDARY}[^,.?A-Z]{0,$1}${WORD_BOUNDARY}`);
}

function addWordBoundaries(source: string): string {
  return `${WORD_BOUNDARY}(?:${source})${WORD_BOUNDARY}`;
}

function buildSource(patterns?: readonly Pattern[]): string {
  return addWordBoundaries(expandNotation(joinPatterns(patterns)));
}

export function compilePatterns(patterns: readonly Pattern[], flags = 'y'): RegExp {
  return new RegExp(buildSource(patterns), flags);
}

/** Returns a sticky expression to apply at the index of a value's one-character placeholder. */
export function compileContext({ before, after }: ContextPatterns): RegExp {
  return new RegExp(`(?<=${buildSource(before)})|.${buildSource(after)}`, 'y');
}

/** Runs a sticky or global `expression` from `index`. */
export function matchAt(expression: RegExp, text: string, index: number): RegExpExecArray | null {
  expression.lastIndex = index;
  return expression.exec(text);
}

/** Where several entries match at one index, the first entry takes precedence. */
export function createLexicon<Value>(entries: readonly LexiconEntry<Value>[]): Lexicon<Value> {
  const source = addWordBoundaries(
    entries.map(([pattern]) => `(${expandNotation(pattern)})`).join('|'),
  );
  const stickyExpression = new RegExp(source, 'y');
  const globalExpression = new RegExp(source, 'g');

  function createToken(match: RegExpExecArray | null): Token<Value> | null {
    const entry = match && entries.find((_, index) => match[index + 1] !== undefined);
    if (!entry) return null;
    return { value: entry[1], startIndex: match.index, endIndex: match.index + match[0].length };
  }

  const findToken = (text: string, index: number) =>
    createToken(matchAt(globalExpression, text, index));

  return {
    readToken: (text, index) => createToken(matchAt(stickyExpression, text, index)),
    findToken,
    findAllTokens(text) {
      const tokens: Token<Value>[] = [];
      for (let token = findToken(text, 0); token; token = findToken(text, token.endIndex))
        tokens.push(token);
      return tokens;
    },
  };
}
