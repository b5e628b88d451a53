import { normalizeSearchText } from './searchKeys';

const MAX_LISTED_CATEGORY_COUNT = 5;

/** Returns the categories for a one-line result row, with those that match `terms` first. */
export function selectListedCategories(
  categories: readonly string[],
  terms: readonly string[],
): string[] {
  const matchingCategories = categories.filter((category) =>
    terms.some((term) => normalizeSearchText(category).includes(term)),
  );
  return [...new Set([...matchingCategories, ...categories])].slice(0, MAX_LISTED_CATEGORY_COUNT);
}
