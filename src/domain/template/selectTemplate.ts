import { normalizeWords } from '../search/normalizeText';
import { getBuiltInTemplate } from './builtInTemplates';
import { EXCLUDED_WORDS, INDUSTRY_KEYWORDS } from './industryKeywords';
import { INDUSTRIES, type Industry, type Template } from './template';
import { createTemplateSnapshot } from './templateEdits';

const EXCLUDED_WORD_PATTERN = new RegExp(EXCLUDED_WORDS.join('|'), 'g');

function normalizeCategory(category: string): string {
  return normalizeWords(category).replace(EXCLUDED_WORD_PATTERN, ' ');
}

/** The last keyword wins: a compound ends with its head noun, as in "battery connectors". */
function findIndustry(category: string): Industry | null {
  const text = normalizeCategory(category);
  let matchedIndustry: Industry | null = null;
  let matchedIndex = -1;
  for (const industry of INDUSTRIES) {
    for (const keyword of INDUSTRY_KEYWORDS[industry].flat()) {
      const index = text.lastIndexOf(keyword);
      if (index > matchedIndex) {
        matchedIndustry = industry;
        matchedIndex = index;
      }
    }
  }
  return matchedIndustry;
}

/**
 * Returns the template of the first category that names an industry, or the general template.
 * The first non-empty entry of `customTemplates` for that industry overrides the built-in one.
 */
export function selectTemplate(
  categories: readonly string[],
  customTemplates: readonly Template[] = [],
): Template {
  const industry = categories.map(findIndustry).find(Boolean) ?? 'general';
  const customTemplate = customTemplates
    .filter((template) => template.industry === industry)
    .map(createTemplateSnapshot)
    .find(({ questions, checkpoints }) => questions.length + checkpoints.length > 0);
  return customTemplate ?? getBuiltInTemplate(industry);
}
