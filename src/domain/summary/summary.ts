import type { Timestamp } from '../time/time';

export interface KeyPoint {
  readonly id: string;
  readonly text: string;
  /** Identifies the sentence that produced the item; null when the user added it. */
  readonly sourceKey: string | null;
  readonly isEdited: boolean;
}

/** Follow-ups belong to the summary too, but are rows of their own; see FollowUp. */
export interface Summary {
  readonly text: string;
  /** Regeneration keeps an edited text. */
  readonly isTextEdited: boolean;
  readonly keyPoints: readonly KeyPoint[];
  readonly source: 'device' | 'cloud';
  /** The hash of the request that produced a cloud summary. */
  readonly requestHash?: string;
  readonly generatedAt: Timestamp;
}
