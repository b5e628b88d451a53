import type { InterfaceLanguage, Language } from '../language/language';
import type { Timestamp } from '../time/time';

export interface Settings {
  /** Null follows the device's language. */
  readonly interfaceLanguage: InterfaceLanguage | null;
  readonly defaultCounterpartLanguage: Language;
  readonly isCloudSummaryEnabled: boolean;
  readonly consentAt: Timestamp | null;
  readonly backendUrl: string;
  /** Printed on every show's report, as is `department`. */
  readonly authorName: string;
  readonly department: string;
  /** The time of each show's latest backup, by show id. */
  readonly backupTimestamps: Readonly<Record<string, Timestamp>>;
}

export const DEFAULT_SETTINGS: Settings = {
  interfaceLanguage: null,
  defaultCounterpartLanguage: 'zh',
  isCloudSummaryEnabled: false,
  consentAt: null,
  backendUrl: '',
  authorName: '',
  department: '',
  backupTimestamps: {},
};
