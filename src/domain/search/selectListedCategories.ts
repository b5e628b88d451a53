import { buildFieldKeys } from './searchKeys';
import { buildTermCondition } from './searchQuery';

const MAX_LISTED_CATEGORY_COUNT = 5;

/** Returns the categories for a one-line result row, with those that match `terms` first. */
export function selectListedCategories(
  categories: readonly string[],
  terms: readonly string[],
): string[] {
  const substrings = terms.flatMap(buildTermCondition).flat();
  const matchingCategories = categories.filter((category) =>
    buildFieldKeys(category).some((key) => substrings.some((substring) => key.includes(substring))),
  );
  return [...new Set([...matchingCategories, ...categories])].slice(0, MAX_LISTED_CATEGORY_COUNT);
}
