import { type FollowUp, isUserOwned } from '../followUp/followUp';
import { NOTES_SOURCE_ID } from './collectSentences';
import type { ExtractedFollowUp, ExtractedItem } from './extractSummary';
import { MAX_KEY_POINT_COUNT } from './selectKeyPoints';
import type { KeyPoint, Summary } from './summary';

/** A generated summary, before the user's edits and deletions are applied to it. */
export interface SummaryDraft extends Pick<
  Summary,
  'text' | 'source' | 'requestHash' | 'generatedAt'
> {
  readonly keyPoints: readonly ExtractedItem[];
  readonly followUps: readonly ExtractedFollowUp[];
}

export interface FollowUpChanges {
  readonly additions: readonly ExtractedFollowUp[];
  readonly deletedIds: readonly string[];
}

function mergeKeyPoints(
  current: readonly KeyPoint[],
  generated: readonly ExtractedItem[],
  dismissedSourceKeys: readonly string[],
): KeyPoint[] {
  const added = current.filter(({ sourceKey }) => sourceKey === null);
  const edited = current.filter(({ sourceKey, isEdited }) => sourceKey !== null && isEdited);
  const excludedKeys = new Set([
    ...dismissedSourceKeys,
    ...edited.map(({ sourceKey }) => sourceKey),
  ]);
  const regenerated = generated
    .filter(({ sourceKey }) => !excludedKeys.has(sourceKey))
    .slice(0, Math.max(0, MAX_KEY_POINT_COUNT - edited.length))
    .map((item) => ({ ...item, id: item.sourceKey, isEdited: false }));

  function getSortIndex({ sourceKey }: KeyPoint): number {
    const index = generated.findIndex((item) => item.sourceKey === sourceKey);
    return index === -1 ? generated.length : index;
  }

  const merged = [...regenerated, ...edited].sort(
    (left, right) => getSortIndex(left) - getSortIndex(right),
  );
  return [...merged, ...added];
}

/** Applies `draft`, keeping what the user wrote or edited and omitting what the user deleted. */
export function mergeSummary(
  current: Summary | null,
  draft: SummaryDraft,
  dismissedSourceKeys: readonly string[],
): Summary {
  return {
    text: current?.isTextEdited ? current.text : draft.text,
    isTextEdited: current?.isTextEdited ?? false,
    keyPoints: mergeKeyPoints(current?.keyPoints ?? [], draft.keyPoints, dismissedSourceKeys),
    source: draft.source,
    requestHash: draft.requestHash,
    generatedAt: draft.generatedAt,
  };
}

/** A note keeps its first due date, because each regeneration counts from the current day. */
function isUpToDate({ text, dueDate }: FollowUp, generated?: ExtractedFollowUp): boolean {
  if (generated?.text !== text) return false;
  return generated.dueDate === dueDate || generated.sourceKey.startsWith(`${NOTES_SOURCE_ID}:`);
}

/** Replaces outdated generated follow-ups. One that the user added, edited, dated or completed stays. */
export function planFollowUpChanges(
  current: readonly FollowUp[],
  generated: readonly ExtractedFollowUp[],
  dismissedSourceKeys: readonly string[],
): FollowUpChanges {
  const generatedByKey = new Map<string | null, ExtractedFollowUp>(
    generated.map((item) => [item.sourceKey, item]),
  );
  const excludedKeys = new Set<string | null>(dismissedSourceKeys);
  const deletedIds: string[] = [];
  for (const followUp of current) {
    if (isUserOwned(followUp) || isUpToDate(followUp, generatedByKey.get(followUp.sourceKey))) {
      excludedKeys.add(followUp.sourceKey);
    } else {
      deletedIds.push(followUp.id);
    }
  }
  return {
    additions: generated.filter(({ sourceKey }) => !excludedKeys.has(sourceKey)),
    deletedIds,
  };
}
