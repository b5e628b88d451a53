import { getTurnTexts } from '../../domain/interpreter/interpreterTurn';
import type { ReportBlock, ReportDocument } from '../../domain/report/reportDocument';
import {
  type CompanyReport,
  countReportTotals,
  getVisitDate,
  type TripReport,
} from '../../domain/report/tripReport';
import { getLocalTime } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import {
  formatDate,
  formatDateRange,
  getCompanyName,
  getInterfaceLanguage,
  type I18n,
  joinDetails,
} from '../../i18n';
import { buildTermsTable } from './buildTermsTable';

const MAX_RATING = 5;
const SCHEDULE_FIELDS = ['date', 'time', 'company', 'booth', 'rating'] as const;

function formatRating(rating: number | null): string {
  return rating === null ? '' : '★'.repeat(rating).padEnd(MAX_RATING, '☆');
}

function formatVisitStart(record: VisitRecord, i18n: I18n): [date: string, time: string] {
  const { startedAt, utcOffsetMinutes } = record.visit;
  return [
    formatDate(getVisitDate(record), getInterfaceLanguage(i18n), 'report'),
    getLocalTime(startedAt, utcOffsetMinutes),
  ];
}

function hasText(text: string): boolean {
  return text.trim() !== '';
}

function buildVisitBlocks(record: VisitRecord, i18n: I18n): ReportBlock[] {
  const { summary, notes } = record.visit;
  const keyPoints = (summary?.keyPoints ?? []).map((keyPoint) => keyPoint.text).filter(hasText);
  const followUps = record.followUps.filter((followUp) => hasText(followUp.text));
  const images = record.photos.map((photo) => ({
    photo,
    caption: i18n.t(`photos.kinds.${photo.kind}`),
  }));
  const conversation = record.turns.map(
    (turn) =>
      `${i18n.t(`interpreter.sides.${turn.side}`)}: ${getTurnTexts(turn, 'me').primary.text}`,
  );
  const blocks: ReportBlock[] = [];

  function appendField(
    field: 'summary' | 'terms' | 'keyPoints' | 'notes' | 'conversation' | 'photos' | 'followUps',
    block: ReportBlock,
  ) {
    blocks.push({ type: 'heading', level: 4, text: i18n.t(`report.fields.${field}`) }, block);
  }

  if (summary && hasText(summary.text))
    appendField('summary', { type: 'paragraph', text: summary.text });
  if (record.terms.length > 0) appendField('terms', buildTermsTable(record.terms, i18n.t));
  if (keyPoints.length > 0) appendField('keyPoints', { type: 'list', items: keyPoints });
  if (hasText(notes)) appendField('notes', { type: 'paragraph', text: notes });
  if (conversation.length > 0) appendField('conversation', { type: 'list', items: conversation });
  if (images.length > 0) appendField('photos', { type: 'images', images });
  if (followUps.length > 0) appendField('followUps', { type: 'checklist', items: followUps });
  return blocks;
}

function buildCompanyBlocks(
  { exhibitor, records, latestRecord, rating }: CompanyReport,
  i18n: I18n,
): ReportBlock[] {
  const profile = joinDetails([
    formatRating(rating),
    exhibitor?.localName,
    exhibitor?.hallName,
    exhibitor?.boothCode,
    exhibitor?.country,
    exhibitor?.categories.join(', '),
    exhibitor?.website,
  ]);
  return [
    { type: 'heading', level: 3, text: getCompanyName(latestRecord, i18n.t) },
    ...records.flatMap((record, index): ReportBlock[] => {
      const visitStart = formatVisitStart(record, i18n).join(' ');
      return [
        { type: 'caption', text: index === 0 ? `${profile}\n${visitStart}` : visitStart },
        ...buildVisitBlocks(record, i18n),
      ];
    }),
  ];
}

function buildScheduleTable({ records }: TripReport, i18n: I18n): ReportBlock {
  return {
    type: 'table',
    header: SCHEDULE_FIELDS.map((field) => i18n.t(`report.fields.${field}`)),
    rows: records.map((record) => [
      ...formatVisitStart(record, i18n),
      getCompanyName(record, i18n.t),
      joinDetails([record.exhibitor?.hallName, record.exhibitor?.boothCode]),
      formatRating(record.visit.rating),
    ]),
  };
}

/** Lays out `report` in the interface language. Fields without content are omitted. */
export function buildReportDocument(report: TripReport, i18n: I18n): ReportDocument {
  const { show, dateRange, companies } = report;
  const language = getInterfaceLanguage(i18n);
  const title = i18n.t('report.documentTitle', { showName: show.name });
  const totals = countReportTotals(report);

  return {
    title,
    language,
    blocks: [
      { type: 'heading', level: 1, text: title },
      {
        type: 'caption',
        text: joinDetails([
          formatDateRange(dateRange.startDate, dateRange.endDate, language),
          show.city,
        ]),
      },
      { type: 'heading', level: 2, text: i18n.t('report.sections.overview') },
      {
        type: 'table',
        header: totals.map(({ name }) => i18n.t(`report.totals.${name}`)),
        rows: [totals.map(({ count }) => String(count))],
      },
      { type: 'heading', level: 2, text: i18n.t('report.sections.visits') },
      buildScheduleTable(report, i18n),
      { type: 'heading', level: 2, text: i18n.t('report.sections.companies') },
      ...companies.flatMap((company) => buildCompanyBlocks(company, i18n)),
    ],
  };
}
