import type { Language } from '../../language/language';
import type { TermValue } from '../term';
import { type CueGrammar, getCueGrammar } from './cueGrammar';
import { findMentions, type Mention, replaceSpans } from './findMentions';
import { normalizeSpeech } from './normalizeSpeech';
import { matchAt, type Token } from './patterns';
import type { ScannedQuantity } from './scanQuantities';

interface MaskedMention {
  /** The index of the mention's placeholder in the masked text. */
  readonly maskIndex: number;
}
export type MaskedQuantity = ScannedQuantity & MaskedMention;
export type MaskedTerm = Token<TermValue> & MaskedMention;

export interface MaskedText {
  readonly text: string;
  readonly grammar: CueGrammar;
  readonly quantities: readonly MaskedQuantity[];
  readonly fixedTerms: readonly MaskedTerm[];
}

const PLACEHOLDERS = {
  money: 'M',
  duration: 'D',
  percent: 'P',
  pieces: 'C',
  measure: 'X',
  number: 'N',
};
const ABBREVIATION_PERIOD = /\.(?<=\b(?:min|approx|incl?|excl?|ca|qty|est|abt|dep)\.)/g;

function getPlaceholder(mention: Mention): string {
  if ('value' in mention) {
    if (mention.value.kind === 'moq') return 'Z';
    return mention.value.kind === 'incoterm' ? 'I' : 'K';
  }
  if (mention.dimension === 'pieces' && mention.max === 1) return mention.unit === null ? 'U' : 'B';
  return PLACEHOLDERS[mention.dimension];
}

function normalizePunctuation(text: string, grammar: CueGrammar): string {
  return text
    .replace(ABBREVIATION_PERIOD, ' ')
    .replace(/[，、;|…]|\.{2,}|-{2,}/g, ',')
    .replace(/[。!\n]/g, '.')
    .replace(/[-:=~*"“”()[\]「」【】 ]+/g, ' ')
    .replace(grammar.clauseEnding, '$&,')
    .replace(/(?<![a-z]) | (?![a-z])/g, '')
    .replace(/[,.?]{2,}/g, (marks) => ['?', '.'].find((mark) => marks.includes(mark)) ?? ',')
    .replace(grammar.topicComma, '');
}

/**
 * Reduces `sourceText` to the form that the keyword and context tables match. A clause ends with
 * `,` and a sentence with `.` or `?`, spaces remain only between Latin words, and each mention is
 * one capital letter: M money, D duration, P percent, C pieces, U one piece, B one bulk unit,
 * X measure, N bare number, I incoterm, K certification, Z "no minimum".
 */
export function maskMentions(sourceText: string, language: Language): MaskedText {
  const grammar = getCueGrammar(language);
  const normalizedText = normalizeSpeech(sourceText, language);
  const mentions = findMentions(normalizedText, language);
  const text = normalizePunctuation(
    `\n${replaceSpans(normalizedText, mentions, getPlaceholder)}\n`,
    grammar,
  );
  const maskedMentions = [...text.matchAll(/[A-Z]/g)].flatMap(({ index: maskIndex }, index) => {
    const mention = mentions[index];
    return mention ? [{ ...mention, maskIndex }] : [];
  });
  return {
    text,
    grammar,
    quantities: maskedMentions.filter((mention) => 'dimension' in mention),
    fixedTerms: maskedMentions.filter((mention) => 'value' in mention),
  };
}

export function hasContext(
  { text, grammar }: MaskedText,
  { maskIndex }: MaskedMention,
  name: keyof CueGrammar['contexts'],
): boolean {
  return matchAt(grammar.contexts[name], text, maskIndex) !== null;
}

/** Returns whether the speaker states the mention as a current fact. */
export function isAsserted(masked: MaskedText, mention: MaskedMention): boolean {
  return !hasContext(masked, mention, 'question') && !hasContext(masked, mention, 'unasserted');
}
