import type { Clip } from '../clip/clip';
import type { TurnContent } from '../interpreter/interpreterTurn';
import {
  getLocalizedText,
  INTERFACE_LANGUAGES,
  type InterfaceLanguage,
} from '../language/language';
import type { Timestamp } from '../time/time';
import { classifySentence, type SentenceClassification } from './classifySentence';
import { splitSentences } from './splitSentences';

export interface SummaryInput {
  readonly clips: readonly Clip[];
  readonly turns?: readonly TurnContent[];
  readonly notes: string;
  readonly language: InterfaceLanguage;
}

export interface Sentence extends SentenceClassification {
  readonly sourceKey: string;
  readonly text: string;
  readonly isUserAuthored: boolean;
  /** Absent for a sentence of the notes. */
  readonly spokenAt?: Timestamp;
  /** True for the sentence of a clip or turn that answers its question most directly. */
  readonly isAnswer: boolean;
}

export const NOTES_SOURCE_ID = 'notes';

/** An answer shorter than this that names no topic, such as "About 860.", needs its question. */
const MIN_STANDALONE_LENGTH: Readonly<Record<InterfaceLanguage, number>> = { en: 28, ko: 16 };

function normalizeSentence(text: string): string {
  return text.toLowerCase().replace(/\s|[.!。！]$/g, '');
}

/** Returns an empty string for a Chinese or Japanese transcript that has no translation. */
function getReadableText(
  clip: Pick<Clip, 'sourceLanguage' | 'transcript' | 'translation'>,
  language: InterfaceLanguage,
): string {
  if (clip.sourceLanguage === language) return clip.transcript;
  const isTranscriptReadable = INTERFACE_LANGUAGES.some((code) => code === clip.sourceLanguage);
  return clip.translation || (isTranscriptReadable ? clip.transcript : '');
}

function createSentence(text: string, sourceKey: string, isUserAuthored: boolean): Sentence {
  return {
    text,
    sourceKey,
    isUserAuthored,
    isAnswer: false,
    ...classifySentence(text, isUserAuthored),
  };
}

function splitSpeech(
  speech: string,
  { id, spokenAt }: Pick<TurnContent, 'id' | 'spokenAt'>,
  isUserAuthored: boolean,
): Sentence[] {
  // An index-based key survives a correction of the sentence's text.
  return splitSentences(speech).map((text, index) => ({
    ...createSentence(text, `${id}:${index}`, isUserAuthored),
    spokenAt,
  }));
}

function markAnswer(
  sentences: Sentence[],
  question: string,
  language: InterfaceLanguage,
): Sentence[] {
  const standaloneAnswer = sentences.find(
    ({ kind, topics, text }) =>
      kind === 'introduction' ||
      (kind === 'statement' &&
        (topics.length > 0 || text.length >= MIN_STANDALONE_LENGTH[language])),
  );
  const statements = sentences.filter(({ kind }) => kind === 'statement');
  const answer = standaloneAnswer ?? statements.find(({ hasNumber }) => hasNumber) ?? statements[0];
  const prefix = standaloneAnswer ? '' : `${question} `;
  return sentences.map((sentence) =>
    sentence === answer ? { ...sentence, text: prefix + sentence.text, isAnswer: true } : sentence,
  );
}

function collectClipSentences(clip: Clip, language: InterfaceLanguage): Sentence[] {
  const sentences = splitSpeech(
    getReadableText(clip, language),
    { id: clip.id, spokenAt: clip.recordedAt },
    clip.kind === 'memo',
  );
  if (!clip.question) return sentences;
  return markAnswer(sentences, getLocalizedText(clip.question.text, language), language);
}

/**
 * The user's turns contribute only follow-ups and the question before an answer, because their
 * statements describe the buyer and would be read as the supplier's.
 */
function collectTurnSentences(
  turns: readonly TurnContent[],
  language: InterfaceLanguage,
): Sentence[] {
  const sentencesByTurn = turns.map((turn) =>
    splitSpeech(
      getReadableText({ ...turn, transcript: turn.original }, language),
      turn,
      turn.side === 'me',
    ),
  );
  return sentencesByTurn
    .flatMap((sentences, index) => {
      const previousSentence = sentencesByTurn[index - 1]?.at(-1);
      return previousSentence?.isUserAuthored && previousSentence.text.endsWith('?')
        ? markAnswer(sentences, previousSentence.text, language)
        : sentences;
    })
    .filter(({ isUserAuthored, kind }) => !isUserAuthored || kind === 'followUp');
}

/** Returns the distinct sentences of the clips, then of the turns, then of the notes. */
export function collectSentences({ clips, turns = [], notes, language }: SummaryInput): Sentence[] {
  const clipSentences = clips.flatMap((clip) => collectClipSentences(clip, language));
  // A content-based key survives the insertion of a line above the sentence.
  const noteSentences = splitSentences(notes).map((text) =>
    createSentence(text, `${NOTES_SOURCE_ID}:${normalizeSentence(text)}`, true),
  );

  const sentencesByText = new Map<string, Sentence>();
  for (const sentence of [
    ...clipSentences,
    ...collectTurnSentences(turns, language),
    ...noteSentences,
  ]) {
    const normalizedText = normalizeSentence(sentence.text);
    if (!sentencesByText.has(normalizedText)) sentencesByText.set(normalizedText, sentence);
  }
  return [...sentencesByText.values()];
}
