import type { BoothPosition, Exhibitor } from '../exhibitor/exhibitor';
import type { Hall } from '../show/hall';
import { buildIdentityKey } from '../show/identityKey';
import { isInsidePlan } from './planPositions';

/** The exhibitors that share one position on a plan. */
export interface Booth {
  readonly id: string;
  readonly position: BoothPosition;
  readonly exhibitors: [Exhibitor, ...Exhibitor[]];
}

/** Equal for the exhibitors of one booth in a hall: by position, or else by booth code. */
export function getBoothId({ id, position, boothCode }: Exhibitor): string {
  return position ? `${position.x},${position.y}` : buildIdentityKey(boothCode) || id;
}

/** Returns null when the exhibitor has no position, or one outside the plan of `hall`. */
export function getPlanPosition({ position, hallId }: Exhibitor, hall: Hall): BoothPosition | null {
  return position && hallId === hall.id && isInsidePlan(position, hall) ? position : null;
}

export function groupIntoBooths(exhibitors: readonly Exhibitor[], hall: Hall): Booth[] {
  const booths = new Map<string, Booth>();
  for (const exhibitor of exhibitors) {
    const position = getPlanPosition(exhibitor, hall);
    if (!position) continue;
    const id = getBoothId(exhibitor);
    const booth = booths.get(id);
    if (booth) booth.exhibitors.push(exhibitor);
    else booths.set(id, { id, position, exhibitors: [exhibitor] });
  }
  return [...booths.values()];
}

/** A shared booth stays a target until each of its targets is visited. */
export function getBoothStatus({
  exhibitors,
}: Pick<Booth, 'exhibitors'>): 'target' | 'visited' | 'default' {
  if (exhibitors.some(({ isTarget, isVisited }) => isTarget && !isVisited)) return 'target';
  return exhibitors.some(({ isVisited }) => isVisited) ? 'visited' : 'default';
}

/** Maps booth ids to consecutive numbers from 1, so the targets of a shared booth have one. */
export function numberBooths(orderedTargets: readonly Exhibitor[]): Map<string, number> {
  const boothIds = new Set(orderedTargets.map(getBoothId));
  return new Map([...boothIds].map((id, index) => [id, index + 1]));
}
