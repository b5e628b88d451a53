import type { IsoDate, Timestamp } from '../time/time';

export interface FollowUp {
  readonly id: string;
  readonly visitId: string;
  readonly text: string;
  readonly dueDate: IsoDate | null;
  readonly isDone: boolean;
  /** Identifies the sentence that produced the item; null when the user added it. */
  readonly sourceKey: string | null;
  readonly isEdited: boolean;
  readonly createdAt: Timestamp;
}
