import {
  calculateDistance,
  containsPoint,
  getCenter,
  type Point,
  type Rectangle,
} from './viewport';

/** One booth on a plan. It is drawn as a pin or as a dot. */
export interface PlanMarker {
  readonly id: string;
  /** In plan pixels. */
  readonly position: Point;
  readonly status: 'default' | 'target' | 'visited';
  /** The accessible name. */
  readonly label: string;
  /** The 1-based index in the walking order. */
  readonly orderNumber?: number;
}

export const PIN_DIAMETER = 28;
export const MAX_PIN_COUNT = 60;
const MAX_DOT_BUTTON_COUNT = 100;
const TOUCH_RADIUS = 24;
const CROWDED_PIN_SPACING = 1.75 * PIN_DIAMETER;
const STATUS_RANKS = { target: 0, visited: 1, default: 2 };

function compareByPriority(first: PlanMarker, second: PlanMarker): number {
  const getOrderRank = (marker: PlanMarker) => marker.orderNumber ?? Number.MAX_SAFE_INTEGER;
  return (
    getOrderRank(first) - getOrderRank(second) ||
    STATUS_RANKS[first.status] - STATUS_RANKS[second.status]
  );
}

function sortByDistance(markers: readonly PlanMarker[], point: Point): PlanMarker[] {
  return markers
    .map((marker) => ({ marker, distance: calculateDistance(marker.position, point) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ marker }) => marker);
}

export function filterByRegion(markers: readonly PlanMarker[], region: Rectangle): PlanMarker[] {
  return markers.filter(({ position }) => containsPoint(region, position));
}

function selectSpacedPins(candidates: readonly PlanMarker[], spacingPx: number): PlanMarker[] {
  const pins: PlanMarker[] = [];
  for (const candidate of candidates) {
    if (pins.length === MAX_PIN_COUNT) break;
    if (pins.every((pin) => calculateDistance(pin.position, candidate.position) >= spacingPx)) {
      pins.push(candidate);
    }
  }
  return pins;
}

/**
 * Returns at most MAX_PIN_COUNT targets and visited booths, by walking order and then by status.
 * Above that count it drops the markers outside `region`, and then those that crowd another pin.
 */
export function selectPins(
  markers: readonly PlanMarker[],
  region: Rectangle,
  scale: number,
): PlanMarker[] {
  const candidates = markers.filter(({ status }) => status !== 'default').sort(compareByPriority);
  if (candidates.length <= MAX_PIN_COUNT) return candidates;
  const visibleCandidates = filterByRegion(candidates, region);
  if (visibleCandidates.length <= MAX_PIN_COUNT) return visibleCandidates;
  return selectSpacedPins(visibleCandidates, CROWDED_PIN_SPACING / scale);
}

/** Returns the dots that a screen reader can focus: those nearest the centre of `region`. */
export function selectAccessibleDots(dots: readonly PlanMarker[], region: Rectangle): PlanMarker[] {
  const visibleDots = filterByRegion(dots, region);
  const nearestDots = new Set(
    sortByDistance(visibleDots, getCenter(region)).slice(0, MAX_DOT_BUTTON_COUNT),
  );
  return visibleDots.filter((dot) => nearestDots.has(dot));
}

function findNearestMarker(markers: readonly PlanMarker[], point: Point, radiusPx: number) {
  const candidates = markers.filter(
    ({ position }) => calculateDistance(position, point) <= radiusPx,
  );
  return sortByDistance(candidates, point)[0];
}

/** Returns the pin under `planPoint`, or else the nearest marker within a finger's radius. */
export function findTappedMarker(
  markers: readonly PlanMarker[],
  pins: readonly PlanMarker[],
  planPoint: Point,
  scale: number,
): PlanMarker | undefined {
  return (
    findNearestMarker(pins, planPoint, PIN_DIAMETER / 2 / scale) ??
    findNearestMarker(markers, planPoint, TOUCH_RADIUS / scale)
  );
}
