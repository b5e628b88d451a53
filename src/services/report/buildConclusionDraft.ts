import { buildComparison } from '../../domain/report/comparison';
import { sortComparisonRows } from '../../domain/report/comparisonSort';
import {
  getVisitDate,
  hasUnconfirmedTerms,
  listOpenFollowUps,
  type TripReport,
} from '../../domain/report/tripReport';
import { formatTermConditions, formatTermValue, type I18n, joinDetails } from '../../i18n';
import { formatComparisonRow } from './formatComparisonRow';
import { formatCompanyName, formatReportDate } from './formatVisitFields';

const MAX_LISTED_ITEM_COUNT = 3;

function formatItemList(items: readonly string[], { t }: I18n): string {
  // Company names contain commas, as in "Co., Ltd.".
  const list = items.slice(0, MAX_LISTED_ITEM_COUNT).join(t('reportDocument.conclusion.separator'));
  const count = items.length - MAX_LISTED_ITEM_COUNT;
  return count > 0 ? `${list} ${t('reportDocument.conclusion.more', { count })}` : list;
}

function describeVisits({ records, companies, unvisitedTargets }: TripReport, { t }: I18n): string {
  const dayCount = new Set(records.map(getVisitDate)).size;
  const visits = t('reportDocument.conclusion.visits', {
    count: companies.length,
    days: t('terms.amounts.day', { amount: dayCount, count: dayCount }),
  });
  const count = unvisitedTargets.length;
  return count > 0
    ? `${visits} ${t('reportDocument.conclusion.unvisitedTargets', { count })}`
    : visits;
}

function describeShortlist({ topRatedCompanies }: TripReport, i18n: I18n): string {
  const items = topRatedCompanies.map(
    ({ latestRecord, rating }) =>
      formatCompanyName(latestRecord, i18n) +
      i18n.t('reportDocument.conclusion.rating', { rating }),
  );
  return items.length > 0
    ? `${i18n.t('reportDocument.conclusion.shortlist')}: ${formatItemList(items, i18n)}`
    : '';
}

function describeBestPrices({ companies }: TripReport, i18n: I18n): string {
  const { t } = i18n;
  const rows = buildComparison(companies).flatMap((group) => group.rows);
  const items = sortComparisonRows(rows, 'rating').flatMap((row) => {
    const term = row.prices.find(({ isBest }) => isBest)?.term;
    if (!term) return [];
    const details = joinDetails([
      formatComparisonRow(row, t).product,
      formatTermValue(t, term.value),
      row.incoterms[0]?.value.code,
      formatTermConditions(t, term.value),
      hasUnconfirmedTerms({ terms: [term, ...row.incoterms] }) && t('terms.unconfirmed'),
    ]);
    return `${formatCompanyName(row.company.latestRecord, i18n)} (${details})`;
  });
  return items.length > 0
    ? `${t('reportDocument.conclusion.bestPrices')}: ${formatItemList(items, i18n)}`
    : '';
}

function describeUnconfirmedTerms({ companies }: TripReport, { t }: I18n): string {
  const count = companies.filter(({ records }) => records.some(hasUnconfirmedTerms)).length;
  return count > 0 ? t('reportDocument.conclusion.unconfirmedTerms', { count }) : '';
}

function describeFollowUps(report: TripReport, i18n: I18n): string {
  const followUps = listOpenFollowUps(report);
  if (followUps.length === 0) return '';
  const total = i18n.t('reportDocument.conclusion.followUps', { count: followUps.length });
  const dueDate = followUps[0]?.dueDate;
  return dueDate
    ? `${total} ${i18n.t('reportDocument.conclusion.firstDueDate', { date: formatReportDate(dueDate, i18n) })}`
    : total;
}

/** Returns at most five lines that state only recorded facts, or an empty string with no visits. */
export function buildConclusionDraft(report: TripReport, i18n: I18n): string {
  if (report.records.length === 0) return '';
  return [
    describeVisits,
    describeShortlist,
    describeBestPrices,
    describeUnconfirmedTerms,
    describeFollowUps,
  ]
    .map((describePoint) => describePoint(report, i18n))
    .filter(Boolean)
    .join('\n');
}
