import { getLocalDate, getLocalTime, type Timestamp } from '../time/time';

/** The local time at which exhibition halls typically close. */
const SHOW_DAY_END_TIME = '17:00';

export interface ShowBackupStatus {
  readonly backedUpAt: Timestamp | null;
  /** Visits with a record created after `backedUpAt`. */
  readonly pendingVisitCount: number;
  /** The creation time of the oldest such record. */
  readonly firstPendingAt: Timestamp | null;
}

/** Returns true once the show day of the oldest record without a backup has ended. */
export function isBackupDue(
  { firstPendingAt }: Pick<ShowBackupStatus, 'firstPendingAt'>,
  now: Timestamp,
  utcOffsetMinutes: number,
): boolean {
  return (
    firstPendingAt !== null &&
    (getLocalDate(firstPendingAt, utcOffsetMinutes) < getLocalDate(now, utcOffsetMinutes) ||
      getLocalTime(now, utcOffsetMinutes) >= SHOW_DAY_END_TIME)
  );
}
