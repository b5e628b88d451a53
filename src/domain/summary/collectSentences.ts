import type { Clip } from '../clip/clip';
import {
  getLocalizedText,
  INTERFACE_LANGUAGES,
  type InterfaceLanguage,
} from '../language/language';
import { classifySentence, type SentenceClassification } from './classifySentence';
import { splitSentences } from './splitSentences';

export interface SummaryInput {
  readonly clips: readonly Clip[];
  readonly notes: string;
  readonly language: InterfaceLanguage;
}

export interface Sentence extends SentenceClassification {
  readonly sourceKey: string;
  readonly text: string;
  readonly isUserAuthored: boolean;
  /** True for the sentence of a clip that answers the clip's question most directly. */
  readonly isAnswer: boolean;
}

/** An answer shorter than this that names no topic, such as "About 860.", needs its question. */
const MIN_STANDALONE_LENGTH: Readonly<Record<InterfaceLanguage, number>> = { en: 28, ko: 16 };

function normalizeSentence(text: string): string {
  return text.toLowerCase().replace(/\s|[.!。！]$/g, '');
}

/** Returns an empty string for a Chinese or Japanese transcript that has no translation. */
function getReadableText(clip: Clip, language: InterfaceLanguage): string {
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

function collectClipSentences(clip: Clip, language: InterfaceLanguage): Sentence[] {
  // An index-based key survives a correction of the sentence's text.
  const sentences = splitSentences(getReadableText(clip, language)).map((text, index) =>
    createSentence(text, `${clip.id}:${index}`, clip.kind === 'memo'),
  );
  if (!clip.question) return sentences;

  const standaloneAnswer = sentences.find(
    ({ kind, topics, text }) =>
      kind === 'introduction' ||
      (kind === 'statement' &&
        (topics.length > 0 || text.length >= MIN_STANDALONE_LENGTH[language])),
  );
  const statements = sentences.filter(({ kind }) => kind === 'statement');
  const answer = standaloneAnswer ?? statements.find(({ hasNumber }) => hasNumber) ?? statements[0];
  const prefix = standaloneAnswer ? '' : `${getLocalizedText(clip.question.text, language)} `;
  return sentences.map((sentence) =>
    sentence === answer ? { ...sentence, text: prefix + sentence.text, isAnswer: true } : sentence,
  );
}

/** Returns the distinct sentences of the clips in recording order, then those of the notes. */
export function collectSentences({ clips, notes, language }: SummaryInput): Sentence[] {
  const clipSentences = clips.flatMap((clip) => collectClipSentences(clip, language));
  // A content-based key survives the insertion of a line above the sentence.
  const noteSentences = splitSentences(notes).map((text) =>
    createSentence(text, `notes:${normalizeSentence(text)}`, true),
  );

  const sentencesByText = new Map<string, Sentence>();
  for (const sentence of [...clipSentences, ...noteSentences]) {
    const normalizedText = normalizeSentence(sentence.text);
    if (!sentencesByText.has(normalizedText)) sentencesByText.set(normalizedText, sentence);
  }
  return [...sentencesByText.values()];
}
