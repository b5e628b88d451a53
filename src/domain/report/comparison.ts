import type { LocalizedText } from '../language/language';
import { getBuiltInTemplate } from '../template/builtInTemplates';
import { selectTemplate } from '../template/selectTemplate';
import { INDUSTRIES, type Industry } from '../template/template';
import { markBestPrices } from './comparisonPrices';
import { buildCompanyRows, type ComparisonRow, listRowTerms } from './comparisonRow';
import { sortComparisonRows } from './comparisonSort';
import { groupBy } from './groupBy';
import type { CompanyReport } from './tripReport';

export type { ComparisonRow };

export interface ComparisonGroup {
  readonly industry: Industry;
  readonly title: LocalizedText;
  /** Highest rating first. */
  readonly rows: readonly ComparisonRow[];
}

/** The latest industry template that the user visited with overrides the exhibitor's categories. */
function getIndustry({ records, exhibitor }: CompanyReport): Industry {
  const templateIndustry = records
    .flatMap(({ visit }) => visit.template?.industry ?? [])
    .filter((industry) => industry !== 'general')
    .at(-1);
  return templateIndustry ?? selectTemplate(exhibitor?.categories ?? []).industry ?? 'general';
}

function hasTerms(row: ComparisonRow): boolean {
  return listRowTerms(row).length > 0;
}

/** Omits a company with neither terms nor a rating, and an industry in which no row has terms. */
export function buildComparison(companies: readonly CompanyReport[]): ComparisonGroup[] {
  const companiesByIndustry = groupBy(companies, getIndustry);
  return INDUSTRIES.map((industry) => {
    const rows = (companiesByIndustry.get(industry) ?? [])
      .flatMap(buildCompanyRows)
      .filter((row) => hasTerms(row) || row.company.rating !== null);
    return {
      industry,
      title: getBuiltInTemplate(industry).title,
      rows: sortComparisonRows(markBestPrices(rows, industry), 'rating'),
    };
  }).filter(({ rows }) => rows.some(hasTerms));
}
