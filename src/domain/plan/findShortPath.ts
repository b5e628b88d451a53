import type { Point } from './viewport';

/** Bounds the 2-opt passes, each of which examines about half of the squared point count. */
const MAX_EXAMINED_SEGMENT_COUNT = 250_000;
/** Exceeds the rounding error, so that two paths of equal length cannot alternate. */
const MIN_GAIN = 1e-6;

/** Returns 0 for an absent point, because the ends of an open path have no edge. */
export function measureEdge(first?: Point | null, second?: Point | null): number {
  if (!first || !second) return 0;
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

function buildNearestNeighborPath<Stop extends Point>(
  points: readonly Stop[],
  start: Point | null,
): Stop[] {
  const remainingPoints = [...points];
  const path: Stop[] = [];
  while (remainingPoints.length > 0) {
    const currentPoint = path.at(-1) ?? start;
    let nearestIndex = 0;
    let nearestDistance = Infinity;
    for (let index = 0; index < remainingPoints.length; index++) {
      const distance = measureEdge(currentPoint, remainingPoints[index]);
      if (distance >= nearestDistance) continue;
      nearestIndex = index;
      nearestDistance = distance;
    }
    path.push(...remainingPoints.splice(nearestIndex, 1));
  }
  return path;
}

/** One 2-opt pass: reverses each segment whose reversal shortens `path`. Returns true if any did. */
function reverseSegments(path: Point[], start: Point | null): boolean {
  let isImproved = false;
  for (let firstIndex = 0; firstIndex < path.length - 1; firstIndex++) {
    const previous = firstIndex === 0 ? start : path[firstIndex - 1];
    for (let lastIndex = firstIndex + 1; lastIndex < path.length; lastIndex++) {
      const first = path[firstIndex];
      const last = path[lastIndex];
      const next = path[lastIndex + 1];
      const currentLength = measureEdge(previous, first) + measureEdge(last, next);
      const reversedLength = measureEdge(previous, last) + measureEdge(first, next);
      if (currentLength - reversedLength < MIN_GAIN) continue;
      const segment = path.slice(firstIndex, lastIndex + 1).reverse();
      path.splice(firstIndex, segment.length, ...segment);
      isImproved = true;
    }
  }
  return isImproved;
}

/**
 * Orders `points` along a short open path of straight lines, by nearest neighbour and 2-opt. With
 * no `start`, the path may begin at any point.
 */
export function findShortPath<Stop extends Point>(
  points: readonly Stop[],
  start: Point | null,
): Stop[] {
  const path = buildNearestNeighborPath(points, start);
  const maxPassCount = Math.floor(MAX_EXAMINED_SEGMENT_COUNT / (path.length ** 2 / 2));
  for (let passIndex = 0; passIndex < maxPassCount; passIndex++) {
    if (!reverseSegments(path, start)) break;
  }
  return path;
}
