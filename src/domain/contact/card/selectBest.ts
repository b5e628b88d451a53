import { containsCjk } from '../script';
import type { CardLine } from './cardLine';

export interface Candidate {
  readonly line: CardLine;
  readonly score: number;
}

function selectBest(candidates: readonly Candidate[]): CardLine[] {
  const [best, second] = [...candidates].sort(
    (first, other) => other.score - first.score || other.line.fontSize - first.line.fontSize,
  );
  if (!best) return [];
  const isTie =
    second?.score === best.score &&
    second.line.fontSize === best.line.fontSize &&
    second.line.text !== best.line.text;
  return isTie ? [] : [best.line];
}

/** Returns the best Latin line, then the best CJK line. A tie or a low score selects nothing. */
export function selectBestPerScript(
  candidates: readonly Candidate[],
  minScore: number,
): CardLine[] {
  return [false, true].flatMap((isCjk) =>
    selectBest(
      candidates.filter(({ line, score }) => score >= minScore && containsCjk(line.text) === isCjk),
    ),
  );
}

/** Sums the weights of the conditions that hold. */
export function sumEvidence(evidence: readonly (readonly [boolean, number])[]): number {
  return evidence.reduce((total, [isPresent, weight]) => total + (isPresent ? weight : 0), 0);
}
