import isDeepEqual from 'fast-deep-equal';

import type { Clip } from '../clip/clip';
import { getTimedSentences } from '../clip/timedSentences';
import { detectScriptLanguage } from '../language/detectScriptLanguage';
import type { Language } from '../language/language';
import type { VisitRecord } from '../visit/visitRecord';
import { extractTerms } from './extractTerms';
import type { TermKind, TermValue } from './term';
import { truncateQuote } from './termQuote';
import { buildTermSourceKey, type TermEvidence } from './visitTerm';

export type TermSources = Pick<VisitRecord, 'visit' | 'clips' | 'turns'>;

export interface CollectedTerm {
  readonly value: TermValue;
  readonly evidence: TermEvidence;
  readonly sourceKey: string;
}

interface SourceText extends Pick<TermEvidence, 'sourceKind' | 'sourceId' | 'language'> {
  readonly text: string;
  readonly questionTermKinds?: readonly TermKind[];
  readonly timing?: Pick<Clip, 'segments' | 'durationMs'>;
}

const NO_TIMING = { segments: [], durationMs: 0 };

/** A line in Han characters alone is Japanese when the counterpart speaks Japanese. */
function detectNoteLanguage(line: string, counterpartLanguage: Language): Language {
  const language = detectScriptLanguage(line) ?? 'en';
  return language === 'zh' && counterpartLanguage === 'ja' ? 'ja' : language;
}

function listSourceTexts({ visit, clips, turns }: TermSources): SourceText[] {
  const clipTexts = clips.map<SourceText>((clip) => ({
    sourceKind: 'clip',
    sourceId: clip.id,
    language: clip.sourceLanguage,
    text: clip.transcript,
    questionTermKinds: clip.question?.termKinds,
    timing: clip.segments.length > 0 ? clip : undefined,
  }));
  const turnTexts = turns
    .filter(({ side }) => side === 'them')
    .map<SourceText>((turn) => ({
      sourceKind: 'turn',
      sourceId: turn.id,
      language: turn.sourceLanguage,
      text: turn.original,
    }));
  const noteTexts = visit.notes.split('\n').map<SourceText>((line) => ({
    sourceKind: 'notes',
    sourceId: visit.id,
    language: detectNoteLanguage(line, visit.counterpartLanguage),
    text: line,
  }));
  return [...clipTexts, ...turnTexts, ...noteTexts];
}

function extractSourceTerms(
  { text, questionTermKinds, timing = NO_TIMING, ...source }: SourceText,
  localCurrency: string | undefined,
): Omit<CollectedTerm, 'sourceKey'>[] {
  const terms = extractTerms({ text, language: source.language, questionTermKinds, localCurrency });
  if (terms.length === 0) return [];

  let nextOffset = 0;
  return getTimedSentences({ ...timing, transcript: text }).flatMap((sentence) => {
    const offset = nextOffset;
    nextOffset += sentence.text.length;
    return terms
      .filter(({ startIndex }) => startIndex >= offset && startIndex < nextOffset)
      .map(({ startIndex, endIndex, ...value }) => {
        const quote = truncateQuote({
          language: source.language,
          sentence: text.slice(offset, Math.max(nextOffset, endIndex)),
          startIndex: startIndex - offset,
          endIndex: endIndex - offset,
        });
        return { value, evidence: { ...source, ...quote, startMs: sentence.startMs } };
      });
  });
}

/** Reads the original texts, never translations. A value repeated in one source appears once. */
export function collectTerms(sources: TermSources, localCurrency?: string): CollectedTerm[] {
  const variantsByKey = new Map<string, TermValue[]>();
  return listSourceTexts(sources)
    .flatMap((source) => extractSourceTerms(source, localCurrency))
    .flatMap(({ value, evidence }) => {
      const key = buildTermSourceKey(evidence.sourceId, value);
      const variants = variantsByKey.get(key) ?? [];
      if (variants.some((variant) => isDeepEqual(variant, value))) return [];
      variantsByKey.set(key, [...variants, value]);
      const sourceKey = buildTermSourceKey(evidence.sourceId, value, variants.length);
      return { value, evidence, sourceKey };
    });
}
