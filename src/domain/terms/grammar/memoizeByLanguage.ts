import type { Language } from '../../language/language';

/** Defers `compile` to each language's first use, so that app startup compiles no table. */
export function memoizeByLanguage<Grammar extends object>(
  compile: (language: Language) => Grammar,
): (language: Language) => Grammar {
  const grammars: Partial<Record<Language, Grammar>> = {};
  return (language) => (grammars[language] ??= compile(language));
}
