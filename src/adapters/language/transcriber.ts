import type { OnDeviceLanguageModule } from '../../../modules/on-device-language';
import type { Transcription } from '../../domain/clip/clip';
import type { Language } from '../../domain/language/language';
import { LanguageError } from '../../domain/language/LanguageError';
import type { Transcriber } from '../../platform/Transcriber';
import { callLanguageModule } from './callLanguageModule';

const SPEECH_LANGUAGE_TAGS: Readonly<Record<Language, string>> = {
  zh: 'zh-CN',
  ja: 'ja-JP',
  en: 'en-US',
  ko: 'ko-KR',
};

export function createTranscriber(languageModule: OnDeviceLanguageModule | null): Transcriber {
  let nextRequestId = 1;

  /** Rejects as soon as `signal` aborts, so that a stalled analyzer cannot block the caller. */
  function runTranscription(
    nativeModule: OnDeviceLanguageModule,
    audioUri: string,
    language: Language,
    signal?: AbortSignal,
  ): Promise<Transcription> {
    const requestId = nextRequestId++;
    return new Promise((resolve, reject) => {
      const rejectAsCancelled = () =>
        reject(new LanguageError('cancelled', `Transcription request ${requestId} was aborted`));
      if (signal?.aborted) {
        rejectAsCancelled();
        return;
      }
      const cancelRequest = () => {
        rejectAsCancelled();
        void nativeModule.cancelTranscription(requestId);
      };
      signal?.addEventListener('abort', cancelRequest);
      void nativeModule
        .transcribe(audioUri, SPEECH_LANGUAGE_TAGS[language], requestId)
        .finally(() => signal?.removeEventListener('abort', cancelRequest))
        .then(resolve, reject);
    });
  }

  return {
    transcribe: (audioUri, language, signal) =>
      callLanguageModule(languageModule, (nativeModule) =>
        runTranscription(nativeModule, audioUri, language, signal),
      ),

    async getModelStatus(language) {
      if (!languageModule) return 'unsupported';
      return callLanguageModule(languageModule, (nativeModule) =>
        nativeModule.getSpeechModelStatus(SPEECH_LANGUAGE_TAGS[language]),
      );
    },

    downloadModel: (language) =>
      callLanguageModule(languageModule, (nativeModule) =>
        nativeModule.downloadSpeechModel(SPEECH_LANGUAGE_TAGS[language]),
      ),
  };
}
