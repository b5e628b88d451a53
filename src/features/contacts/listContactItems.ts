import type { VisitRecord } from '../../domain/visit/visitRecord';

/** Pairs each contact of `records` with its record, in chronological order. */
export function listContactItems(records: readonly VisitRecord[]) {
  return records.flatMap((record) => record.contacts.map((contact) => ({ contact, record })));
}
