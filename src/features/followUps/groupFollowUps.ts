import type { FollowUp } from '../../domain/followUp/followUp';
import { FOLLOW_UP_STATUSES, getFollowUpStatus } from '../../domain/followUp/followUpStatus';
import type { IsoDate } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';

export interface FollowUpEntry {
  readonly followUp: FollowUp;
  readonly record: VisitRecord;
}

/**
 * Returns one section for each status in use, ordered by due date and then by visit.
 * A follow-up in `pinnedIds` is grouped by its due date even when it is done.
 */
export function groupFollowUps(
  records: readonly VisitRecord[],
  today: IsoDate,
  pinnedIds: ReadonlySet<string>,
) {
  const entries = records
    .flatMap((record) => record.followUps.map((followUp): FollowUpEntry => ({ followUp, record })))
    .sort((first, second) =>
      (first.followUp.dueDate ?? '').localeCompare(second.followUp.dueDate ?? ''),
    );
  const getSectionStatus = ({ id, dueDate, isDone }: FollowUp) =>
    getFollowUpStatus({ dueDate, isDone: isDone && !pinnedIds.has(id) }, today);

  return FOLLOW_UP_STATUSES.map((key) => ({
    key,
    data: entries.filter(({ followUp }) => getSectionStatus(followUp) === key),
  })).filter(({ data }) => data.length > 0);
}
