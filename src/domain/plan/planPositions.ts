import type { BoothPosition } from '../exhibitor/exhibitor';
import type { PlanSize } from '../show/hall';

export function isInsidePlan({ x, y }: BoothPosition, { widthPx, heightPx }: PlanSize): boolean {
  return x >= 0 && y >= 0 && x <= widthPx && y <= heightPx;
}

/** True when a plan replaces one of another size. A hall with no plan has size 0. */
export function isPlanResized(previous: PlanSize, next: PlanSize): boolean {
  return (
    previous.widthPx > 0 &&
    (previous.widthPx !== next.widthPx || previous.heightPx !== next.heightPx)
  );
}

/** Returns the position at the same fractions of the width and height of the `next` plan. */
export function scalePosition(
  position: BoothPosition,
  previous: PlanSize,
  next: PlanSize,
): BoothPosition {
  return {
    ...position,
    x: (position.x * next.widthPx) / previous.widthPx,
    y: (position.y * next.heightPx) / previous.heightPx,
  };
}
