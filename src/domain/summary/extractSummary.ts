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

function terminateSentence(text: string): string {
  return /[.!。！…]$/.test(text) ? text : `${text}.`;
}

function formatKeyPoint({ sourceKey, text }: Sentence): ExtractedItem {
  return { sourceKey, text: truncateText(text) };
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
    keyPoints: selectKeyPoints(statements.filter((sentence) => sentence !== introduction)).map(
      formatKeyPoint,
    ),
    followUps: sentences.filter(({ kind }) => kind === 'followUp').map(formatFollowUp),
  };
}
