import type { Language } from '../../language/language';
import type { TermValue } from '../term';
import { CERTIFICATION_PATTERNS, INCOTERM_PATTERNS } from '../vocabulary/codes';
import { EN_CONTEXTS } from '../vocabulary/enContexts';
import { EN_KEYWORDS } from '../vocabulary/enKeywords';
import { JA_CONTEXTS } from '../vocabulary/jaContexts';
import { JA_KEYWORDS } from '../vocabulary/jaKeywords';
import { KO_CONTEXTS } from '../vocabulary/koContexts';
import { KO_KEYWORDS } from '../vocabulary/koKeywords';
import { ZH_CONTEXTS } from '../vocabulary/zhContexts';
import { ZH_KEYWORDS } from '../vocabulary/zhKeywords';
import type { ContextVocabulary, KeywordVocabulary } from './cueVocabulary';
import { memoizeByLanguage } from './memoizeByLanguage';
import {
  compileContext,
  compilePatterns,
  createLexicon,
  joinPatterns,
  type LexiconEntry,
  type Pattern,
} from './patterns';
import { TOPICS } from './topics';

type ContextName = keyof ContextVocabulary;

const NO_MINIMUM: TermValue = { kind: 'moq', min: 0, max: 0, unit: null, code: null };
const LIST_SEPARATOR =
  '([,/&・和跟与及或とやも와과도]|and|n?or|或者|以及|および|이?랑|이?나|하고|및)?';
const CODE = '[IK]';

function listCodeEntries(
  kind: 'incoterm' | 'certification',
  patternsByCode: Readonly<Record<string, Pattern>>,
): LexiconEntry<TermValue>[] {
  // A certification's acronym followed by digits is a model number: CB-200.
  const lookahead = kind === 'certification' ? '(?!-?[0-9]{2})' : '';
  return Object.entries(patternsByCode).map(([code, pattern]) => [
    `(${pattern})${lookahead}`,
    { kind, min: null, max: null, unit: null, code },
  ]);
}

function compileKeywords(tables: readonly KeywordVocabulary[]) {
  const compileTopics = (side: 'leading' | 'trailing') =>
    createLexicon(
      TOPICS.map(
        (topic) =>
          [joinPatterns(tables.flatMap((table) => table[side][topic] ?? [])), topic] as const,
      ),
    );
  const topicMarker = joinPatterns(tables.flatMap((table) => table.topicMarkers));
  return {
    leadingKeywords: compileTopics('leading'),
    trailingKeywords: compileTopics('trailing'),
    fixedTerms: createLexicon([
      [joinPatterns(tables.flatMap((table) => table.noMinimum)), NO_MINIMUM],
      ...listCodeEntries('incoterm', INCOTERM_PATTERNS),
      ...listCodeEntries('certification', CERTIFICATION_PATTERNS),
    ]),
    taxBases: createLexicon<NonNullable<TermValue['taxBasis']>>([
      [joinPatterns(tables.flatMap((table) => table.taxExcluded)), 'excluded'],
      [joinPatterns(tables.flatMap((table) => table.taxIncluded)), 'included'],
    ]),
    clauseEnding: compilePatterns(
      tables.flatMap((table) => table.clauseEndings),
      'g',
    ),
    topicComma: compilePatterns([`,(?<=${topicMarker},)`], 'g'),
  };
}

function compileContexts(tables: readonly ContextVocabulary[]) {
  const joinSide = (side: 'before' | 'after', ...names: ContextName[]) =>
    joinPatterns(tables.flatMap((table) => names.flatMap((name) => table[name][side] ?? [])));
  const compileNamedContext = (name: ContextName) =>
    compileContext({ before: [joinSide('before', name)], after: [joinSide('after', name)] });
  const earlierCodes = `(${CODE}${LIST_SEPARATOR}){0,6}`;
  const compileDenial = (...names: ContextName[]) => ({
    direct: compileContext({ after: [`${joinSide('after', ...names)}(?!<4>${CODE})`] }),
    listed: compileContext({
      before: [joinSide('before', ...names) + earlierCodes],
      after: [`(${LIST_SEPARATOR}${CODE}){0,6}${joinSide('after', ...names)}`],
    }),
  });
  return {
    contexts: {
      question: compileNamedContext('question'),
      unasserted: compileNamedContext('unasserted'),
      correction: compileNamedContext('correction'),
      unrelated: compileNamedContext('unrelated'),
      perUnit: compileNamedContext('perUnit'),
      lotPrice: compileNamedContext('lotPrice'),
      priceHint: compileNamedContext('priceHint'),
      leadTimeHint: compileNamedContext('leadTimeHint'),
      orderCondition: compileNamedContext('orderCondition'),
      upperBound: compileNamedContext('upperBound'),
      breakFollows: compileNamedContext('breakFollows'),
      variant: compileNamedContext('variant'),
      phraseStart: compileNamedContext('phraseStart'),
      phraseEnd: compileNamedContext('phraseEnd'),
      codeAffirmed: compileContext({
        before: [joinSide('before', 'codeAffirmed') + earlierCodes],
        after: [`${joinSide('after', 'codeAffirmed')}(?!<1>${CODE})`],
      }),
    },
    denials: {
      incoterm: compileDenial('codeDenied'),
      certification: compileDenial('codeDenied', 'certificationPending'),
    },
  };
}

function compileCueGrammar(
  keywords: readonly KeywordVocabulary[],
  contexts: readonly ContextVocabulary[],
) {
  return { ...compileKeywords(keywords), ...compileContexts(contexts) };
}

export type CueGrammar = ReturnType<typeof compileCueGrammar>;

const VOCABULARIES: Readonly<Record<Language, Parameters<typeof compileCueGrammar>>> = {
  zh: [
    [ZH_KEYWORDS, EN_KEYWORDS],
    [ZH_CONTEXTS, EN_CONTEXTS],
  ],
  ja: [
    [JA_KEYWORDS, EN_KEYWORDS],
    [JA_CONTEXTS, EN_CONTEXTS],
  ],
  ko: [
    [KO_KEYWORDS, EN_KEYWORDS],
    [KO_CONTEXTS, EN_CONTEXTS],
  ],
  en: [[EN_KEYWORDS], [EN_CONTEXTS]],
};

export const getCueGrammar = memoizeByLanguage((language) =>
  compileCueGrammar(...VOCABULARIES[language]),
);
