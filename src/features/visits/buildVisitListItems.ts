import { getLocalDate, type IsoDate } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';

export type VisitListItem = { readonly key: string } & (
  | { readonly type: 'day'; readonly date: IsoDate }
  | { readonly type: 'visit'; readonly record: VisitRecord }
);

/** Groups `records` under one header for each local date of the venue, preserving their order. */
export function buildVisitListItems(records: readonly VisitRecord[]): VisitListItem[] {
  const itemsByDate = new Map<IsoDate, VisitListItem[]>();
  for (const record of records) {
    const date = getLocalDate(record.visit.startedAt, record.visit.utcOffsetMinutes);
    const items = itemsByDate.get(date) ?? [{ type: 'day', key: date, date }];
    items.push({ type: 'visit', key: record.visit.id, record });
    itemsByDate.set(date, items);
  }
  return [...itemsByDate.values()].flat();
}
