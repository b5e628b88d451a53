import type { Language } from '../domain/language/language';
import type { ModelStatus } from '../domain/language/modelStatus';

/** On-device translation between two different languages. Every method rejects with a LanguageError. */
export interface Translator {
  translate(text: string, from: Language, to: Language): Promise<{ text: string }>;
  getModelStatus(from: Language, to: Language): Promise<ModelStatus>;
  /** May resolve while the download continues; poll getModelStatus for the outcome. */
  downloadModel(from: Language, to: Language): Promise<void>;
}
