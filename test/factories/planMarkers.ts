import type { PlanMarker } from '../../src/domain/plan/markers';

/** Builds a 4:3 grid of `markerCount` markers that fills an 8000 x 6000 plan. */
export function buildMarkerGrid(
  markerCount: number,
  statuses: PlanMarker['status'][] = ['default'],
): PlanMarker[] {
  const columnCount = Math.ceil(Math.sqrt((markerCount * 4) / 3));
  const spacingPx = 8000 / columnCount;
  return Array.from({ length: markerCount }, (_, index) => ({
    id: `booth-${index}`,
    label: `Booth ${index}`,
    status: statuses[index % statuses.length] ?? 'default',
    position: {
      x: ((index % columnCount) + 0.5) * spacingPx,
      y: (Math.floor(index / columnCount) + 0.5) * spacingPx,
    },
  }));
}
