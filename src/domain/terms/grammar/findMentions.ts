import type { Language } from '../../language/language';
import type { TermValue } from '../term';
import { getCueGrammar } from './cueGrammar';
import type { Span, Token } from './patterns';
import { type ScannedQuantity, scanQuantities } from './scanQuantities';

/** A quantity, or a phrase that is a term by itself: an incoterm, a certification, "no minimum". */
export type Mention = ScannedQuantity | Token<TermValue>;

/** Replaces each of the ordered, non-overlapping `spans` of `text`. */
export function replaceSpans<Item extends Span>(
  text: string,
  spans: readonly Item[],
  getReplacement: (span: Item) => string,
): string {
  const parts = spans.map(
    (span, index) =>
      text.slice(spans[index - 1]?.endIndex ?? 0, span.startIndex) + getReplacement(span),
  );
  return parts.join('') + text.slice(spans.at(-1)?.endIndex ?? 0);
}

/** Returns the mentions of `text`, a result of normalizeSpeech, in order and without overlap. */
export function findMentions(text: string, language: Language): Mention[] {
  const fixedTerms = getCueGrammar(language).fixedTerms.findAllTokens(text);
  const remainingText = replaceSpans(text, fixedTerms, (term) =>
    '_'.repeat(term.endIndex - term.startIndex),
  );
  return [...fixedTerms, ...scanQuantities(remainingText, language)].sort(
    (first, second) => first.startIndex - second.startIndex,
  );
}
