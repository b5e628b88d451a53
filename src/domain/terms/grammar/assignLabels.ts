import { hasContext, isAsserted, type MaskedQuantity, type MaskedText } from './maskMentions';
import type { Token } from './patterns';
import { canDescribeDimension, isGenericTopic, type Topic } from './topics';

/** The keyword that describes a quantity. */
interface Label {
  readonly topic: Topic;
  /**
   * `direct`: in the quantity's clause. `distant`: in an earlier clause, with no value yet.
   * `inherited`: it already describes an earlier value.
   */
  readonly relation: 'direct' | 'distant' | 'inherited';
}

export interface LabeledQuantity extends MaskedQuantity {
  readonly label: Label | null;
  readonly isAsserted: boolean;
  /** Whether a function word, a keyword or punctuation is on that side of the quantity. */
  readonly startsPhrase: boolean;
  readonly endsPhrase: boolean;
}

type Keyword = Token<Topic>;

/** These limits keep the work per quantity constant. Distances are in masked characters. */
const MAX_KEYWORD_DISTANCE = 70;
const MAX_KEYWORD_COUNT = 4;
const COMPOUND_GAP = /^(?:[^,.?A-Z]{0,2}|[a-z ]{0,14})$/;
const VALUE_GAP = /^(?:[^,.?A-Z]{0,5}|[a-z' ]{0,18})$/;
/** A keyword applies to the next sentence only if it repeats the question: "Lead time? Two weeks." */
const SENTENCE_BREAK = /[^.]{5}\.|[A-Z].*\./;

/** Returns the leading keywords. In a compound such as "sample price", the first word decides. */
function findKeywords({ text, grammar }: MaskedText): Keyword[] {
  const keywords: Keyword[] = [];
  for (const keyword of grammar.leadingKeywords.findAllTokens(text)) {
    const previous = keywords.at(-1);
    const isCompound =
      previous &&
      ['sample', 'tooling', 'otherCost'].includes(previous.value) &&
      isGenericTopic(keyword.value) &&
      COMPOUND_GAP.test(text.slice(previous.endIndex, keyword.startIndex));
    keywords.push(isCompound ? { ...keyword, value: previous.value } : keyword);
  }
  return keywords;
}

/** Returns whether `keyword` could also introduce the next value, as 质保 does in 30天质保一年. */
function isLeadingKeyword({ text, grammar }: MaskedText, keyword: Keyword): boolean {
  const leadingKeyword = grammar.leadingKeywords.readToken(text, keyword.startIndex);
  return leadingKeyword !== null && leadingKeyword.value !== 'neutral';
}

/** Works from right to left, because a keyword between two values goes to the one that lacks one. */
function findTrailingKeywords(
  masked: MaskedText,
  quantities: readonly MaskedQuantity[],
): Map<MaskedQuantity, Keyword> {
  const keywords = new Map<MaskedQuantity, Keyword>();
  let next: MaskedQuantity | undefined;
  for (const quantity of [...quantities].reverse()) {
    const keyword = masked.grammar.trailingKeywords.readToken(masked.text, quantity.maskIndex + 1);
    if (keyword && canDescribeDimension(keyword.value, quantity.dimension)) {
      const isBalanceNext =
        quantity.dimension === 'percent' && quantity.max + (next?.max ?? NaN) === 100;
      const describesNext =
        next &&
        !keywords.has(next) &&
        !isBalanceNext &&
        (keyword.value !== 'moq' || !hasContext(masked, next, 'perUnit')) &&
        canDescribeDimension(keyword.value, next.dimension) &&
        VALUE_GAP.test(masked.text.slice(keyword.endIndex, next.maskIndex)) &&
        isLeadingKeyword(masked, keyword);
      if (!describesNext) keywords.set(quantity, keyword);
    }
    next = quantity;
  }
  return keywords;
}

function findLeadingLabel(
  text: string,
  quantity: MaskedQuantity,
  precedingKeywords: readonly Keyword[],
  usedKeywords: ReadonlySet<Keyword>,
): (Label & { keyword: Keyword }) | null {
  for (const keyword of precedingKeywords.slice(-MAX_KEYWORD_COUNT).reverse()) {
    const { value: topic, endIndex } = keyword;
    if (topic === 'waived' || quantity.maskIndex - endIndex > MAX_KEYWORD_DISTANCE) return null;
    const gap = text.slice(endIndex, quantity.maskIndex);
    const isApplicable = canDescribeDimension(topic, quantity.dimension);
    if (usedKeywords.has(keyword))
      return isApplicable ? { topic, relation: 'inherited', keyword } : null;
    if (SENTENCE_BREAK.test(gap)) return null;
    if (isApplicable)
      return { topic, relation: /[,.?]./.test(gap) ? 'distant' : 'direct', keyword };
  }
  return null;
}

/** Pairs each of `quantities` with the keyword that describes it, in one pass over the text. */
export function assignLabels(
  masked: MaskedText,
  quantities: readonly MaskedQuantity[],
): LabeledQuantity[] {
  const remainingKeywords = findKeywords(masked).reverse();
  const trailingKeywords = findTrailingKeywords(masked, quantities);
  const precedingKeywords: Keyword[] = [];
  const usedKeywords = new Set<Keyword>();

  function advanceKeywords(maskIndex: number): void {
    for (
      let next = remainingKeywords.at(-1);
      next && next.startIndex < maskIndex;
      next = remainingKeywords.at(-1)
    ) {
      if (next.startIndex >= (precedingKeywords.at(-1)?.endIndex ?? 0))
        precedingKeywords.push(next);
      remainingKeywords.pop();
    }
  }

  function selectLabel(quantity: MaskedQuantity, isStated: boolean): Label | null {
    const leading = findLeadingLabel(masked.text, quantity, precedingKeywords, usedKeywords);
    const trailing = trailingKeywords.get(quantity);
    if (
      trailing &&
      (leading?.relation !== 'direct' ||
        leading.topic === 'payment' ||
        (isGenericTopic(leading.topic) && !isLeadingKeyword(masked, trailing)))
    ) {
      precedingKeywords.push(trailing);
      usedKeywords.add(trailing);
      return { topic: trailing.value, relation: 'direct' };
    }
    // A count or a time can precede the cost: "samples take a week and cost $60".
    const precedesCost =
      (leading?.topic === 'sample' || leading?.topic === 'tooling') &&
      (quantity.dimension === 'pieces' || quantity.dimension === 'duration');
    if (leading && isStated && !precedesCost) usedKeywords.add(leading.keyword);
    return leading;
  }

  return quantities.map((quantity) => {
    advanceKeywords(quantity.maskIndex);
    const followsKeyword = precedingKeywords.at(-1)?.endIndex === quantity.maskIndex;
    const hasTrailingKeyword = trailingKeywords.has(quantity);
    const precedesKeyword = remainingKeywords.at(-1)?.startIndex === quantity.maskIndex + 1;
    const isStated = isAsserted(masked, quantity);
    return {
      ...quantity,
      label: selectLabel(quantity, isStated),
      isAsserted: isStated,
      startsPhrase:
        followsKeyword || hasTrailingKeyword || hasContext(masked, quantity, 'phraseStart'),
      endsPhrase:
        precedesKeyword || hasTrailingKeyword || hasContext(masked, quantity, 'phraseEnd'),
    };
  });
}
