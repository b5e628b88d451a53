import { parseDeadline } from '../followUp/parseDeadline';
import { rewriteAsTask } from '../followUp/rewriteAsTask';
import type { CollectedTerm } from '../terms/collectTerms';
import type { Term } from '../terms/visitTerm';
import { getLocalDate, type IsoDate, type Timestamp } from '../time/time';
import { collectSentences, type Sentence, type SummaryInput } from './collectSentences';
import { findHeadlineSentences, groupHeadlineTerms } from './headlineTerms';
import { isTermRestatement } from './isTermRestatement';
import { removeSpeaker } from './removeSpeaker';
import { selectKeyPoints } from './selectKeyPoints';

/** Bounds an item taken from recognizer output that has no punctuation. */
const MAX_ITEM_LENGTH = 280;

interface ExtractionInput extends SummaryInput {
  /** The time from which a deadline in the notes is counted. */
  readonly generatedAt: Timestamp;
  readonly utcOffsetMinutes: number;
  readonly terms?: readonly Term[];
  /** Terms that the user deleted, which must not return as a sentence. */
  readonly deletedTerms?: readonly CollectedTerm[];
  /** Key points that the user edited or deleted, whose sentences must not move into the text. */
  readonly reservedSourceKeys?: readonly string[];
}

export interface ExtractedItem {
  readonly sourceKey: string;
  readonly text: string;
}

export interface ExtractedFollowUp extends ExtractedItem {
  readonly dueDate: IsoDate | null;
}

export interface ExtractedSummary {
  /** The first sentence that says what the company makes. */
  readonly introduction: string | null;
  /** The first informative statement of a visit that has no introduction and no headline term. */
  readonly remark: string | null;
  readonly keyPoints: readonly ExtractedItem[];
  readonly followUps: readonly ExtractedFollowUp[];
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
  const prose = /[.!。！…]$/.test(text) ? text : `${text}.`;
  const isSpokenIntroduction = sentence.kind === 'introduction' && !sentence.isUserAuthored;
  return (isSpokenIntroduction ? removeSpeaker(prose) : null) ?? quoteSpeech(prose, sentence);
}

function formatKeyPoint({ sourceKey, text }: Sentence): ExtractedItem {
  return { sourceKey, text: truncateText(text) };
}

function formatFollowUp(sentence: Sentence, referenceDate: IsoDate): ExtractedFollowUp {
  const text = truncateText(sentence.text);
  const deadline = parseDeadline(text, referenceDate);
  const task = sentence.isUserAuthored
    ? null
    : rewriteAsTask(text.replace(deadline?.phrase ?? '', ''));
  return {
    sourceKey: sentence.sourceKey,
    text: task ?? quoteSpeech(text, sentence),
    dueDate: deadline?.dueDate ?? null,
  };
}

/** Notes have their own section, so one with no topic or number is used only when nothing else is. */
function selectDistinctKeyPoints(statements: readonly Sentence[]): Sentence[] {
  const keyPoints = selectKeyPoints(
    statements.filter(
      ({ spokenAt, topics, hasNumber }) => spokenAt !== undefined || topics.length > 0 || hasNumber,
    ),
  );
  return keyPoints.length > 0 ? keyPoints : selectKeyPoints(statements);
}

/** Selects sentences from the clips, turns and notes. A sentence is used at most once. */
export function extractSummary({
  terms = [],
  deletedTerms = [],
  reservedSourceKeys = [],
  generatedAt,
  utcOffsetMinutes,
  ...input
}: ExtractionInput): ExtractedSummary {
  const sentences = collectSentences(input);
  const statements = sentences.filter(
    ({ kind }) => kind === 'statement' || kind === 'introduction',
  );
  const headlineSentences = new Set(
    [terms, deletedTerms].flatMap((group) =>
      findHeadlineSentences(statements, group, input.language),
    ),
  );
  const details = statements.filter(
    (statement) =>
      !headlineSentences.has(statement) &&
      !isTermRestatement(statement, [...terms, ...deletedTerms]),
  );
  const textCandidates = details.filter(({ sourceKey }) => !reservedSourceKeys.includes(sourceKey));
  const introduction = textCandidates.find(({ kind }) => kind === 'introduction');
  const needsRemark = !introduction && groupHeadlineTerms(terms).length === 0;
  const remark = needsRemark ? selectKeyPoints(textCandidates)[0] : undefined;
  return {
    introduction: introduction ? formatProse(introduction) : null,
    remark: remark ? formatProse(remark) : null,
    keyPoints: selectDistinctKeyPoints(
      details.filter((detail) => detail !== introduction && detail.sourceKey !== remark?.sourceKey),
    ).map(formatKeyPoint),
    followUps: sentences
      .filter(({ kind }) => kind === 'followUp')
      .map((sentence) =>
        formatFollowUp(sentence, getLocalDate(sentence.spokenAt ?? generatedAt, utcOffsetMinutes)),
      ),
  };
}
