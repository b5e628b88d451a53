import { groupBy } from '../../domain/report/groupBy';
import { splitPrintableLines } from '../../domain/report/plainText';
import type { ReportBlock, ReportDocument } from '../../domain/report/reportDocument';
import { countReportTotals, getVisitDate, type TripReport } from '../../domain/report/tripReport';
import {
  formatDateRange,
  formatNumber,
  getInterfaceLanguage,
  type I18n,
  joinDetails,
} from '../../i18n';
import { buildList, buildSection, buildTable, buildText } from './buildBlocks';
import { buildCompanyBlocks } from './buildCompanyBlocks';
import { buildComparisonBlocks, buildTopRatedBlocks } from './buildComparisonBlocks';
import { buildConclusionDraft } from './buildConclusionDraft';
import {
  formatBooth,
  formatCompanyName,
  formatRating,
  formatReportDate,
  formatStartTime,
} from './formatVisitFields';

const LIST_MARKER = /^(?:[-*•·○□■]|\d+[.)])\s/;

function buildOverview(report: TripReport, i18n: I18n): ReportBlock[] {
  const { t } = i18n;
  const { show, author, dateRange, records } = report;
  const facts = [
    { label: t('reportDocument.fields.show'), value: joinDetails([show.name, show.city]) },
    {
      label: t('reportDocument.fields.period'),
      value: formatDateRange(dateRange.startDate, dateRange.endDate, getInterfaceLanguage(i18n)),
    },
    {
      label: t('reportDocument.fields.author'),
      value: joinDetails([author.authorName.trim(), author.department.trim()]),
    },
    { label: t('reportDocument.fields.purpose'), value: show.reportPurpose.trim() },
  ];
  const totals = [
    { name: 'visitCount', count: records.length } as const,
    ...countReportTotals(report),
  ];
  return [
    { type: 'facts', items: facts.filter(({ value }) => value !== '') },
    {
      type: 'figures',
      items: totals.map(({ name, count }) => ({
        label: t(`reportDocument.totals.${name}`),
        value: formatNumber(count),
      })),
    },
  ];
}

/** Each line becomes a list item, unless there is only one or the user typed list markers. */
function buildConclusion(report: TripReport, i18n: I18n): ReportBlock[] {
  const lines = splitPrintableLines(
    report.show.reportConclusion ?? buildConclusionDraft(report, i18n),
  );
  return lines.length === 1 || lines.some((line) => LIST_MARKER.test(line))
    ? buildText('paragraph', lines.join('\n'))
    : buildList(lines);
}

function buildDailyVisits({ records }: TripReport, i18n: I18n): ReportBlock[] {
  const { t } = i18n;
  return [...groupBy(records, getVisitDate)].flatMap(([date, dayRecords]) =>
    buildSection(
      4,
      joinDetails([
        formatReportDate(date, i18n),
        t('reportDocument.visitCount', { count: dayRecords.length }),
      ]),
      buildTable(dayRecords, [
        [t('reportDocument.fields.time'), 8, formatStartTime],
        [t('reportDocument.fields.company'), 35, (record) => formatCompanyName(record, i18n)],
        [t('reportDocument.fields.booth'), 19, ({ exhibitor }) => formatBooth(exhibitor)],
        [
          t('reportDocument.fields.categories'),
          26,
          ({ exhibitor }) => exhibitor?.categories.join(', ') ?? '',
        ],
        [t('reportDocument.fields.rating'), 12, ({ visit }) => formatRating(visit.rating) ?? ''],
      ]),
    ),
  );
}

function buildCompanies({ companies, includesAnswers }: TripReport, i18n: I18n): ReportBlock[] {
  return companies.flatMap((company) => buildCompanyBlocks(company, includesAnswers, i18n));
}

function buildFollowUps({ followUps }: TripReport, i18n: I18n): ReportBlock[] {
  const { t } = i18n;
  return buildTable(followUps, [
    [t('reportDocument.fields.action'), 43, ({ followUp }) => followUp.text],
    [t('reportDocument.fields.company'), 28, ({ record }) => formatCompanyName(record, i18n)],
    [
      t('reportDocument.fields.dueDate'),
      20,
      ({ followUp: { dueDate } }) =>
        dueDate ? formatReportDate(dueDate, i18n) : t('reportDocument.noDueDate'),
    ],
    [
      t('terms.status'),
      9,
      ({ followUp }) => t(followUp.isDone ? 'reportDocument.done' : 'reportDocument.open'),
    ],
  ]);
}

function buildUnvisitedTargets({ unvisitedTargets }: TripReport, { t }: I18n): ReportBlock[] {
  return buildTable(unvisitedTargets, [
    [t('reportDocument.fields.company'), 31, ({ name }) => name],
    [t('reportDocument.fields.booth'), 19, formatBooth],
    [t('reportDocument.fields.categories'), 23, ({ categories }) => categories.join(', ')],
    [t('reportDocument.fields.website'), 27, ({ website }) => website ?? ''],
  ]);
}

const SECTION_BUILDERS = [
  ['overview', buildOverview],
  ['conclusion', buildConclusion],
  ['topRated', buildTopRatedBlocks],
  ['visits', buildDailyVisits],
  ['comparison', buildComparisonBlocks],
  ['companies', buildCompanies],
  ['followUps', buildFollowUps],
  ['unvisitedTargets', buildUnvisitedTargets],
] as const;

/** Lays out `report` in the interface language. Empty sections are omitted before numbering. */
export function buildReportDocument(report: TripReport, i18n: I18n): ReportDocument {
  const title = i18n.t('reportDocument.title', { showName: report.show.name });
  const sectionBlocks = SECTION_BUILDERS.map(([name, buildContent]) => ({
    name,
    blocks: buildContent(report, i18n),
  }))
    .filter(({ blocks }) => blocks.length > 0)
    .flatMap(({ name, blocks }, index) =>
      buildSection(2, `${index + 1}. ${i18n.t(`reportDocument.sections.${name}`)}`, blocks),
    );
  return {
    title,
    language: getInterfaceLanguage(i18n),
    blocks: [{ type: 'heading', level: 1, text: title }, ...sectionBlocks],
  };
}
