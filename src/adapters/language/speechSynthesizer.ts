import { maxSpeechInputLength, speak, stop } from 'expo-speech';

import type { OnDeviceLanguageModule } from '../../../modules/on-device-language';
import type { Language } from '../../domain/language/language';
import { LanguageError } from '../../domain/language/LanguageError';
import type { Logger } from '../../platform/device';
import type { SpeechSynthesizer } from '../../platform/SpeechSynthesizer';
import { enablePlaybackMode } from '../enablePlaybackMode';
import { SPEECH_LANGUAGE_TAGS } from './speechLanguageTags';

/** `speakText` rejects with `modelMissing` when the language has no offline voice. */
export function createSpeechSynthesizer(
  nativeModule: OnDeviceLanguageModule,
  logger: Logger,
): SpeechSynthesizer {
  let utteranceController: AbortController | undefined;

  async function playUtterance(text: string, language: Language, signal: AbortSignal) {
    // Above the limit, expo-speech calls none of its callbacks.
    if (text.length > maxSpeechInputLength) {
      throw new RangeError(
        `text.length must be at most ${maxSpeechInputLength}, received ${text.length}`,
      );
    }
    // Android's default voice may send the text to a server, so the voice is always explicit.
    const voice = await nativeModule.findOfflineVoice(SPEECH_LANGUAGE_TAGS[language]);
    if (!voice) throw new LanguageError('modelMissing', `No offline voice for ${language}`);
    if (signal.aborted) return;
    await enablePlaybackMode();
    if (signal.aborted) return;
    await new Promise<void>((resolve, reject) => {
      speak(text, { language, voice, onDone: resolve, onStopped: resolve, onError: reject });
    });
  }

  function stopSpeaking() {
    if (!utteranceController) return;
    utteranceController.abort();
    utteranceController = undefined;
    stop().catch((error: unknown) => logger.logError('stopSpeaking failed', error));
  }

  return {
    speakText(text, language) {
      stopSpeaking();
      utteranceController = new AbortController();
      const { signal } = utteranceController;
      return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        playUtterance(text, language, signal).then(resolve, reject);
      });
    },
    stopSpeaking,
  };
}
