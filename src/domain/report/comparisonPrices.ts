import { normalizeSearchText } from '../search/normalizeText';
import type { Industry } from '../template/template';
import { findNamedUnit } from '../terms/termUnits';
import type { Term } from '../terms/visitTerm';
import { type ComparisonRow, getProductKey } from './comparisonRow';
import { groupBy } from './groupBy';

interface Offer {
  readonly term: Term;
  readonly min: number;
  readonly max: number;
  readonly companyId: string;
  readonly productKey: string;
  /** The exhibitor's first category, which the comparison displays for an unnamed product. */
  readonly categoryKey: string;
  /** Equal when currency, order unit, quantity break, tax basis and Incoterm are equal. */
  readonly basisKey: string;
}

/** Omits a price with no currency, and a price whose Incoterm or order unit is ambiguous. */
function listOffers(row: ComparisonRow): Offer[] {
  // A price stores no denominator, so the MOQ's unit distinguishes per-kilogram from per-piece.
  const orderUnits = [...new Set(row.moqs.map(({ value }) => findNamedUnit(value.unit)))];
  if (row.incoterms.length > 1 || orderUnits.length > 1) return [];
  const incoterm = row.incoterms[0]?.value.code?.toUpperCase();
  const categoryKey = normalizeSearchText(row.company.exhibitor?.categories[0] ?? '');
  return row.prices.flatMap(({ term }) => {
    const { min, max, unit, quantityBreak, taxBasis } = term.value;
    if (min === null || max === null || unit === null) return [];
    const basisKey = [unit, orderUnits[0], quantityBreak, taxBasis, incoterm].join();
    return {
      term,
      min,
      max,
      companyId: row.company.id,
      productKey: getProductKey(row),
      categoryKey,
      basisKey,
    };
  });
}

function groupByNonEmptyKey(
  offers: readonly Offer[],
  key: 'productKey' | 'categoryKey',
): Offer[][] {
  const groups = groupBy(offers, (offer) => offer[key]);
  groups.delete('');
  return [...groups.values()];
}

/**
 * Returns all offers as one group when no product names or categories differ, except in `general`,
 * which mixes unrelated goods. Otherwise groups by product name, and unnamed products by category.
 */
function groupByProduct(offers: readonly Offer[], industry: Industry): (readonly Offer[])[] {
  const namedGroups = groupByNonEmptyKey(offers, 'productKey');
  const categoryCount = groupByNonEmptyKey(offers, 'categoryKey').length;
  if (industry !== 'general' && namedGroups.length <= 1 && categoryCount <= 1) return [offers];
  const unnamedOffers = offers.filter(({ productKey }) => productKey === '');
  return [...namedGroups, ...groupByNonEmptyKey(unnamedOffers, 'categoryKey')];
}

/** Returns no offer when no other company is more expensive, or when price ranges overlap. */
function findLowestOffers(offers: readonly Offer[]): Offer[] {
  const min = Math.min(...offers.map((offer) => offer.min));
  const max = Math.min(...offers.map((offer) => offer.max));
  const isLowest = (offer: Offer) => offer.min === min && offer.max === max;
  const higherOffers = offers.filter((offer) => !isLowest(offer));
  if (higherOffers.some((offer) => offer.min < max)) return [];
  return offers.filter(
    (offer) =>
      isLowest(offer) && higherOffers.some(({ companyId }) => companyId !== offer.companyId),
  );
}

/** Sets `isBest` on the lowest price of each comparable set among the rows of one industry. */
export function markBestPrices(
  rows: readonly ComparisonRow[],
  industry: Industry,
): ComparisonRow[] {
  const offersByBasis = groupBy(rows.flatMap(listOffers), ({ basisKey }) => basisKey);
  const bestTerms = new Set(
    [...offersByBasis.values()]
      .flatMap((offers) => groupByProduct(offers, industry))
      .flatMap(findLowestOffers)
      .map(({ term }) => term),
  );
  return rows.map((row) => ({
    ...row,
    prices: row.prices.map(({ term }) => ({ term, isBest: bestTerms.has(term) })),
  }));
}
