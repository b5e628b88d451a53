import type { CellValue } from '../../domain/report/reportDocument';
import { getVisitDate, type TripReport } from '../../domain/report/tripReport';
import { MS_PER_MINUTE } from '../../domain/time/time';
import type { I18n } from '../../i18n';
import { buildSheetRows } from './buildSheetRows';
import { listContactLines } from './formatContacts';
import {
  formatCompanyName,
  formatNotes,
  formatStartTime,
  formatSummary,
  listFollowUpLines,
  listKeyPoints,
  listTermLines,
} from './formatVisitFields';

/** Returns a header row followed by one row for each visit. */
export function buildVisitRows({ records }: TripReport, i18n: I18n): CellValue[][] {
  const { t } = i18n;
  return buildSheetRows(records, [
    [t('reportDocument.fields.date'), getVisitDate],
    [t('reportDocument.fields.time'), formatStartTime],
    [
      t('reportDocument.fields.durationMinutes'),
      ({ visit }) =>
        visit.finishedAt && Math.ceil((visit.finishedAt - visit.startedAt) / MS_PER_MINUTE),
    ],
    [t('reportDocument.fields.company'), (record) => formatCompanyName(record, i18n)],
    [t('reportDocument.fields.hall'), ({ exhibitor }) => exhibitor?.hallName],
    [t('reportDocument.fields.booth'), ({ exhibitor }) => exhibitor?.boothCode],
    [t('reportDocument.fields.country'), ({ exhibitor }) => exhibitor?.country],
    [t('reportDocument.fields.categories'), ({ exhibitor }) => exhibitor?.categories.join(', ')],
    [t('reportDocument.fields.website'), ({ exhibitor }) => exhibitor?.website],
    [t('reportDocument.fields.contacts'), (record) => listContactLines(record, i18n).join('\n')],
    [t('reportDocument.fields.rating'), ({ visit }) => visit.rating],
    [t('reportDocument.fields.summary'), (record) => formatSummary(record, i18n)],
    [t('terms.title'), (record) => listTermLines(record, i18n).join('\n')],
    [t('reportDocument.fields.keyPoints'), (record) => listKeyPoints(record).join('\n')],
    [t('reportDocument.fields.followUps'), (record) => listFollowUpLines(record, i18n).join('\n')],
    [t('reportDocument.fields.notes'), (record) => formatNotes(record, i18n)],
    [t('reportDocument.fields.photos'), ({ photos }) => photos.length],
  ]);
}
