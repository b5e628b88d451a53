import type { CellValue } from '../../domain/report/renderCsv';
import { getVisitDate, type TripReport } from '../../domain/report/tripReport';
import { getLocalTime, MS_PER_MINUTE } from '../../domain/time/time';
import type { VisitRecord } from '../../domain/visit/visitRecord';
import { getCompanyName, type I18n } from '../../i18n';

type Column = [header: string, getValue: (record: VisitRecord) => CellValue | undefined];

function joinTexts(items: readonly { text: string }[] = []): string {
  return items.map((item) => item.text).join('\n');
}

/** Returns a header row followed by one row for each visit. */
export function buildVisitRows({ records }: TripReport, { t }: I18n): CellValue[][] {
  const columns: Column[] = [
    [t('report.fields.date'), getVisitDate],
    [t('report.fields.time'), ({ visit }) => getLocalTime(visit.startedAt, visit.utcOffsetMinutes)],
    [
      t('report.fields.durationMinutes'),
      ({ visit }) =>
        visit.finishedAt && Math.ceil((visit.finishedAt - visit.startedAt) / MS_PER_MINUTE),
    ],
    [t('report.fields.company'), (record) => getCompanyName(record, t)],
    [t('report.fields.hall'), ({ exhibitor }) => exhibitor?.hallName],
    [t('report.fields.booth'), ({ exhibitor }) => exhibitor?.boothCode],
    [t('report.fields.country'), ({ exhibitor }) => exhibitor?.country],
    [t('report.fields.categories'), ({ exhibitor }) => exhibitor?.categories.join(', ')],
    [t('report.fields.website'), ({ exhibitor }) => exhibitor?.website],
    [t('report.fields.rating'), ({ visit }) => visit.rating],
    [t('report.fields.summary'), ({ visit }) => visit.summary?.text],
    [t('report.fields.keyPoints'), ({ visit }) => joinTexts(visit.summary?.keyPoints)],
    [t('report.fields.followUps'), ({ followUps }) => joinTexts(followUps)],
    [t('report.fields.notes'), ({ visit }) => visit.notes],
    [t('report.fields.photos'), ({ photos }) => photos.length],
  ];
  return [
    columns.map(([header]) => header),
    ...records.map((record) => columns.map(([, getValue]) => getValue(record) ?? null)),
  ];
}
