import { splitSentences } from '../summary/splitSentences';
import type { Clip, TranscriptSegment } from './clip';

/** Recognizers differ in whether their segments include spaces and punctuation. */
const UNSPOKEN_CHARACTER_PATTERN = /[\s.,!?。、，！？]/g;

export interface TimedSentence {
  readonly text: string;
  readonly startMs: number;
}

function countSpokenCharacters(text: string): number {
  return text.replace(UNSPOKEN_CHARACTER_PATTERN, '').length;
}

/** Returns one slice for each sentence. The slices concatenate to `transcript`. */
function sliceSentences(transcript: string): string[] {
  let searchIndex = 0;
  const startIndexes = splitSentences(transcript).map((sentence) => {
    const startIndex = transcript.indexOf(sentence, searchIndex);
    searchIndex = startIndex + sentence.length;
    return startIndex;
  });
  const boundaries = [0, ...startIndexes.slice(1)];
  return boundaries.map((startIndex, index) => transcript.slice(startIndex, boundaries[index + 1]));
}

function interpolateCharacterTimes({ text, startMs, endMs }: TranscriptSegment): number[] {
  const length = countSpokenCharacters(text);
  return Array.from({ length }, (_, index) => startMs + ((endMs - startMs) * index) / length);
}

/**
 * Maps each sentence to the time at the same relative character offset in `segments`. The time is
 * an estimate inside a segment, after an edit, and when the recognizer reported no timing.
 */
export function getTimedSentences({
  transcript,
  segments,
  durationMs,
}: Pick<Clip, 'transcript' | 'segments' | 'durationMs'>): TimedSentence[] {
  const characterTimes =
    segments.length > 0
      ? segments.flatMap(interpolateCharacterTimes)
      : interpolateCharacterTimes({ text: transcript, startMs: 0, endMs: durationMs });
  const scale = characterTimes.length / Math.max(countSpokenCharacters(transcript), 1);

  let characterOffset = 0;
  return sliceSentences(transcript).map((text) => {
    const timeIndex = Math.min(Math.floor(characterOffset * scale), characterTimes.length - 1);
    characterOffset += countSpokenCharacters(text);
    return { text, startMs: Math.min(Math.round(characterTimes[timeIndex] ?? 0), durationMs) };
  });
}
