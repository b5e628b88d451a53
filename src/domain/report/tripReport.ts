import type { Exhibitor } from '../exhibitor/exhibitor';
import type { FollowUp } from '../followUp/followUp';
import { normalizeSearchText } from '../search/normalizeText';
import type { Settings } from '../settings/settings';
import type { Show } from '../show/show';
import { type DateRange, getLocalDate, type IsoDate } from '../time/time';
import type { VisitRecord } from '../visit/visitRecord';
import { groupBy } from './groupBy';

const MIN_TOP_RATING = 4;
const MAX_ISO_DATE: IsoDate = '9999-12-31';

/** The stored data of one show from which its report is built. */
export interface ReportSource {
  readonly show: Show;
  readonly author: Pick<Settings, 'authorName' | 'department'>;
  /** Every visit of the show, including an active one. */
  readonly records: readonly VisitRecord[];
  readonly targets: readonly Exhibitor[];
}

export interface ReportOptions {
  /** Defaults to the result of getFullDateRange. */
  readonly dateRange?: DateRange;
  /** Adds the recorded answers and the interpreter conversation. Defaults to false. */
  readonly includesAnswers?: boolean;
}

/** All visits to one exhibitor or typed company name, or a single unnamed quick visit. */
export interface CompanyReport {
  readonly id: string;
  readonly exhibitor: Exhibitor | null;
  readonly records: readonly VisitRecord[];
  readonly latestRecord: VisitRecord;
  /** The most recent rating. */
  readonly rating: number | null;
}

export interface ReportFollowUp {
  readonly followUp: FollowUp;
  readonly record: VisitRecord;
}

/** The model from which the preview and every export format are built. */
export interface TripReport extends Pick<ReportSource, 'show' | 'author'>, Required<ReportOptions> {
  /** The finished visits in dateRange, in chronological order. */
  readonly records: readonly VisitRecord[];
  /** Ordered by first visit. */
  readonly companies: readonly CompanyReport[];
  /** The companies rated 4 or 5, highest first. */
  readonly topRatedCompanies: readonly CompanyReport[];
  /** Open items first, then by due date with undated items last. */
  readonly followUps: readonly ReportFollowUp[];
  /** Targets with no visit on any date, inside or outside dateRange. */
  readonly unvisitedTargets: readonly Exhibitor[];
  /** The show's active visit, which the report excludes. */
  readonly activeRecord: VisitRecord | null;
  /** Clips of `records` whose transcription is pending, blocked or failed. */
  readonly untranscribedClipCount: number;
}

/** Returns the date at the venue, whatever the device's time zone is at export. */
export function getVisitDate({ visit }: VisitRecord): IsoDate {
  return getLocalDate(visit.startedAt, visit.utcOffsetMinutes);
}

/** Returns the show's dates, extended to include every visit. */
function getFullDateRange(show: Show, records: readonly VisitRecord[]): DateRange {
  let { startDate, endDate } = show;
  for (const date of records.map(getVisitDate)) {
    if (date < startDate) startDate = date;
    if (date > endDate) endDate = date;
  }
  return { startDate, endDate };
}

export function hasUnconfirmedTerms({ terms }: Pick<VisitRecord, 'terms'>): boolean {
  return terms.some((term) => !term.isConfirmed);
}

function getCompanyId({ visit }: VisitRecord): string {
  const typedName = normalizeSearchText(visit.companyName);
  return visit.exhibitorId ?? (typedName === '' ? visit.id : `name:${typedName}`);
}

function groupByCompany(records: readonly VisitRecord[]): CompanyReport[] {
  return Array.from(groupBy(records, getCompanyId), ([id, companyRecords]) => {
    const latestRecord = companyRecords.at(-1) ?? companyRecords[0];
    return {
      id,
      exhibitor: latestRecord.exhibitor,
      records: companyRecords,
      latestRecord,
      rating: companyRecords.flatMap(({ visit }) => visit.rating ?? []).at(-1) ?? null,
    };
  });
}

function compareDueDates(first: FollowUp, second: FollowUp): number {
  if (first.dueDate === second.dueDate) return 0;
  return (first.dueDate ?? MAX_ISO_DATE) < (second.dueDate ?? MAX_ISO_DATE) ? -1 : 1;
}

/** Returns the non-blank follow-ups of `records` in the order of TripReport.followUps. */
export function listReportFollowUps(records: readonly VisitRecord[]): ReportFollowUp[] {
  return records
    .flatMap((record) => record.followUps.map((followUp) => ({ followUp, record })))
    .filter(({ followUp }) => followUp.text.trim() !== '')
    .sort(
      ({ followUp: first }, { followUp: second }) =>
        Number(first.isDone) - Number(second.isDone) || compareDueDates(first, second),
    );
}

export function buildTripReport(
  { show, author, records: allRecords, targets }: ReportSource,
  { dateRange = getFullDateRange(show, allRecords), includesAnswers = false }: ReportOptions = {},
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
  const companies = groupByCompany(records);
  const visitedExhibitorIds = new Set(allRecords.map(({ visit }) => visit.exhibitorId));
  return {
    show,
    author,
    dateRange,
    includesAnswers,
    records,
    companies,
    topRatedCompanies: companies
      .filter(({ rating }) => (rating ?? 0) >= MIN_TOP_RATING)
      .sort((first, second) => (second.rating ?? 0) - (first.rating ?? 0)),
    followUps: listReportFollowUps(records),
    unvisitedTargets: targets.filter(({ id }) => !visitedExhibitorIds.has(id)),
    activeRecord: allRecords.find(({ visit }) => visit.status === 'active') ?? null,
    untranscribedClipCount: records
      .flatMap(({ clips }) => clips)
      .filter((clip) => clip.status !== 'done' && clip.transcript === '').length,
  };
}

export function listOpenFollowUps({ followUps }: TripReport): FollowUp[] {
  return followUps.map(({ followUp }) => followUp).filter(({ isDone }) => !isDone);
}

export function countReportTotals(report: TripReport) {
  return [
    { name: 'companyCount', count: report.companies.length },
    { name: 'topRatedCount', count: report.topRatedCompanies.length },
    { name: 'openFollowUpCount', count: listOpenFollowUps(report).length },
  ] as const;
}
