import type { BoothPosition } from '../exhibitor/exhibitor';
import { isInsidePlan } from '../plan/planPositions';
import type { Hall } from '../show/hall';
import type { PlanWarning } from './pack';

/**
 * Checks imported positions against their halls' plans. `conflictingHalls` keep a plan that the
 * user added, although the imported coordinates refer to the pack's own image.
 */
export function createPositionValidator(conflictingHalls: ReadonlySet<Hall>) {
  const hiddenCounts = new Map<Hall, number>();

  /** Returns the position to store. A hall with no plan keeps it, for a plan that is added later. */
  function validatePosition(position: BoothPosition | null, hall?: Hall): BoothPosition | null {
    if (!position || !hall) return position;
    if (conflictingHalls.has(hall)) return null;
    if (hall.planImagePath && isInsidePlan(position, hall)) return position;
    hiddenCounts.set(hall, (hiddenCounts.get(hall) ?? 0) + 1);
    return hall.planImagePath ? null : position;
  }

  function listWarnings(): PlanWarning[] {
    return [
      ...[...conflictingHalls].map(({ name }): PlanWarning => ({
        code: 'manualPlanKept',
        hallName: name,
      })),
      ...[...hiddenCounts].map(([hall, count]): PlanWarning => ({
        code: hall.planImagePath ? 'outsidePlan' : 'missingPlan',
        hallName: hall.name,
        count,
      })),
    ];
  }

  return { validatePosition, listWarnings };
}
