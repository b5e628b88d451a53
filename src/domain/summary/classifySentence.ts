import {
  COMMITMENT_VOCABULARY,
  compileVocabulary,
  INTRODUCTION_VOCABULARY,
  NEGATION_VOCABULARY,
  REMINDER_VOCABULARY,
  SMALL_TALK_VOCABULARY,
  SUMMARY_TOPICS,
  type SummaryTopic,
  TOPIC_VOCABULARY,
} from './summaryVocabulary';

type SentenceKind = 'followUp' | 'question' | 'introduction' | 'smallTalk' | 'statement';

export interface SentenceClassification {
  readonly kind: SentenceKind;
  readonly topics: readonly SummaryTopic[];
  readonly hasNumber: boolean;
}

const TOPIC_PATTERNS = SUMMARY_TOPICS.map((topic) => ({
  topic,
  pattern: compileVocabulary(TOPIC_VOCABULARY[topic]),
}));
const COMMITMENT_PATTERN = compileVocabulary(COMMITMENT_VOCABULARY);
const INTRODUCTION_PATTERN = compileVocabulary(INTRODUCTION_VOCABULARY);
const NEGATION_PATTERN = compileVocabulary(NEGATION_VOCABULARY);
const REMINDER_PATTERN = compileVocabulary(REMINDER_VOCABULARY);
const SMALL_TALK_PATTERN = compileVocabulary(SMALL_TALK_VOCABULARY);

function isFollowUp(text: string, isUserAuthored: boolean): boolean {
  if (NEGATION_PATTERN.test(text)) return false;
  return COMMITMENT_PATTERN.test(text) || (isUserAuthored && REMINDER_PATTERN.test(text));
}

/** `isUserAuthored` is true for notes and memos, where an imperative is a reminder. */
export function classifySentence(text: string, isUserAuthored: boolean): SentenceClassification {
  const topics = TOPIC_PATTERNS.filter(({ pattern }) => pattern.test(text)).map(
    ({ topic }) => topic,
  );
  const hasNumber = /\d/.test(text);

  function getKind(): SentenceKind {
    if (isFollowUp(text, isUserAuthored)) return 'followUp';
    if (/[?？]$/.test(text)) return 'question';
    if (topics.length > 0) return 'statement';
    if (INTRODUCTION_PATTERN.test(text)) return 'introduction';
    return !hasNumber && SMALL_TALK_PATTERN.test(text) ? 'smallTalk' : 'statement';
  }

  return { kind: getKind(), topics, hasNumber };
}
