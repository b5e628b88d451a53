import { normalizeSearchText } from '../search/normalizeText';
import type { TermKind } from '../terms/term';
import type { Term } from '../terms/visitTerm';
import type { VisitRecord } from '../visit/visitRecord';
import { groupBy } from './groupBy';
import type { CompanyReport } from './tripReport';

const PRODUCT_TERM_KINDS: readonly TermKind[] = ['unitPrice', 'moq', 'leadTime', 'certification'];

interface ComparedPrice {
  readonly term: Term;
  readonly isBest: boolean;
}

/** One company's offer for one product. An empty list means that the value is unknown. */
export interface ComparisonRow {
  readonly id: string;
  readonly company: CompanyReport;
  /** The visit that states the prices, or the latest visit when there is no price. */
  readonly visitId: string;
  /** Empty unless the user named the product. */
  readonly product: string;
  readonly prices: readonly ComparedPrice[];
  readonly incoterms: readonly Term[];
  readonly moqs: readonly Term[];
  readonly leadTimes: readonly Term[];
  readonly certifications: readonly Term[];
}

/** Ignores case, spacing and punctuation except a decimal point: 1.5 kW differs from 15 kW. */
export function getProductKey({ product }: { readonly product: string }): string {
  return product
    .split(/\.(?=\d)/)
    .map(normalizeSearchText)
    .join('.');
}

export function listRowTerms(row: ComparisonRow): Term[] {
  const { prices, incoterms, moqs, leadTimes, certifications } = row;
  return [prices.map(({ term }) => term), incoterms, moqs, leadTimes, certifications].flat();
}

function filterTerms({ terms }: VisitRecord, kind: TermKind, productKey: string): Term[] {
  return terms.filter((term) => term.value.kind === kind && getProductKey(term) === productKey);
}

/** Keeps one term for each distinct value, preferring a confirmed one. */
function deduplicateTerms(terms: readonly Term[]): Term[] {
  const groups = groupBy(terms, ({ value: { min, max, unit, code, quantityBreak, taxBasis } }) =>
    [min, max, unit, code, quantityBreak, taxBasis].join(),
  );
  return Array.from(groups.values(), (group) => group.find((term) => term.isConfirmed) ?? group[0]);
}

/** Returns the matching terms of the last record that has any. */
function findLatestTerms(records: readonly VisitRecord[], kind: TermKind, productKey: string) {
  const termLists = records.map((record) => filterTerms(record, kind, productKey));
  return deduplicateTerms(termLists.filter((terms) => terms.length > 0).at(-1) ?? []);
}

/** Like findLatestTerms, but falls back to the terms that name no product. */
function findApplicableTerms(records: readonly VisitRecord[], kind: TermKind, productKey: string) {
  const terms = findLatestTerms(records, kind, productKey);
  return terms.length > 0 ? terms : findLatestTerms(records, kind, '');
}

function buildRow(company: CompanyReport, product: string): ComparisonRow {
  const { records, latestRecord } = company;
  const productKey = getProductKey({ product });
  const prices = findLatestTerms(records, 'unitPrice', productKey);
  const priceRecord = records.find(({ visit }) => visit.id === prices[0]?.visitId) ?? latestRecord;
  return {
    id: `${company.id}:${productKey}`,
    company,
    visitId: priceRecord.visit.id,
    product,
    prices: prices.map((term) => ({ term, isBest: false })),
    // An Incoterm from another visit may belong to another price.
    incoterms: findApplicableTerms([priceRecord], 'incoterm', productKey),
    moqs: findApplicableTerms(records, 'moq', productKey),
    leadTimes: findApplicableTerms(records, 'leadTime', productKey),
    certifications: deduplicateTerms(
      records.flatMap((record) =>
        [productKey, ''].flatMap((key) => filterTerms(record, 'certification', key)),
      ),
    ),
  };
}

/** Returns a row for each named product and one for prices that name none; at least one row. */
export function buildCompanyRows(company: CompanyReport): ComparisonRow[] {
  const productTerms = company.records
    .flatMap(({ terms }) => terms)
    .filter(({ value }) => PRODUCT_TERM_KINDS.includes(value.kind))
    .filter((term) => term.value.kind === 'unitPrice' || getProductKey(term) !== '');
  const products = Array.from(
    groupBy(productTerms, getProductKey).values(),
    ([term]) => term.product,
  );
  return (products.length > 0 ? products : ['']).map((product) => buildRow(company, product));
}
