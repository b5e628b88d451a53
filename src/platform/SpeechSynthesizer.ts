import type { Language } from '../domain/language/language';

export interface SpeechSynthesizer {
  /** Replaces any current utterance. Resolves when the utterance ends or is stopped. */
  speakText(text: string, language: Language): Promise<void>;
  stopSpeaking(): void;
}
