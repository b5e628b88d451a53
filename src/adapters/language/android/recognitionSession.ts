import type {
  AudioSourceOptions,
  ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionResult,
} from 'expo-speech-recognition';

import { LanguageError, type LanguageErrorCode } from '../../../domain/language/LanguageError';

export type Recognizer = typeof ExpoSpeechRecognitionModule;

/** SpeechRecognizer.ERROR_LANGUAGE_UNAVAILABLE: supported, but not downloaded. */
const ERROR_LANGUAGE_UNAVAILABLE = 13;

interface SessionRequest {
  readonly locale: string;
  readonly audioSource: AudioSourceOptions;
  readonly signal?: AbortSignal;
}

/** Returns null for the errors with which the recognizer reports silence. */
function mapErrorCode({ error, code }: ExpoSpeechRecognitionErrorEvent): LanguageErrorCode | null {
  switch (error) {
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'language-not-supported':
      return code === ERROR_LANGUAGE_UNAVAILABLE ? 'modelMissing' : 'unsupported';
    case 'not-allowed':
    case 'service-not-allowed':
      return 'denied';
    default:
      return 'failed';
  }
}

/**
 * Recognizes one file on the device and returns its utterances. Settles only when the native
 * session has ended, also after an abort, so that the next session can start.
 */
export async function runRecognitionSession(
  recognizer: Recognizer,
  { locale, audioSource, signal }: SessionRequest,
): Promise<ExpoSpeechRecognitionResult[]> {
  if (signal?.aborted) throw new LanguageError('cancelled', 'signal was aborted before the start');

  const utterances: ExpoSpeechRecognitionResult[] = [];
  let partialResult: ExpoSpeechRecognitionResult | undefined;
  let failure: LanguageError | undefined;
  let hasStarted = false;

  /** A short word can yield an empty final result, or none, after a correct partial result. */
  function appendUtterance(finalResult?: ExpoSpeechRecognitionResult) {
    const result = [finalResult, partialResult].find((candidate) => candidate?.transcript.trim());
    if (result) utterances.push(result);
    partialResult = undefined;
  }

  const abortSession = () => recognizer.abort();
  signal?.addEventListener('abort', abortSession);
  const subscriptions = [
    recognizer.addListener('audiostart', () => {
      hasStarted = true;
    }),
    recognizer.addListener('result', ({ isFinal, results: [result] }) => {
      if (isFinal) appendUtterance(result);
      else partialResult = result;
    }),
    recognizer.addListener('nomatch', () => appendUtterance()),
    recognizer.addListener('error', (event) => {
      if (event.error === 'aborted') return;
      hasStarted = true;
      const code = mapErrorCode(event);
      if (code)
        failure ??= new LanguageError(code, `Recognizer error ${event.error}, code ${event.code}`);
    }),
  ];

  try {
    await new Promise<void>((resolve) => {
      subscriptions.push(
        // The previous session can emit a second `end`, which precedes this session's events.
        recognizer.addListener('end', () => {
          if (hasStarted) resolve();
        }),
      );
      recognizer.start({
        lang: locale,
        audioSource,
        requiresOnDeviceRecognition: true,
        addsPunctuation: true,
        interimResults: true,
        maxAlternatives: 1,
      });
    });
  } finally {
    signal?.removeEventListener('abort', abortSession);
    for (const subscription of subscriptions) subscription.remove();
  }
  if (failure) throw failure;
  appendUtterance();
  return utterances;
}
