import hashText from '@emotion/hash';

import examplePack from '../../examples/shanghai-automation-2027.json';
import type { Language } from '../../src/domain/language/language';
import { MS_PER_MINUTE } from '../../src/domain/time/time';
import { ANSWER_TOPICS } from '../fakes/supplierAnswers';
import {
  describeOffer,
  type Offer,
  PRODUCTS_BY_CATEGORY,
  VISIT_NOTES,
} from './referenceTripAnswers';

const VISIT_COUNT = 45;
const DAILY_VISIT_COUNT = 15;
const FIRST_VISIT_TIME = '2027-03-16T09:30:00+08:00';
const DAY_DURATION_MS = 24 * 60 * MS_PER_MINUTE;
const VISIT_INTERVAL_MS = 29 * MS_PER_MINUTE;
/** Spreads the visits over every hall and category of the example pack. */
const EXHIBITOR_STRIDE = 6.4;
const QUICK_VISIT_INDEXES = [11, 34];
/** Maps the index of a repeat visit to the index of the first visit to its exhibitor. */
const REPEATED_VISIT_INDEXES: Readonly<Record<number, number>> = { 43: 12, 44: 18 };
const LANGUAGES_BY_COUNTRY: Readonly<Record<string, Language>> = {
  China: 'zh',
  Japan: 'ja',
  'South Korea': 'ko',
};

export type VisitPlan = ReturnType<typeof planVisit>;

/** Returns a pseudorandom option that depends only on `visitIndex` and `options`. */
function pickOption<Option>(visitIndex: number, options: readonly [Option, ...Option[]]): Option {
  const hash = parseInt(hashText(JSON.stringify([visitIndex, options])), 36);
  return options[hash % options.length] ?? options[0];
}

function getVisitExhibitor(visitIndex: number) {
  const packIndex = Math.floor(
    (REPEATED_VISIT_INDEXES[visitIndex] ?? visitIndex) * EXHIBITOR_STRIDE,
  );
  const exhibitor = examplePack.exhibitors[packIndex];
  if (!exhibitor) throw new RangeError(`The example pack has no exhibitor at index ${packIndex}`);
  return exhibitor;
}

function planOffer(visitIndex: number, category = ''): Offer {
  const product = PRODUCTS_BY_CATEGORY[category];
  if (!product) throw new RangeError(`PRODUCTS_BY_CATEGORY has no category "${category}"`);
  return {
    product,
    priceYuan: Math.round(
      product.basePriceYuan * pickOption(visitIndex, [0.8, 0.9, 0.95, 1, 1.1, 1.2, 1.3]),
    ),
    moq: product.baseMoq * pickOption(visitIndex, [1, 2, 5]),
    leadTimeWeeks: pickOption(visitIndex, [2, 3, 4, 6, 8]),
    certification: pickOption(visitIndex, ['UL', 'RoHS', 'KC']),
    warrantyMonths: pickOption(visitIndex, [12, 18, 24]),
    isQuotedInDollars: visitIndex % 4 === 2,
    promisesDatasheet: visitIndex % 3 === 0,
  };
}

function planVisit(visitIndex: number) {
  const exhibitor = getVisitExhibitor(visitIndex);
  const isQuickVisit = QUICK_VISIT_INDEXES.includes(visitIndex);
  const answers = describeOffer(planOffer(visitIndex, exhibitor.categories[0]));
  const answerCount = isQuickVisit ? 0 : pickOption(visitIndex, [1, 2, 3, 4, 4, 5, 5, 5]);
  return {
    exhibitor: isQuickVisit ? null : exhibitor,
    language: LANGUAGES_BY_COUNTRY[exhibitor.country] ?? 'en',
    startedAt:
      Date.parse(FIRST_VISIT_TIME) +
      Math.floor(visitIndex / DAILY_VISIT_COUNT) * DAY_DURATION_MS +
      (visitIndex % DAILY_VISIT_COUNT) * VISIT_INTERVAL_MS,
    durationMs: (answerCount * 4 + 3.5) * MS_PER_MINUTE,
    answers: ANSWER_TOPICS.slice(0, answerCount).map((topic) => ({ topic, texts: answers[topic] })),
    notes: pickOption<(typeof VISIT_NOTES)[number]>(visitIndex, VISIT_NOTES),
    rating:
      answerCount < 2 ? null : Math.min(answerCount, pickOption(visitIndex, [2, 3, 3, 3, 4, 5])),
    hasConfirmedTerms: visitIndex % 5 !== 3,
    followUpChanges: {
      isEdited: true,
      isDone: visitIndex % 9 === 6,
      dueDate: pickOption(visitIndex, [
        '2027-03-19',
        '2027-03-23',
        '2027-03-26',
        '2027-04-02',
        null,
      ]),
    },
  };
}

/** Returns the visits in chronological order. */
export function planReferenceTrip(): VisitPlan[] {
  return Array.from({ length: VISIT_COUNT }, (_, index) => planVisit(index));
}
