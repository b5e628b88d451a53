/** A calendar date with no time zone, formatted `yyyy-MM-dd`. Lexical order is chronological. */
export type IsoDate = string;

/** Both dates are inclusive. */
export interface DateRange {
  readonly startDate: IsoDate;
  readonly endDate: IsoDate;
}

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;

function toLocalIsoString(timestamp: Timestamp, utcOffsetMinutes: number): string {
  return new Date(timestamp + utcOffsetMinutes * MS_PER_MINUTE).toISOString();
}

/** Returns the calendar date at `timestamp` in a zone `utcOffsetMinutes` east of UTC. */
export function getLocalDate(timestamp: Timestamp, utcOffsetMinutes: number): IsoDate {
  return toLocalIsoString(timestamp, utcOffsetMinutes).slice(0, 10);
}

/** Returns the `HH:mm` wall-clock time at `timestamp` in a zone `utcOffsetMinutes` east of UTC. */
export function getLocalTime(timestamp: Timestamp, utcOffsetMinutes: number): string {
  return toLocalIsoString(timestamp, utcOffsetMinutes).slice(11, 16);
}
