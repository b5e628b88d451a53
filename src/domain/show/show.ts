import type { Language } from '../language/language';
import type { IsoDate, Timestamp } from '../time/time';

export interface Show {
  readonly id: string;
  readonly name: string;
  readonly startDate: IsoDate;
  readonly endDate: IsoDate;
  readonly city: string | null;
  readonly packVersion: string | null;
  readonly importedAt: Timestamp;
  /** Language of new visits; null uses Settings.defaultCounterpartLanguage. */
  readonly counterpartLanguage: Language | null;
  /** ISO 4217 code that resolves ambiguous currency words such as 元 and "dollars". */
  readonly localCurrency: string | null;
  readonly reportPurpose: string;
  /** The user's text. Null uses the generated draft, and an empty string omits the section. */
  readonly reportConclusion: string | null;
}
