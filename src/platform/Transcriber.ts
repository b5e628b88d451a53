import type { Transcription } from '../domain/clip/clip';
import type { Language } from '../domain/language/language';
import type { ModelStatus } from '../domain/language/modelStatus';

/** On-device speech recognition. Every method rejects with a LanguageError. */
export interface Transcriber {
  /** Resolves with empty text when the WAV file at `audioUri` contains no speech. */
  transcribe(audioUri: string, language: Language, signal?: AbortSignal): Promise<Transcription>;
  getModelStatus(language: Language): Promise<ModelStatus>;
  /** May resolve while the download continues; poll getModelStatus for the outcome. */
  downloadModel(language: Language): Promise<void>;
}
