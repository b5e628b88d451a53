import { getLocalizedText } from '../../domain/language/language';
import { buildComparison } from '../../domain/report/comparison';
import {
  buildCompanyRows,
  type ComparisonRow,
  listRowTerms,
} from '../../domain/report/comparisonRow';
import type { ReportBlock } from '../../domain/report/reportDocument';
import { hasUnconfirmedTerms, type TripReport } from '../../domain/report/tripReport';
import { getInterfaceLanguage, type I18n } from '../../i18n';
import { buildSection, buildTable, buildText } from './buildBlocks';
import {
  type ComparisonRowTexts,
  formatComparisonRow,
  UNCONFIRMED_MARK,
} from './formatComparisonRow';
import { formatCompanyName, formatRating } from './formatVisitFields';

/** Keeps the table on the first page. */
const MAX_TOP_RATED_COUNT = 5;

function formatPrices({ prices }: ComparisonRowTexts, { t }: I18n): string {
  return prices
    .flatMap(({ amount, basis, isBest }) => [
      amount,
      `(${basis})`,
      ...(isBest ? [`▼ ${t('reportDocument.bestOnBasis')}`] : []),
    ])
    .join('\n');
}

function buildOffersTable(rows: readonly ComparisonRow[], i18n: I18n): ReportBlock[] {
  const { t } = i18n;
  const unknown = t('reportDocument.unknown');
  const offers = rows.map((row) => ({ ...formatComparisonRow(row, t), company: row.company }));
  return buildTable(offers, [
    [
      t('reportDocument.fields.company'),
      17,
      ({ company, confirmation }) =>
        formatCompanyName(company.latestRecord, i18n) +
        (confirmation === 'none' ? `\n${UNCONFIRMED_MARK} ${t('terms.unconfirmed')}` : ''),
    ],
    [t('reportDocument.fields.product'), 19, ({ product }) => product ?? unknown],
    [
      t('reportDocument.fields.priceWithBasis'),
      23,
      (offer) => formatPrices(offer, i18n) || unknown,
    ],
    [t('terms.kinds.moq'), 10, ({ moq }) => moq ?? unknown],
    [t('terms.kinds.leadTime'), 11, ({ leadTime }) => leadTime ?? unknown],
    [
      t('reportDocument.fields.certifications'),
      13,
      ({ certifications }) => certifications ?? unknown,
    ],
    [
      t('reportDocument.fields.rating'),
      12,
      ({ company }) => formatRating(company.rating) ?? t('reportDocument.unrated'),
    ],
  ]);
}

function buildLegend(rows: readonly ComparisonRow[], { t }: I18n): ReportBlock[] {
  const lines = [
    rows.some(({ prices }) => prices.some(({ isBest }) => isBest)) &&
      `▼ ${t('reportDocument.bestPriceLegend')}`,
    hasUnconfirmedTerms({ terms: rows.flatMap(listRowTerms) }) &&
      t('reportDocument.unconfirmedLegend'),
  ];
  return buildText('caption', lines.filter(Boolean).join('\n'));
}

/** Ends with a page break, so that the first page can be read without the rest. */
export function buildTopRatedBlocks({ topRatedCompanies }: TripReport, i18n: I18n): ReportBlock[] {
  if (topRatedCompanies.length === 0) return [];
  const count = topRatedCompanies.length - MAX_TOP_RATED_COUNT;
  const rows = topRatedCompanies.slice(0, MAX_TOP_RATED_COUNT).flatMap(buildCompanyRows);
  return [
    ...buildOffersTable(rows, i18n),
    ...buildText('caption', count > 0 ? i18n.t('reportDocument.moreTopRated', { count }) : ''),
    ...buildLegend(rows, i18n),
    { type: 'pageBreak' },
  ];
}

export function buildComparisonBlocks({ companies }: TripReport, i18n: I18n): ReportBlock[] {
  const groups = buildComparison(companies);
  return [
    ...buildLegend(
      groups.flatMap(({ rows }) => rows),
      i18n,
    ),
    ...groups.flatMap(({ title, rows }) =>
      buildSection(
        3,
        getLocalizedText(title, getInterfaceLanguage(i18n)),
        buildOffersTable(rows, i18n),
      ),
    ),
  ];
}
