import type { Clip } from '../clip/clip';
import type { Question } from '../template/template';
import type { Visit } from './visit';

export interface VisitProgress {
  readonly doneCount: number;
  readonly totalCount: number;
  /** In [0, 1]; 0 when totalCount is 0. */
  readonly fraction: number;
}

function countProgress(
  items: readonly { readonly id: string }[],
  doneIds: readonly (string | undefined)[],
): VisitProgress {
  const doneCount = items.filter((item) => doneIds.includes(item.id)).length;
  const totalCount = items.length;
  return { doneCount, totalCount, fraction: totalCount === 0 ? 0 : doneCount / totalCount };
}

/** Counts the template's checkpoints, or the answered `questions` when there is no checkpoint. */
export function calculateVisitProgress(
  visit: Pick<Visit, 'template' | 'completedCheckpointIds'>,
  questions: readonly Question[],
  clips: readonly Pick<Clip, 'question'>[],
): VisitProgress {
  const checkpoints = visit.template?.checkpoints ?? [];
  if (checkpoints.length > 0) return countProgress(checkpoints, visit.completedCheckpointIds);
  return countProgress(
    questions,
    clips.map((clip) => clip.question?.id),
  );
}
