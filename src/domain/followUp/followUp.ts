import type { IsoDate, Timestamp } from '../time/time';

export interface FollowUp {
  readonly id: string;
  readonly visitId: string;
  readonly text: string;
  readonly dueDate: IsoDate | null;
  readonly isDone: boolean;
  /** Identifies the sentence that produced the item; null when the user added it. */
  readonly sourceKey: string | null;
  /** True once the user has changed `text` or `dueDate`. */
  readonly isEdited: boolean;
  readonly createdAt: Timestamp;
}

/** True when the user added, edited, dated or completed the follow-up. */
export function isUserOwned({ sourceKey, isEdited, isDone }: FollowUp): boolean {
  return sourceKey === null || isEdited || isDone;
}
