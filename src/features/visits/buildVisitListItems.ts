import { getLocalDate, type IsoDate } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';

export type VisitListItem = { readonly key: string } & (
  | { readonly type: 'day'; readonly date: IsoDate; readonly visitCount: number }
  | { readonly type: 'visit'; readonly record: VisitRecord }
);

/** Groups `records` (oldest first) by the venue's local date, newest first, under day headers. */
export function buildVisitListItems(records: readonly VisitRecord[]): VisitListItem[] {
  const itemsByDate = new Map<IsoDate, VisitListItem[]>();
  for (const record of [...records].reverse()) {
    const date = getLocalDate(record.visit.startedAt, record.visit.utcOffsetMinutes);
    const items = itemsByDate.get(date) ?? [];
    items.push({ type: 'visit', key: record.visit.id, record });
    itemsByDate.set(date, items);
  }
  return [...itemsByDate].flatMap(([date, items]) => [
    { type: 'day', key: date, date, visitCount: items.length },
    ...items,
  ]);
}
