import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from '../time/time';
import type { Show } from './show';

type ShowDates = Pick<Show, 'startDate' | 'endDate'>;

export type ShowSchedule =
  | { readonly phase: 'current'; readonly dayNumber: number; readonly dayCount: number }
  | { readonly phase: 'upcoming'; readonly remainingDayCount: number }
  | { readonly phase: 'past' };

function countDaysBetween(earlierDate: IsoDate, laterDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

export function getShowSchedule({ startDate, endDate }: ShowDates, today: IsoDate): ShowSchedule {
  if (today > endDate) return { phase: 'past' };
  if (today < startDate) {
    return { phase: 'upcoming', remainingDayCount: countDaysBetween(today, startDate) };
  }
  return {
    phase: 'current',
    dayNumber: countDaysBetween(startDate, today) + 1,
    dayCount: countDaysBetween(startDate, endDate) + 1,
  };
}

/** In each group, the show that starts nearest to `today` is first. */
export function groupShowsByPhase<Item extends { readonly show: ShowDates }>(
  items: readonly Item[],
  today: IsoDate,
): Record<ShowSchedule['phase'], Item[]> {
  const getDistance = ({ show }: Item) => Math.abs(countDaysBetween(today, show.startDate));
  const groups: Record<ShowSchedule['phase'], Item[]> = { current: [], upcoming: [], past: [] };
  for (const item of [...items].sort((first, second) => getDistance(first) - getDistance(second))) {
    groups[getShowSchedule(item.show, today).phase].push(item);
  }
  return groups;
}
