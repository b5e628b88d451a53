import type { Sentence } from './collectSentences';
import type { SummaryTopic } from './summaryVocabulary';

export const MAX_KEY_POINT_COUNT = 5;

/** Each gets a key point before any other sentence is considered. */
const PRIMARY_TOPICS: readonly SummaryTopic[] = ['price', 'moq', 'leadTime', 'certification'];
const SCORE_WEIGHTS = { topic: 2, number: 2, userAuthored: 2, answer: 1 };
/** An unscored statement shorter than this, such as "Yes, of course.", carries no information. */
const MIN_UNSCORED_LENGTH = 20;

function calculateScore({ topics, hasNumber, isUserAuthored, isAnswer }: Sentence): number {
  return (
    (topics.length > 0 ? SCORE_WEIGHTS.topic : 0) +
    (hasNumber ? SCORE_WEIGHTS.number : 0) +
    (isUserAuthored ? SCORE_WEIGHTS.userAuthored : 0) +
    (isAnswer ? SCORE_WEIGHTS.answer : 0)
  );
}

/** Returns the most informative of `statements`, in their original order. */
export function selectKeyPoints(statements: readonly Sentence[]): Sentence[] {
  const ranked = statements
    .map((sentence, index) => ({ ...sentence, index, score: calculateScore(sentence) }))
    .filter(({ score, text }) => score > 0 || text.length >= MIN_UNSCORED_LENGTH)
    .sort((left, right) => right.score - left.score || left.index - right.index);
  const bestByTopic = PRIMARY_TOPICS.flatMap(
    (topic) => ranked.find(({ topics }) => topics.includes(topic)) ?? [],
  );
  return [...new Set([...bestByTopic, ...ranked])]
    .slice(0, MAX_KEY_POINT_COUNT)
    .sort((left, right) => left.index - right.index);
}
