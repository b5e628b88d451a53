import type { TFunction } from 'i18next';

import { getLocalizedText } from '../../domain/language/language';
import { buildComparison } from '../../domain/report/comparison';
import { listRowTerms } from '../../domain/report/comparisonRow';
import { getLeadTimeDays } from '../../domain/report/comparisonSort';
import type { CellValue, ReportSheet } from '../../domain/report/reportDocument';
import { getVisitDate, type TripReport } from '../../domain/report/tripReport';
import { findNamedUnit } from '../../domain/terms/termUnits';
import type { Term } from '../../domain/terms/visitTerm';
import { formatTermValue, getInterfaceLanguage, type I18n } from '../../i18n';
import { buildSheetRows } from './buildSheetRows';
import { buildVisitRows } from './buildVisitRows';
import { formatComparisonRow } from './formatComparisonRow';
import { buildContactRows } from './formatContacts';
import { formatBooth, formatCompanyName } from './formatVisitFields';

function formatTermsCell(terms: readonly Term[], t: TFunction): string {
  return (
    terms.map(({ value }) => formatTermValue(t, value)).join(' / ') || t('reportDocument.unknown')
  );
}

/** A single MOQ is a number with its unit. A range, or several MOQs, is text. */
function buildMoqCells(
  moqs: readonly Term[],
  t: TFunction,
): { amount: CellValue; unit: CellValue } {
  const value = moqs[0]?.value;
  if (!value || moqs.length > 1 || value.min !== value.max) {
    return { amount: formatTermsCell(moqs, t), unit: null };
  }
  const namedUnit = value.unit === null ? 'piece' : findNamedUnit(value.unit);
  return { amount: value.min, unit: namedUnit ? t(`terms.units.${namedUnit}`) : value.unit };
}

function formatUnconfirmedKinds(terms: readonly Term[], t: TFunction): string {
  const kinds = new Set(terms.filter((term) => !term.isConfirmed).map(({ value }) => value.kind));
  return Array.from(kinds, (kind) => t(`terms.kinds.${kind}`)).join(', ');
}

/** Each price has its own row, so that its amount and quantity break are numeric cells. */
function buildComparisonRows({ companies }: TripReport, i18n: I18n): CellValue[][] {
  const { t } = i18n;
  const unknown = t('reportDocument.unknown');
  const offers = buildComparison(companies).flatMap(({ title, rows }) =>
    rows.flatMap((row) =>
      (row.prices.length > 0 ? row.prices : [null]).map((price) => ({
        title,
        row: { ...row, prices: price ? [price] : [] },
        price: price?.term.value,
        isBest: price?.isBest,
        moq: buildMoqCells(row.moqs, t),
      })),
    ),
  );
  return buildSheetRows(offers, [
    [
      t('reportDocument.fields.industry'),
      ({ title }) => getLocalizedText(title, getInterfaceLanguage(i18n)),
    ],
    [
      t('reportDocument.fields.company'),
      ({ row }) => formatCompanyName(row.company.latestRecord, i18n),
    ],
    [t('reportDocument.fields.booth'), ({ row }) => formatBooth(row.company.exhibitor)],
    [
      t('reportDocument.fields.product'),
      ({ row }) => formatComparisonRow(row, t).product ?? unknown,
    ],
    [t('terms.form.currency'), ({ price }) => price?.unit ?? unknown],
    [t('terms.kinds.unitPrice'), ({ price }) => price?.min ?? unknown],
    [
      t('reportDocument.fields.maxPrice'),
      ({ price }) => (price?.max === price?.min ? null : price?.max),
    ],
    [t('reportDocument.fields.quantityBreak'), ({ price }) => price?.quantityBreak],
    [
      t('terms.form.taxBasis'),
      ({ price }) => (price?.taxBasis ? t(`terms.form.taxBases.${price.taxBasis}`) : unknown),
    ],
    [t('terms.kinds.incoterm'), ({ row }) => formatTermsCell(row.incoterms, t)],
    [
      t('reportDocument.bestPrice'),
      ({ isBest }) => (isBest ? t('reportDocument.bestPrice') : null),
    ],
    [t('terms.kinds.moq'), ({ moq }) => moq.amount],
    [t('reportDocument.fields.moqUnit'), ({ moq }) => moq.unit],
    [t('terms.kinds.leadTime'), ({ row }) => formatTermsCell(row.leadTimes, t)],
    [t('reportDocument.fields.leadTimeDays'), ({ row }) => getLeadTimeDays(row)],
    [
      t('reportDocument.fields.certifications'),
      ({ row }) => formatTermsCell(row.certifications, t),
    ],
    [t('reportDocument.fields.rating'), ({ row }) => row.company.rating],
    [t('terms.unconfirmed'), ({ row }) => formatUnconfirmedKinds(listRowTerms(row), t)],
  ]);
}

function buildFollowUpRows({ followUps }: TripReport, i18n: I18n): CellValue[][] {
  const { t } = i18n;
  return buildSheetRows(followUps, [
    [t('reportDocument.fields.dueDate'), ({ followUp }) => followUp.dueDate],
    [
      t('terms.status'),
      ({ followUp }) => t(followUp.isDone ? 'reportDocument.done' : 'reportDocument.open'),
    ],
    [t('reportDocument.fields.action'), ({ followUp }) => followUp.text],
    [t('reportDocument.fields.company'), ({ record }) => formatCompanyName(record, i18n)],
    [t('reportDocument.fields.booth'), ({ record }) => formatBooth(record.exhibitor)],
    [t('reportDocument.fields.visitDate'), ({ record }) => getVisitDate(record)],
  ]);
}

/** Always returns all four sheets; one without data has only its header row. */
export function buildReportSheets(report: TripReport, i18n: I18n): ReportSheet[] {
  return [
    { name: i18n.t('reportDocument.sheets.visits'), rows: buildVisitRows(report, i18n) },
    { name: i18n.t('reportDocument.sheets.comparison'), rows: buildComparisonRows(report, i18n) },
    { name: i18n.t('reportDocument.sheets.followUps'), rows: buildFollowUpRows(report, i18n) },
    { name: i18n.t('reportDocument.fields.contacts'), rows: buildContactRows(report, i18n) },
  ];
}
