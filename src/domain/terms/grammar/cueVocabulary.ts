import type { ContextPatterns, Pattern } from './patterns';
import type { Topic } from './topics';

type TopicPatterns = Readonly<Partial<Record<Topic, readonly Pattern[]>>>;

/** One language's keywords. Patterns apply to masked text (see maskMentions), except `noMinimum`. */
export interface KeywordVocabulary {
  /** Keywords that describe a later value: "the warranty is two years". */
  readonly leading: TopicPatterns;
  /** Keywords that directly follow their value: "a two-year warranty". */
  readonly trailing: TopicPatterns;
  readonly noMinimum: readonly Pattern[];
  readonly taxIncluded: readonly Pattern[];
  readonly taxExcluded: readonly Pattern[];
  /** Words that end a clause in text with no punctuation. */
  readonly clauseEndings: readonly Pattern[];
  /** Words after which a comma does not end the clause. */
  readonly topicMarkers: readonly Pattern[];
}

/** One language's patterns for the masked text around a value. */
export interface ContextVocabulary {
  readonly question: ContextPatterns;
  /** The value is denied, outdated, requested by the buyer, or another company's. */
  readonly unasserted: ContextPatterns;
  /** The value replaces the preceding one. */
  readonly correction: ContextPatterns;
  /** A rate, a difference, a point in time or a package size, whatever keyword is near. */
  readonly unrelated: ContextPatterns;
  readonly perUnit: ContextPatterns;
  /** The amount may be the total for a number of pieces, unless it is called a price. */
  readonly lotPrice: ContextPatterns;
  /** Wording that marks a price or a lead time when no keyword applies. */
  readonly priceHint: ContextPatterns;
  readonly leadTimeHint: ContextPatterns;
  /** The value is an order quantity on which a price or a lead time depends. */
  readonly orderCondition: ContextPatterns;
  readonly upperBound: ContextPatterns;
  /** The price's quantity break is the next value. */
  readonly breakFollows: ContextPatterns;
  /** The value applies to another variant of the product or order. */
  readonly variant: ContextPatterns;
  /** Function words that show a value to be a complete phrase, and not a noun's modifier. */
  readonly phraseStart: ContextPatterns;
  readonly phraseEnd: ContextPatterns;
  /** The status of an incoterm or a certification, or of a list of them. */
  readonly codeAffirmed: ContextPatterns;
  readonly codeDenied: ContextPatterns;
  readonly certificationPending: ContextPatterns;
}
