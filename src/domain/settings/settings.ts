import type { InterfaceLanguage, Language } from '../language/language';
import type { ReportFormat } from '../report/reportFormat';
import type { ShowBackup } from '../show/backupReminder';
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
  /** Null until the user chooses a format. */
  readonly reportFormat: ReportFormat | null;
  /** Each show's latest backup, by show id. */
  readonly showBackups: Readonly<Record<string, ShowBackup>>;
}

export const DEFAULT_SETTINGS: Settings = {
  interfaceLanguage: null,
  defaultCounterpartLanguage: 'zh',
  isCloudSummaryEnabled: false,
  consentAt: null,
  backendUrl: '',
  authorName: '',
  department: '',
  reportFormat: null,
  showBackups: {},
};
