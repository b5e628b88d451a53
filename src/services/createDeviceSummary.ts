import { extractSummary } from '../domain/summary/extractSummary';
import { groupHeadlineTerms } from '../domain/summary/headlineTerms';
import type { SummaryDraft } from '../domain/summary/mergeSummary';
import { type CollectedTerm, collectTerms } from '../domain/terms/collectTerms';
import type { Term } from '../domain/terms/visitTerm';
import type { Visit } from '../domain/visit/visit';
import type { VisitRecord } from '../domain/visit/visitRecord';
import {
  formatTermConditions,
  formatTermValue,
  getInterfaceLanguage,
  type I18n,
  joinDetails,
} from '../i18n';
import type { Services } from './Services';

const MAX_LISTED_CATEGORY_COUNT = 3;

function describeCategories({ t }: I18n, { exhibitor }: VisitRecord): string {
  const categories = exhibitor?.categories.slice(0, MAX_LISTED_CATEGORY_COUNT).join(', ');
  return categories ? t('summary.categories', { categories }) : '';
}

function describeTerm({ t }: I18n, { value, product }: Term): string {
  const amount = formatTermValue(t, value);
  const details = joinDetails([product, formatTermConditions(t, value)]);
  return details ? `${amount} (${details})` : amount;
}

function describeTerms(i18n: I18n, { terms }: VisitRecord): string {
  const clauses = groupHeadlineTerms(terms).map((group) => {
    if (group.kind === 'moq' && group.terms.every(({ value }) => value.max === 0)) {
      return i18n.t('summary.terms.noMoq');
    }
    const values = new Set(group.terms.map((term) => describeTerm(i18n, term)));
    return i18n.t(`summary.terms.${group.kind}`, { values: [...values].join(' / ') });
  });
  const text = clauses.join(', ');
  return text && `${text.charAt(0).toUpperCase()}${text.slice(1)}.`;
}

function describeContents({ t }: I18n, { clips, turns, photos }: VisitRecord): string {
  const contents = [
    clips.length > 0 && t('visits.clipCount', { count: clips.length }),
    turns.length > 0 && t('shows.counts.turns', { count: turns.length }),
    photos.length > 0 && t('photos.photoCount', { count: photos.length }),
  ]
    .filter(Boolean)
    .join(', ');
  return contents ? t('summary.contents', { contents }) : t('summary.noContents');
}

function listDeletedTerms(record: VisitRecord): CollectedTerm[] {
  const { dismissedSourceKeys } = record.visit;
  if (dismissedSourceKeys.length === 0) return [];
  return collectTerms(record).filter(({ sourceKey }) => dismissedSourceKeys.includes(sourceKey));
}

function listReservedSourceKeys({ summary, dismissedSourceKeys }: Visit): string[] {
  const editedKeyPoints = summary?.keyPoints.filter(({ isEdited }) => isEdited) ?? [];
  return [...dismissedSourceKeys, ...editedKeyPoints.flatMap(({ sourceKey }) => sourceKey ?? [])];
}

/**
 * The text states the product, price, MOQ and lead time; the key points carry everything else.
 * Its amounts come from `record.terms`, so they are those of the original transcript.
 */
export function createDeviceSummary(
  { platform, i18n }: Pick<Services, 'platform' | 'i18n'>,
  record: VisitRecord,
): SummaryDraft {
  const generatedAt = platform.clock.getTimestamp();
  const { introduction, remark, keyPoints, followUps } = extractSummary({
    ...record,
    notes: record.visit.notes,
    generatedAt,
    utcOffsetMinutes: record.visit.utcOffsetMinutes,
    language: getInterfaceLanguage(i18n),
    deletedTerms: listDeletedTerms(record),
    reservedSourceKeys: listReservedSourceKeys(record.visit),
  });
  const product = introduction ?? describeCategories(i18n, record);
  const details =
    describeTerms(i18n, record) || remark || (introduction ? '' : describeContents(i18n, record));
  return {
    text: `${product} ${details}`.trim(),
    keyPoints,
    followUps,
    source: 'device',
    generatedAt,
  };
}
