import { useMemo } from 'react';

import { observeSelectedExhibitor } from '../../database/floorPlan';
import { observeShowHalls } from '../../database/halls';
import { observeWalkingOrder } from '../../database/walkingOrder';
import type { HallWalk } from '../../domain/plan/walkingOrder';
import type { Hall } from '../../domain/show/hall';
import { useQuery } from '../../hooks';
import type { RouteParameters } from '../../routes';

/** Prefers halls with a plan, and among them the first with remaining targets. */
function selectDefaultHall(halls: readonly Hall[], walks: readonly HallWalk[]): Hall | undefined {
  const hallsWithPlan = halls.filter(({ planImagePath }) => planImagePath !== null);
  const candidates = hallsWithPlan.length > 0 ? hallsWithPlan : halls;
  const [nextHall] = walks.flatMap(({ hallId }) => candidates.filter(({ id }) => id === hallId));
  return nextHall ?? candidates[0];
}

/** Targets with no hall can be in any hall, so they end the order of each. */
function selectWalk(walks: readonly HallWalk[], hallId: string | null): HallWalk {
  const walk = walks.find((candidate) => hallId !== null && candidate.hallId === hallId);
  const unassignedTargets = walks.find((candidate) => candidate.hallId === null)?.targets ?? [];
  return {
    hallId,
    start: walk?.start ?? null,
    targets: [...(walk?.targets ?? []), ...unassignedTargets],
  };
}

/** Resolves the route parameters to a hall and an exhibitor. Returns undefined while loading. */
export function useFloorPlan({ showId, hallId, exhibitorId }: RouteParameters['FloorPlan']) {
  const halls = useQuery(observeShowHalls, showId);
  const walks = useQuery(observeWalkingOrder, showId);
  const exhibitor = useQuery(observeSelectedExhibitor, exhibitorId);

  return useMemo(() => {
    if (!halls || !walks || exhibitor === undefined) return undefined;
    const hall =
      halls.find(({ id }) => id === (hallId ?? exhibitor?.hallId)) ??
      selectDefaultHall(halls, walks);
    const canBeInHall = exhibitor?.hallId === null || exhibitor?.hallId === hall?.id;
    return {
      halls,
      walks,
      hall,
      hasAnyPlan: halls.some(({ planImagePath }) => planImagePath !== null),
      walk: selectWalk(walks, hall?.id ?? null),
      exhibitor: exhibitorId && canBeInHall ? exhibitor : null,
    };
  }, [halls, walks, exhibitor, hallId, exhibitorId]);
}

export type FloorPlan = NonNullable<ReturnType<typeof useFloorPlan>>;
