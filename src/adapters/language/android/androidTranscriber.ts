import {
  BYTES_PER_SAMPLE,
  calculateDurationMs,
  decodeSampleRate,
  WAV_HEADER_BYTE_COUNT,
} from '../../../domain/audio/wav';
import type { Transcription } from '../../../domain/clip/clip';
import type { Language } from '../../../domain/language/language';
import { LanguageError } from '../../../domain/language/LanguageError';
import { MS_PER_SECOND } from '../../../domain/time/time';
import type { Transcriber } from '../../../platform/Transcriber';
import { callLanguageModule } from '../callLanguageModule';
import { runCancellableRequest } from '../runCancellableRequest';
import { SPEECH_LANGUAGE_TAGS } from '../speechLanguageTags';
import { buildTranscription } from './buildTranscription';
import { type Recognizer, runRecognitionSession } from './recognitionSession';

/** The tag under which Google's recognizer lists Mandarin. */
const MANDARIN_LOCALE = 'cmn-Hans-CN';

/** expo-speech-recognition waits `chunkDelayMillis` for every 4,192 bytes. */
const CHUNK_SAMPLE_COUNT = 4192 / BYTES_PER_SAMPLE;
const MAX_SHORT_AUDIO_MS = 15 * MS_PER_SECOND;
const SHORT_AUDIO_SPEED_FACTOR = 4;

export interface WavFileInfo {
  readonly header: Uint8Array;
  readonly byteCount: number;
}

interface SpeechModel {
  readonly locale: string;
  readonly status: 'installed' | 'missing';
}

/**
 * A recognizer that falls behind its input can drop audio, so only short audio, such as an
 * interpreter turn, is streamed faster than real time.
 */
function calculateChunkDelayMs(sampleRate: number, durationMs: number): number {
  const speedFactor = durationMs <= MAX_SHORT_AUDIO_MS ? SHORT_AUDIO_SPEED_FACTOR : 1;
  return calculateDurationMs(sampleRate * speedFactor, CHUNK_SAMPLE_COUNT);
}

export function createAndroidTranscriber(
  recognizer: Recognizer,
  readWavFileInfo: (audioUri: string) => WavFileInfo,
): Transcriber {
  let pendingLocaleQuery: ReturnType<Recognizer['getSupportedLocales']> | undefined;
  let previousRequest: Promise<unknown> = Promise.resolve();

  async function findModel(language: Language): Promise<SpeechModel | null> {
    // Each query binds a new native recognizer, so concurrent callers share one.
    pendingLocaleQuery ??= recognizer.getSupportedLocales({}).finally(() => {
      pendingLocaleQuery = undefined;
    });
    // Both lists are empty on a phone with no on-device recognizer.
    const { installedLocales, locales } = await pendingLocaleQuery;
    const locale = [...installedLocales, ...locales].find(
      (tag) =>
        tag === SPEECH_LANGUAGE_TAGS[language] || (language === 'zh' && tag === MANDARIN_LOCALE),
    );
    if (!locale) return null;
    return { locale, status: installedLocales.includes(locale) ? 'installed' : 'missing' };
  }

  async function requireModel(language: Language): Promise<SpeechModel> {
    const model = await findModel(language);
    if (!model)
      throw new LanguageError('unsupported', `No on-device recognizer supports ${language}`);
    return model;
  }

  async function transcribeFile(
    uri: string,
    language: Language,
    signal?: AbortSignal,
  ): Promise<Transcription> {
    const { locale, status } = await requireModel(language);
    if (status === 'missing') {
      throw new LanguageError('modelMissing', `The speech model for ${locale} is not installed`);
    }

    // The library's decoder catches only IOException, so it must not receive a malformed file.
    const { header, byteCount } = readWavFileInfo(uri);
    const sampleRate = decodeSampleRate(header);
    if (sampleRate === null) throw new LanguageError('failed', 'The WAV header has no sample rate');
    const sampleCount = (byteCount - WAV_HEADER_BYTE_COUNT) / BYTES_PER_SAMPLE;
    const durationMs = calculateDurationMs(sampleRate, sampleCount);
    if (durationMs === 0) return { text: '', segments: [] };

    const chunkDelayMillis = calculateChunkDelayMs(sampleRate, durationMs);
    const audioSource = { uri, sampleRate, audioChannels: 1, chunkDelayMillis };
    const utterances = await runRecognitionSession(recognizer, { locale, audioSource, signal });
    return buildTranscription(utterances, language, durationMs);
  }

  return {
    transcribe: (audioUri, language, signal) =>
      runCancellableRequest(signal, () => {
        // `start` destroys a running session and events carry no session id, so requests are serial.
        const request = previousRequest.then(() => transcribeFile(audioUri, language, signal));
        previousRequest = Promise.allSettled([request]);
        return request;
      }),

    getModelStatus: (language) =>
      callLanguageModule(async () => (await findModel(language))?.status ?? 'unsupported'),

    downloadModel: (language) =>
      callLanguageModule(async () => {
        const { locale, status } = await requireModel(language);
        if (status === 'missing') await recognizer.androidTriggerOfflineModelDownload({ locale });
      }),
  };
}
