import type { TFunction } from 'i18next';

import { type ComparisonRow, listRowTerms } from '../../domain/report/comparisonRow';
import { hasUnconfirmedTerms } from '../../domain/report/tripReport';
import type { TermValue } from '../../domain/terms/term';
import type { Term } from '../../domain/terms/visitTerm';
import { formatTermConditions, formatTermValue, getCompanyName, joinDetails } from '../../i18n';

export const UNCONFIRMED_MARK = '†';
const MAX_CATEGORY_COUNT = 2;

/** A null text is unknown. */
export interface ComparisonRowTexts {
  readonly companyName: string;
  /** The named product, or else the exhibitor's first categories. */
  readonly product: string | null;
  readonly prices: readonly { amount: string; basis: string; isBest: boolean }[];
  readonly moq: string | null;
  readonly leadTime: string | null;
  readonly certifications: string | null;
  /** In a `partial` row each unconfirmed value ends with UNCONFIRMED_MARK. */
  readonly confirmation: 'complete' | 'partial' | 'none';
}

function getConfirmation(terms: readonly Term[]): ComparisonRowTexts['confirmation'] {
  if (!hasUnconfirmedTerms({ terms })) return 'complete';
  return terms.some(({ isConfirmed }) => isConfirmed) ? 'partial' : 'none';
}

function formatPriceBasis(price: TermValue, incoterms: string | null, t: TFunction): string {
  const unknownFields = [
    price.unit === null && t('reportDocument.basis.currency'),
    !price.taxBasis && t('reportDocument.basis.tax'),
    incoterms === null && t('reportDocument.basis.incoterm'),
  ]
    .filter(Boolean)
    .join(', ');
  return joinDetails([
    incoterms,
    formatTermConditions(t, price),
    unknownFields && t('reportDocument.basis.unknown', { fields: unknownFields }),
  ]);
}

export function formatComparisonRow(row: ComparisonRow, t: TFunction): ComparisonRowTexts {
  const { exhibitor, latestRecord } = row.company;
  const confirmation = getConfirmation(listRowTerms(row));

  function formatValue({ value, isConfirmed }: Term): string {
    const isMarked = confirmation === 'partial' && !isConfirmed;
    return formatTermValue(t, value) + (isMarked ? UNCONFIRMED_MARK : '');
  }

  function joinValues(terms: readonly Term[], separator = ' / '): string | null {
    return terms.map(formatValue).join(separator) || null;
  }

  return {
    companyName: getCompanyName(latestRecord, t),
    product: row.product || exhibitor?.categories.slice(0, MAX_CATEGORY_COUNT).join(', ') || null,
    prices: row.prices.map(({ term, isBest }) => ({
      amount: formatValue(term),
      basis: formatPriceBasis(term.value, joinValues(row.incoterms), t),
      isBest,
    })),
    moq: joinValues(row.moqs),
    leadTime: joinValues(row.leadTimes),
    certifications: joinValues(row.certifications, ', '),
    confirmation,
  };
}
