import { getSpeechAnalyzerModule } from '../../../modules/on-device-language';
import type { Transcriber } from '../../platform/Transcriber';
import { createTranscriber } from './transcriber';

export interface SpeechRecognition {
  readonly transcriber: Transcriber;
  readonly isDenied: () => boolean;
}

/** For iOS. Metro resolves this module to speechRecognition.android.ts for Android. */
export function createSpeechRecognition(): SpeechRecognition {
  const nativeModule = getSpeechAnalyzerModule();
  return {
    transcriber: createTranscriber(nativeModule),
    isDenied: () => nativeModule.isSpeechRecognitionDenied(),
  };
}
