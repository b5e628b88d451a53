import { collectSentences, type Sentence, type SummaryInput } from './collectSentences';
import { SUMMARY_TOPICS, type SummaryTopic } from './summaryVocabulary';

export const MAX_KEY_POINT_COUNT = 5;

/** Bounds an item taken from recognizer output that has no punctuation. */
const MAX_ITEM_LENGTH = 280;
/** An unscored statement shorter than this, such as "Yes, of course.", carries no information. */
const MIN_UNSCORED_LENGTH = 20;
const PRIMARY_TOPICS: readonly SummaryTopic[] = ['price', 'moq', 'leadTime'];
const SCORE_WEIGHTS = { primaryTopic: 3, topic: 2, number: 2, userAuthored: 2, answer: 1 };

export interface ExtractedItem {
  readonly sourceKey: string;
  readonly text: string;
}

export interface ExtractedSummary {
  /** The first sentence that says what the company makes. */
  readonly introduction: string | null;
  /** Topics that a statement mentions. An unanswered question contributes none. */
  readonly topics: readonly SummaryTopic[];
  readonly keyPoints: readonly ExtractedItem[];
  readonly followUps: readonly ExtractedItem[];
}

function calculateScore({ topics, hasNumber, isUserAuthored, isAnswer }: Sentence): number {
  return (
    (topics.some((topic) => PRIMARY_TOPICS.includes(topic)) ? SCORE_WEIGHTS.primaryTopic : 0) +
    (topics.length > 0 ? SCORE_WEIGHTS.topic : 0) +
    (hasNumber ? SCORE_WEIGHTS.number : 0) +
    (isUserAuthored ? SCORE_WEIGHTS.userAuthored : 0) +
    (isAnswer ? SCORE_WEIGHTS.answer : 0)
  );
}

/** Truncates at a word boundary, so that a number is never cut into a different number. */
function truncateText(text: string): string {
  if (text.length <= MAX_ITEM_LENGTH) return text;
  const boundaryIndex = text.lastIndexOf(' ', MAX_ITEM_LENGTH);
  return `${text.slice(0, boundaryIndex > 0 ? boundaryIndex : MAX_ITEM_LENGTH)}…`;
}

function terminateSentence(text: string): string {
  return /[.!。！…]$/.test(text) ? text : `${text}.`;
}

function selectKeyPoints(statements: readonly Sentence[]): ExtractedItem[] {
  return statements
    .map((sentence, index) => ({ ...sentence, index, score: calculateScore(sentence) }))
    .filter(({ score, text }) => score > 0 || text.length >= MIN_UNSCORED_LENGTH)
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .slice(0, MAX_KEY_POINT_COUNT)
    .sort((left, right) => left.index - right.index)
    .map(({ sourceKey, text }) => ({ sourceKey, text: truncateText(text) }));
}

/** Quotes speech, so that the counterpart's "I will send" does not read as the user's own task. */
function formatFollowUp({ sourceKey, text, isUserAuthored }: Sentence): ExtractedItem {
  return { sourceKey, text: isUserAuthored ? truncateText(text) : `“${truncateText(text)}”` };
}

/** Selects sentences from the clips and notes. A sentence is used at most once. */
export function extractSummary(input: SummaryInput): ExtractedSummary {
  const sentences = collectSentences(input);
  const statements = sentences.filter(
    ({ kind }) => kind === 'statement' || kind === 'introduction',
  );
  const introduction = statements.find(({ kind }) => kind === 'introduction');
  return {
    introduction: introduction ? terminateSentence(truncateText(introduction.text)) : null,
    topics: SUMMARY_TOPICS.filter((topic) =>
      statements.some(({ topics }) => topics.includes(topic)),
    ),
    keyPoints: selectKeyPoints(statements.filter((sentence) => sentence !== introduction)),
    followUps: sentences.filter(({ kind }) => kind === 'followUp').map(formatFollowUp),
  };
}
