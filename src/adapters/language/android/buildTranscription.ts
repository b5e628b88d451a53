import type { ExpoSpeechRecognitionResult } from 'expo-speech-recognition';

import type { Transcription } from '../../../domain/clip/clip';
import type { Language } from '../../../domain/language/language';

/** Returns segments only when every utterance has word timing, which needs Android 14. */
export function buildTranscription(
  utterances: readonly ExpoSpeechRecognitionResult[],
  language: Language,
  durationMs: number,
): Transcription {
  const separator = language === 'zh' || language === 'ja' ? '' : ' ';
  const text = utterances.map(({ transcript }) => transcript.trim()).join(separator);
  const segments = utterances.flatMap(({ transcript, segments: [firstWord] }, index) => {
    if (!firstWord) return [];
    // Android reports when a word starts, but not when it ends.
    const endMs = utterances[index + 1]?.segments[0]?.startTimeMillis ?? durationMs;
    return { text: transcript.trim(), startMs: firstWord.startTimeMillis, endMs };
  });
  return { text, segments: segments.length === utterances.length ? segments : [] };
}
