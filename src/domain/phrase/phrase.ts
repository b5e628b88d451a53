import type { Language } from '../language/language';
import type { Timestamp } from '../time/time';

export interface Phrase {
  readonly id: string;
  readonly text: string;
  readonly language: Language;
  readonly translation: string;
  readonly targetLanguage: Language;
  readonly usedCount: number;
  readonly createdAt: Timestamp;
}
