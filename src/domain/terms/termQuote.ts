import type { Language } from '../language/language';
import type { TermEvidence } from './visitTerm';

type Quote = Pick<TermEvidence, 'language' | 'sentence' | 'startIndex' | 'endIndex'>;
export type QuoteParts = [prefix: string, words: string, suffix: string];

/** Characters kept on each side of a term. An unpunctuated transcript is one long sentence. */
const MAX_CONTEXT_LENGTHS: Readonly<Record<Language, number>> = { zh: 20, ja: 24, ko: 30, en: 60 };
const CLAUSE_BOUNDARY_PATTERN = /[，、；。]|[,;]\s/;

export function splitQuote({ sentence, startIndex, endIndex }: Quote): QuoteParts {
  return [
    sentence.slice(0, startIndex),
    sentence.slice(startIndex, endIndex),
    sentence.slice(endIndex),
  ];
}

/** Like splitQuote, but limited to the clause that contains the term's words. */
export function splitQuoteClause(quote: Quote): QuoteParts {
  const [prefix, words, suffix] = splitQuote(quote);
  return [
    prefix.split(CLAUSE_BOUNDARY_PATTERN).at(-1) ?? '',
    words,
    suffix.split(CLAUSE_BOUNDARY_PATTERN)[0] ?? '',
  ];
}

export function truncateQuote(quote: Quote): Quote {
  const maxLength = MAX_CONTEXT_LENGTHS[quote.language];
  const [rawPrefix, words, rawSuffix] = splitQuote(quote);
  const prefix =
    rawPrefix.length > maxLength
      ? `…${Array.from(rawPrefix).slice(-maxLength).join('')}`
      : rawPrefix.trimStart();
  const suffix =
    rawSuffix.trimEnd().length > maxLength
      ? `${Array.from(rawSuffix).slice(0, maxLength).join('')}…`
      : rawSuffix.trimEnd();
  return {
    language: quote.language,
    sentence: prefix + words + suffix,
    startIndex: prefix.length,
    endIndex: prefix.length + words.length,
  };
}
