import type { Language } from '../../language/language';
import { EN_QUANTITIES } from '../vocabulary/enQuantities';
import { JA_QUANTITIES } from '../vocabulary/jaQuantities';
import { KO_QUANTITIES } from '../vocabulary/koQuantities';
import { ZH_QUANTITIES } from '../vocabulary/zhQuantities';
import { memoizeByLanguage } from './memoizeByLanguage';
import { compilePatterns, createLexicon, joinPatterns } from './patterns';
import type { QuantityVocabulary } from './quantityVocabulary';

function compileQuantityGrammar(...vocabularies: QuantityVocabulary[]) {
  const numerals = vocabularies.flatMap((table) => table.numerals);
  const unitPrefixes = vocabularies.flatMap((table) => table.unitPrefixes);
  const idioms = vocabularies.flatMap((table) => table.idioms);
  const startPatterns = [...idioms, ...unitPrefixes, ...numerals].map(([pattern]) => pattern);
  return {
    candidates: createLexicon([
      [joinPatterns(vocabularies.flatMap((table) => table.nonQuantities)), { isQuantity: false }],
      [joinPatterns(startPatterns), { isQuantity: true }],
    ]),
    numerals: createLexicon(numerals),
    unitPrefixes: createLexicon(unitPrefixes),
    unitSuffixes: createLexicon(vocabularies.flatMap((table) => table.unitSuffixes)),
    idioms: createLexicon(idioms),
    numeralSeparator: compilePatterns(vocabularies.flatMap((table) => table.numeralSeparators)),
    rangeConnector: compilePatterns(vocabularies.flatMap((table) => table.rangeConnectors)),
    halfSuffix: compilePatterns(vocabularies.flatMap((table) => table.halfSuffixes)),
    bareDecimals: compilePatterns(vocabularies.flatMap((table) => table.bareDecimals)),
    hasImplicitMagnitude: vocabularies.some((table) => table.hasImplicitMagnitude),
  };
}

export type QuantityGrammar = ReturnType<typeof compileQuantityGrammar>;

const VOCABULARIES: Readonly<Record<Language, readonly QuantityVocabulary[]>> = {
  zh: [ZH_QUANTITIES, EN_QUANTITIES],
  ja: [JA_QUANTITIES, EN_QUANTITIES],
  ko: [KO_QUANTITIES, EN_QUANTITIES],
  en: [EN_QUANTITIES],
};

export const getQuantityGrammar = memoizeByLanguage((language) =>
  compileQuantityGrammar(...VOCABULARIES[language]),
);
