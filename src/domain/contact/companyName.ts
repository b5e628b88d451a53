import { normalizeSearchText, normalizeWords } from '../search/normalizeText';
import {
  CJK_INDUSTRY,
  CJK_LEGAL_FORM,
  CJK_PLACE,
  LATIN_INDUSTRY,
  LATIN_LEGAL_FORM,
  LATIN_PLACE,
  SHORT_LEGAL_FORM,
} from './card/vocabulary/companies';
import type { CompanyDomain } from './companyDomains';

const LEGAL_FORM = new RegExp(`${CJK_LEGAL_FORM}|${LATIN_LEGAL_FORM}\\.?$`, 'gi');
const TRAILING_SHORT_LEGAL_FORM = new RegExp(`(?<!,) ${SHORT_LEGAL_FORM}\\.?$`);
const GENERIC_WORDS = new RegExp(
  [LATIN_INDUSTRY, LATIN_PLACE, CJK_INDUSTRY, CJK_PLACE].join('|'),
  'gi',
);
const MIN_BRAND_LENGTH = 3;

export function removeLegalForm(name: string): string {
  return name.replace(LEGAL_FORM, '').replace(TRAILING_SHORT_LEGAL_FORM, '');
}

export function hasLegalForm(name: string): boolean {
  return removeLegalForm(name) !== name;
}

/** Returns the normalized distinctive part: "huaxin" for "Shenzhen Huaxin Motor Co., Ltd.". */
export function extractBrand(name: string): string {
  return normalizeSearchText(removeLegalForm(name).replace(GENERIC_WORDS, ''));
}

/** True if a domain starts with the brand of `name`, or `name` starts with a domain. */
export function resemblesDomain(name: string, domains: readonly CompanyDomain[]): boolean {
  const brand = extractBrand(name);
  const words = normalizeWords(removeLegalForm(name)).trim().split(' ');
  return domains.some((domain) => {
    const domainName = normalizeSearchText(domain.name);
    return (
      (brand.length >= MIN_BRAND_LENGTH && domainName.startsWith(brand)) ||
      words.some((_, index) => words.slice(0, index + 1).join('') === domainName)
    );
  });
}
