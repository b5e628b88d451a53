import { collectSentences, type Sentence, type SummaryInput } from './collectSentences';
import { selectKeyPoints } from './selectKeyPoints';
import { SUMMARY_TOPICS, type SummaryTopic } from './summaryVocabulary';

/** Bounds an item taken from recognizer output that has no punctuation. */
const MAX_ITEM_LENGTH = 280;

export interface ExtractedItem {
  readonly sourceKey: string;
  readonly text: string;
}

export interface ExtractedSummary {
  /** The first sentence that says what the company makes. */
  readonly introduction: string | null;
  /** The user's first remark. It represents a visit that has no introduction and no topic. */
  readonly remark: string | null;
  /** Topics that a statement mentions. An unanswered question contributes none. */
  readonly topics: readonly SummaryTopic[];
  readonly keyPoints: readonly ExtractedItem[];
  readonly followUps: readonly ExtractedItem[];
}

/** Truncates at a word boundary, so that a number is never cut into a different number. */
function truncateText(text: string): string {
  if (text.length <= MAX_ITEM_LENGTH) return text;
  const boundaryIndex = text.lastIndexOf(' ', MAX_ITEM_LENGTH);
  return `${text.slice(0, boundaryIndex > 0 ? boundaryIndex : MAX_ITEM_LENGTH)}…`;
}

/** Quotes speech, so that the counterpart's "we make" or "I will send" does not read as the user's. */
function quoteSpeech(text: string, { isUserAuthored }: Sentence): string {
  return isUserAuthored ? text : `“${text}”`;
}

function formatProse(sentence: Sentence): string {
  const text = truncateText(sentence.text);
  return quoteSpeech(/[.!。！…]$/.test(text) ? text : `${text}.`, sentence);
}

function formatKeyPoint({ sourceKey, text }: Sentence): ExtractedItem {
  return { sourceKey, text: truncateText(text) };
}

function formatFollowUp(sentence: Sentence): ExtractedItem {
  return {
    sourceKey: sentence.sourceKey,
    text: quoteSpeech(truncateText(sentence.text), sentence),
  };
}

/** Selects sentences from the clips, turns and notes. A sentence is used at most once. */
export function extractSummary(input: SummaryInput): ExtractedSummary {
  const sentences = collectSentences(input);
  const statements = sentences.filter(
    ({ kind }) => kind === 'statement' || kind === 'introduction',
  );
  const introduction = statements.find(({ kind }) => kind === 'introduction');
  const topics = SUMMARY_TOPICS.filter((topic) =>
    statements.some((statement) => statement.topics.includes(topic)),
  );
  const needsRemark = !introduction && topics.length === 0;
  const remark = needsRemark ? statements.find(({ isUserAuthored }) => isUserAuthored) : undefined;
  const details = statements.filter(
    (statement) => statement !== introduction && statement !== remark,
  );
  return {
    introduction: introduction ? formatProse(introduction) : null,
    remark: remark ? formatProse(remark) : null,
    topics,
    keyPoints: selectKeyPoints(details).map(formatKeyPoint),
    followUps: sentences.filter(({ kind }) => kind === 'followUp').map(formatFollowUp),
  };
}
