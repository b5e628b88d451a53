import type { Exhibitor } from '../../domain/exhibitor/exhibitor';
import {
  getVisitDate,
  hasUnconfirmedTerms,
  listReportFollowUps,
} from '../../domain/report/tripReport';
import { splitSentences } from '../../domain/summary/splitSentences';
import { sortTermsByKind } from '../../domain/terms/visitTerm';
import { getLocalTime, type IsoDate } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import {
  formatDate,
  formatTerm,
  formatTermConditions,
  getCompanyName,
  getInterfaceLanguage,
  type I18n,
  joinDetails,
} from '../../i18n';

const MAX_RATING = 5;

function removeBlankTexts(texts: readonly string[]): string[] {
  return texts.map((text) => text.trim()).filter(Boolean);
}

export function formatRating(rating: number | null): string | null {
  return rating === null ? null : '★'.repeat(rating).padEnd(MAX_RATING, '☆');
}

export function formatReportDate(date: IsoDate, i18n: I18n): string {
  return formatDate(date, getInterfaceLanguage(i18n), 'report');
}

export function formatStartTime({ visit }: VisitRecord): string {
  return getLocalTime(visit.startedAt, visit.utcOffsetMinutes);
}

export function formatVisitStart(record: VisitRecord, i18n: I18n): string {
  return `${formatReportDate(getVisitDate(record), i18n)} ${formatStartTime(record)}`;
}

export function formatBooth(exhibitor: Exhibitor | null): string {
  return joinDetails([exhibitor?.hallName, exhibitor?.boothCode]);
}

export function formatCompanyProfile(exhibitor: Exhibitor | null, rating: number | null): string {
  return joinDetails([
    formatRating(rating),
    exhibitor?.localName,
    formatBooth(exhibitor),
    exhibitor?.country,
    exhibitor?.categories.join(', '),
    exhibitor?.website,
  ]);
}

/** Appends the start time to the name of an unnamed quick visit, so that each is identifiable. */
export function formatCompanyName(record: VisitRecord, i18n: I18n): string {
  const name = getCompanyName(record, i18n.t);
  if (record.exhibitor || record.visit.companyName.trim() !== '') return name;
  const date = formatDate(getVisitDate(record), getInterfaceLanguage(i18n), 'monthDay');
  return `${name} (${date} ${formatStartTime(record)})`;
}

/** A summary quotes term values without their status, so unconfirmed terms add a notice. */
export function formatSummary(record: VisitRecord, { t }: I18n): string {
  const text = record.visit.summary?.text.trim() ?? '';
  return text !== '' && hasUnconfirmedTerms(record)
    ? `${text} ${t('reportDocument.unconfirmedNotice')}`
    : text;
}

export function listKeyPoints({ visit }: VisitRecord): string[] {
  return removeBlankTexts(visit.summary?.keyPoints.map(({ text }) => text) ?? []);
}

/** Returns the typed notes followed by the transcript of each voice memo. */
export function formatNotes({ visit, clips }: VisitRecord, { t }: I18n): string {
  const memos = removeBlankTexts(
    clips.filter(({ kind }) => kind === 'memo').map(({ transcript }) => transcript),
  ).map((memo) => `${t('reportDocument.fields.voiceMemo')}: ${memo}`);
  return removeBlankTexts([visit.notes, ...memos]).join('\n');
}

/** Like formatNotes, but empty when every sentence is also a key point or a follow-up. */
export function formatDistinctNotes(record: VisitRecord, i18n: I18n): string {
  const notes = formatNotes(record, i18n);
  const printedTexts = [...listKeyPoints(record), ...record.followUps.map(({ text }) => text)];
  return splitSentences(notes).every((sentence) => printedTexts.includes(sentence)) ? '' : notes;
}

export function listTermLines({ terms }: VisitRecord, { t }: I18n): string[] {
  return sortTermsByKind(terms).map(({ value, product, isConfirmed }) => {
    const text = joinDetails([formatTerm(t, value), product, formatTermConditions(t, value)]);
    return isConfirmed ? text : `${text} (${t('terms.unconfirmed')})`;
  });
}

export function listFollowUpItems(record: VisitRecord, i18n: I18n) {
  return listReportFollowUps([record]).map(({ followUp: { text, dueDate, isDone } }) => ({
    text: dueDate
      ? `${text.trim()} (${i18n.t('reportDocument.due', { date: formatReportDate(dueDate, i18n) })})`
      : text.trim(),
    isDone,
  }));
}

export function listFollowUpLines(record: VisitRecord, i18n: I18n): string[] {
  return listFollowUpItems(record, i18n).map(({ text, isDone }) => `${isDone ? '☑' : '☐'} ${text}`);
}
