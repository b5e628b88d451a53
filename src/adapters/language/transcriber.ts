import type { SpeechAnalyzerModule } from '../../../modules/on-device-language';
import type { Transcriber } from '../../platform/Transcriber';
import { callLanguageModule } from './callLanguageModule';
import { runCancellableRequest } from './runCancellableRequest';
import { SPEECH_LANGUAGE_TAGS } from './speechLanguageTags';

/** The iOS transcriber. */
export function createTranscriber(nativeModule: SpeechAnalyzerModule): Transcriber {
  let nextRequestId = 1;

  return {
    transcribe(audioUri, language, signal) {
      const requestId = nextRequestId++;
      return runCancellableRequest(
        signal,
        () => nativeModule.transcribe(audioUri, SPEECH_LANGUAGE_TAGS[language], requestId),
        () => void nativeModule.cancelTranscription(requestId),
      );
    },

    getModelStatus: (language) =>
      callLanguageModule(() => nativeModule.getSpeechModelStatus(SPEECH_LANGUAGE_TAGS[language])),

    downloadModel: (language) =>
      callLanguageModule(() => nativeModule.downloadSpeechModel(SPEECH_LANGUAGE_TAGS[language])),
  };
}
