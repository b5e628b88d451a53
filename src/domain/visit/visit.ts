import type { Language } from '../language/language';
import type { Summary } from '../summary/summary';
import type { Template } from '../template/template';
import type { Timestamp } from '../time/time';

export interface Visit {
  readonly id: string;
  readonly showId: string;
  /** Null for a quick visit that has not been matched to an exhibitor. */
  readonly exhibitorId: string | null;
  /** The name typed for a quick visit; unused once exhibitorId is set. */
  readonly companyName: string;
  /** A snapshot, so that editing a template never changes a past visit. */
  readonly template: Template | null;
  readonly status: 'active' | 'finished';
  readonly startedAt: Timestamp;
  readonly finishedAt: Timestamp | null;
  /** Minutes east of UTC at the venue when the visit started. */
  readonly utcOffsetMinutes: number;
  readonly counterpartLanguage: Language;
  readonly notes: string;
  readonly completedCheckpointIds: readonly string[];
  readonly summary: Summary | null;
  /** Source keys of generated items that the user deleted; regeneration skips them. */
  readonly dismissedSourceKeys: readonly string[];
  /** Integer from 1 to 5. */
  readonly rating: number | null;
  /** True from Finish visit until the visit's one automatic cloud summary request starts. */
  readonly isCloudSummaryPending: boolean;
}
