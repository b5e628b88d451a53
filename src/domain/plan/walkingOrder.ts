import type { Exhibitor } from '../exhibitor/exhibitor';
import { groupBy } from '../report/groupBy';
import { findShortPath } from './findShortPath';
import type { Point } from './viewport';

interface Target {
  readonly boothCode: string;
  readonly position: Point | null;
}

export interface HallWalk {
  /** Null for the targets that have no hall. */
  readonly hallId: string | null;
  /** The hall's most recently visited exhibitor that has a position. */
  readonly start: Exhibitor | null;
  readonly targets: readonly Exhibitor[];
}

/** Sorts "A2" before "A10", and empty keys last. */
function sortNaturally<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const collator = new Intl.Collator('en', { numeric: true });
  return [
    ...items
      .filter(getKey)
      .sort((first, second) => collator.compare(getKey(first), getKey(second))),
    ...items.filter((item) => !getKey(item)),
  ];
}

/**
 * Orders the targets that have a position along a short path from `start`, followed by the others
 * in booth order. Targets that share a position are consecutive.
 */
export function orderTargets<Item extends Target>(
  targets: readonly Item[],
  start: Point | null,
): Item[] {
  const sortedTargets = sortNaturally(targets, ({ boothCode }) => boothCode);
  const stops = new Map<string, Point & { targets: Item[] }>();
  for (const target of sortedTargets) {
    if (!target.position) continue;
    const { x, y } = target.position;
    const stop = stops.get(`${x},${y}`) ?? { x, y, targets: [] };
    stop.targets.push(target);
    stops.set(`${x},${y}`, stop);
  }
  return [
    ...findShortPath([...stops.values()], start).flatMap((stop) => stop.targets),
    ...sortedTargets.filter(({ position }) => !position),
  ];
}

/**
 * Returns one walk for each hall that has targets: the most recently visited hall, then the others
 * by name. `visitedExhibitors` is ordered from the latest visit to the earliest.
 */
export function buildHallWalks(
  targets: readonly Exhibitor[],
  visitedExhibitors: readonly Exhibitor[],
): HallWalk[] {
  const targetsByHallId = groupBy(
    sortNaturally(targets, ({ hallName }) => hallName ?? ''),
    ({ hallId }) => hallId,
  );
  const walks = [...targetsByHallId].map(([hallId, hallTargets]): HallWalk => {
    const start =
      visitedExhibitors.find((visited) => visited.hallId === hallId && visited.position) ?? null;
    return { hallId, start, targets: orderTargets(hallTargets, start?.position ?? null) };
  });
  const currentHallId = visitedExhibitors.find(({ hallId }) => hallId !== null)?.hallId;
  return [
    ...walks.filter(({ hallId }) => hallId === currentHallId),
    ...walks.filter(({ hallId }) => hallId !== currentHallId),
  ];
}
