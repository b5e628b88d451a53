import type { TermKind } from '../term';
import type { Dimension } from './quantityVocabulary';

/** What a keyword says that nearby values are about, in order of matching precedence. */
export const TOPICS = [
  /** A phrase that contains a keyword without introducing its topic: "including shipping". */
  'neutral',
  /** Ends the preceding topic without a value: "samples are free". */
  'waived',
  'otherFigure',
  'otherCost',
  'otherDuration',
  'otherCount',
  'otherPercent',
  'moq',
  'tooling',
  'sample',
  'deposit',
  'warranty',
  'leadTime',
  'price',
  'production',
  'payment',
  'fee',
] as const;
export type Topic = (typeof TOPICS)[number];

type KindsByDimension = Readonly<Partial<Record<Dimension, TermKind | null>>>;

const TOPIC_KINDS: Readonly<Record<Topic, KindsByDimension>> = {
  neutral: {},
  waived: {},
  otherFigure: {
    money: null,
    duration: null,
    percent: null,
    pieces: null,
    measure: null,
    number: null,
  },
  otherCost: { money: null, duration: null, percent: null, number: null },
  otherDuration: { duration: null, number: null },
  otherCount: { pieces: null, number: null },
  otherPercent: { percent: null },
  moq: { pieces: 'moq', number: 'moq', money: null },
  tooling: { money: 'toolingCost', number: 'toolingCost', duration: null, percent: null },
  sample: { money: 'sampleCost', number: 'sampleCost', duration: null, pieces: null },
  deposit: { percent: 'deposit', number: 'deposit', money: 'deposit' },
  warranty: { duration: 'warranty', money: null },
  leadTime: { duration: 'leadTime', number: null },
  price: { money: 'unitPrice', number: 'unitPrice', percent: null },
  production: { money: 'unitPrice', duration: 'leadTime' },
  payment: { percent: 'deposit', duration: null, number: null },
  fee: { money: null, number: null, percent: null },
};

/** Returns null when the value is not a term, and undefined when `topic` does not apply to it. */
export function getTopicKind(topic: Topic, dimension: Dimension): TermKind | null | undefined {
  return TOPIC_KINDS[topic][dimension];
}

export function canDescribeDimension(topic: Topic, dimension: Dimension): boolean {
  return dimension in TOPIC_KINDS[topic];
}

/** A more specific keyword overrides these: "sample price", "the price is $900 for the mold". */
export function isGenericTopic(topic: Topic): boolean {
  return ['price', 'leadTime', 'production', 'payment', 'fee'].includes(topic);
}
