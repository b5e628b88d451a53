import type { TFunction } from 'i18next';

import { type ComparisonRow, listRowTerms } from '../../domain/report/comparisonRow';
import { hasUnconfirmedTerms } from '../../domain/report/tripReport';
import type { TermValue } from '../../domain/terms/term';
import type { Term } from '../../domain/terms/visitTerm';
import { formatTermConditions, formatTermValue, getCompanyName, joinDetails } from '../../i18n';

export const UNCONFIRMED_MARK = '†';
const MAX_CATEGORY_COUNT = 2;

/** A null text is unknown. An unconfirmed value ends with UNCONFIRMED_MARK. */
export interface ComparisonRowTexts {
  readonly companyName: string;
  /** The named product, or else the exhibitor's first categories. */
  readonly product: string | null;
  readonly prices: readonly { amount: string; basis: string; isBest: boolean }[];
  readonly moq: string | null;
  readonly leadTime: string | null;
  readonly certifications: string | null;
  readonly hasUnconfirmedTerms: boolean;
}

function formatMarkedValue({ value, isConfirmed }: Term, t: TFunction): string {
  return formatTermValue(t, value) + (isConfirmed ? '' : UNCONFIRMED_MARK);
}

function joinValues(terms: readonly Term[], t: TFunction, separator = ' / '): string | null {
  return terms.map((term) => formatMarkedValue(term, t)).join(separator) || null;
}

function formatPriceBasis(price: TermValue, incoterms: readonly Term[], t: TFunction): string {
  const unknownFields = [
    price.unit === null && t('reportDocument.basis.currency'),
    !price.taxBasis && t('reportDocument.basis.tax'),
    incoterms.length === 0 && t('reportDocument.basis.incoterm'),
  ]
    .filter(Boolean)
    .join(', ');
  return joinDetails([
    joinValues(incoterms, t),
    formatTermConditions(t, price),
    unknownFields && t('reportDocument.basis.unknown', { fields: unknownFields }),
  ]);
}

export function formatComparisonRow(row: ComparisonRow, t: TFunction): ComparisonRowTexts {
  const { exhibitor, latestRecord } = row.company;
  return {
    companyName: getCompanyName(latestRecord, t),
    product: row.product || exhibitor?.categories.slice(0, MAX_CATEGORY_COUNT).join(', ') || null,
    prices: row.prices.map(({ term, isBest }) => ({
      amount: formatMarkedValue(term, t),
      basis: formatPriceBasis(term.value, row.incoterms, t),
      isBest,
    })),
    moq: joinValues(row.moqs, t),
    leadTime: joinValues(row.leadTimes, t),
    certifications: joinValues(row.certifications, t, ', '),
    hasUnconfirmedTerms: hasUnconfirmedTerms({ terms: listRowTerms(row) }),
  };
}
