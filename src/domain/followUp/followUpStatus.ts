import type { IsoDate } from '../time/time';
import type { FollowUp } from './followUp';

/** Most urgent first. */
export const FOLLOW_UP_STATUSES = ['overdue', 'today', 'upcoming', 'undated', 'done'] as const;
export type FollowUpStatus = (typeof FOLLOW_UP_STATUSES)[number];

export function getFollowUpStatus(
  { dueDate, isDone }: Pick<FollowUp, 'dueDate' | 'isDone'>,
  today: IsoDate,
): FollowUpStatus {
  if (isDone) return 'done';
  if (dueDate === null) return 'undated';
  if (dueDate === today) return 'today';
  return dueDate < today ? 'overdue' : 'upcoming';
}
