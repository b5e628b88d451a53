import { getLocalDate, getLocalTime, type Timestamp } from '../time/time';

/** The local time at which exhibition halls typically close. */
const SHOW_DAY_END_TIME = '17:00';

export interface ShowBackup {
  readonly backedUpAt: Timestamp;
  /** The `contentHash` of each visit in the backup, by visit id. */
  readonly visitHashes: Readonly<Record<string, string>>;
}

export interface VisitState {
  readonly visitId: string;
  /** Covers the visit and every record that belongs to it. */
  readonly contentHash: string;
  /** The creation times of those records. */
  readonly recordTimestamps: readonly Timestamp[];
}

export interface ShowBackupStatus {
  readonly backedUpAt: Timestamp | null;
  /** Visits that were created or changed after the backup. */
  readonly pendingVisitCount: number;
  /** The time of the oldest such change. */
  readonly firstPendingAt: Timestamp | null;
}

/** An edit has no timestamp, so a visit without new records is pending since `backedUpAt`. */
export function compareWithBackup(
  visitStates: readonly VisitState[],
  { backedUpAt, visitHashes }: ShowBackup,
): ShowBackupStatus {
  const pendingTimestamps = visitStates
    .filter(({ visitId, contentHash }) => contentHash !== visitHashes[visitId])
    .map(({ recordTimestamps }) => {
      const laterTimestamps = recordTimestamps.filter((timestamp) => timestamp > backedUpAt);
      return laterTimestamps.length > 0 ? Math.min(...laterTimestamps) : backedUpAt;
    });
  return {
    backedUpAt,
    pendingVisitCount: pendingTimestamps.length,
    firstPendingAt: pendingTimestamps.length > 0 ? Math.min(...pendingTimestamps) : null,
  };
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
