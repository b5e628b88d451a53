import type { Exhibitor } from '../exhibitor/exhibitor';
import type { Show } from '../show/show';
import { type DateRange, getLocalDate, type IsoDate } from '../time/time';
import type { VisitRecord } from '../visit/visitRecord';

const MIN_TOP_RATING = 4;

/** All visits to one exhibitor, or a single visit that has no exhibitor. */
export interface CompanyReport {
  readonly id: string;
  readonly exhibitor: Exhibitor | null;
  readonly records: readonly VisitRecord[];
  readonly latestRecord: VisitRecord;
  /** The most recent rating. */
  readonly rating: number | null;
}

/** The model from which the preview and every export format are built. */
export interface TripReport {
  readonly show: Show;
  readonly dateRange: DateRange;
  /** The finished visits in dateRange, in chronological order. */
  readonly records: readonly VisitRecord[];
  /** Ordered by first visit. */
  readonly companies: readonly CompanyReport[];
}

/** Returns the date at the venue, whatever the device's time zone is at export. */
export function getVisitDate({ visit }: VisitRecord): IsoDate {
  return getLocalDate(visit.startedAt, visit.utcOffsetMinutes);
}

/** Returns the show's dates, extended to include every visit. */
export function getFullDateRange(show: Show, records: readonly VisitRecord[]): DateRange {
  let { startDate, endDate } = show;
  for (const date of records.map(getVisitDate)) {
    if (date < startDate) startDate = date;
    if (date > endDate) endDate = date;
  }
  return { startDate, endDate };
}

function groupByCompany(records: readonly VisitRecord[]): CompanyReport[] {
  const companies = new Map<string, CompanyReport>();
  for (const record of records) {
    const id = record.visit.exhibitorId ?? record.visit.id;
    const previous = companies.get(id);
    companies.set(id, {
      id,
      exhibitor: record.exhibitor,
      records: [...(previous?.records ?? []), record],
      latestRecord: record,
      rating: record.visit.rating ?? previous?.rating ?? null,
    });
  }
  return [...companies.values()];
}

export function buildTripReport(
  show: Show,
  allRecords: readonly VisitRecord[],
  dateRange: DateRange = getFullDateRange(show, allRecords),
): TripReport {
  const records = allRecords
    .filter((record) => {
      const date = getVisitDate(record);
      return (
        record.visit.status === 'finished' &&
        date >= dateRange.startDate &&
        date <= dateRange.endDate
      );
    })
    .sort((first, second) => first.visit.startedAt - second.visit.startedAt);
  return { show, dateRange, records, companies: groupByCompany(records) };
}

export function countReportTotals({ companies, records }: TripReport) {
  const topRatedCompanies = companies.filter((company) => (company.rating ?? 0) >= MIN_TOP_RATING);
  const openFollowUps = records
    .flatMap((record) => record.followUps)
    .filter((followUp) => !followUp.isDone);
  return [
    { name: 'companyCount', count: companies.length },
    { name: 'topRatedCount', count: topRatedCompanies.length },
    { name: 'openFollowUpCount', count: openFollowUps.length },
  ] as const;
}
