import type { Exhibitor } from '../exhibitor/exhibitor';
import { isPlanResized, scalePosition } from '../plan/planPositions';
import { EMPTY_PLAN, type Hall, type StoredPlan } from '../show/hall';
import { buildIdentityKey } from '../show/identityKey';

/** A pack's hall whose plan has been written. */
export interface StagedHall {
  readonly name: string;
  readonly plan: StoredPlan | null;
}

export interface ShowContent {
  readonly showId: string;
  readonly halls: readonly Hall[];
  readonly exhibitors: readonly Exhibitor[];
}

/** An imported plan replaces a stored one, unless the user added that. */
export function planHallMerge(
  current: ShowContent,
  importedHalls: readonly StagedHall[],
  generateId: () => string,
) {
  const hallsByName = new Map(current.halls.map((hall) => [buildIdentityKey(hall.name), hall]));
  const addedHalls: Hall[] = [];
  const updatedHalls: Hall[] = [];
  const unusedPlanPaths: string[] = [];
  const conflictingHalls = new Set<Hall>();
  for (const { name, plan } of importedHalls) {
    const storedHall = hallsByName.get(buildIdentityKey(name));
    const planFields = plan ? { ...plan, planSource: 'pack' as const } : EMPTY_PLAN;
    if (!storedHall) {
      addedHalls.push({ id: generateId(), showId: current.showId, name, ...planFields });
    } else if (plan && storedHall.planSource === 'manual') {
      conflictingHalls.add(storedHall);
      unusedPlanPaths.push(plan.planImagePath);
    } else if (plan) {
      updatedHalls.push({ ...storedHall, ...planFields });
      if (storedHall.planImagePath) unusedPlanPaths.push(storedHall.planImagePath);
    }
  }
  return { addedHalls, updatedHalls, unusedPlanPaths, conflictingHalls };
}

/** Returns, by id, the stored exhibitors whose position changes with the size of their plan. */
export function scaleStoredPositions(
  current: ShowContent,
  updatedHalls: readonly Hall[],
): Map<string, Exhibitor> {
  const previousHalls = new Map(current.halls.map((hall) => [hall.id, hall]));
  const nextHalls = new Map(updatedHalls.map((hall) => [hall.id, hall]));
  const scaledExhibitors = new Map<string, Exhibitor>();
  for (const exhibitor of current.exhibitors) {
    if (!exhibitor.position || exhibitor.hallId === null) continue;
    const previous = previousHalls.get(exhibitor.hallId);
    const next = nextHalls.get(exhibitor.hallId);
    if (!previous || !next || !isPlanResized(previous, next)) continue;
    const position = scalePosition(exhibitor.position, previous, next);
    scaledExhibitors.set(exhibitor.id, { ...exhibitor, position });
  }
  return scaledExhibitors;
}
