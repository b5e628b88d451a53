import type { PlanSize } from '../show/hall';

/** A plan is stored as a directory with one overview image and, when it is larger, a grid of tiles. */
const OVERVIEW_EDGE_PX = 2048;
const TILE_EDGE_PX = 1024;

/** An image file that covers a rectangle of the plan. The rectangle is in plan pixels. */
export interface PlanTile extends PlanSize {
  readonly fileName: string;
  readonly x: number;
  readonly y: number;
  /** Plan pixels for each pixel of the file, along one axis. */
  readonly downsampleFactor: number;
}

export function getOverviewTile({ widthPx, heightPx }: PlanSize): PlanTile {
  const downsampleFactor = Math.max(1, Math.max(widthPx, heightPx) / OVERVIEW_EDGE_PX);
  return { fileName: 'overview.webp', x: 0, y: 0, widthPx, heightPx, downsampleFactor };
}

/** Returns the factors (1, 2, 4, ...) of the tile levels that are sharper than the overview. */
export function listDownsampleFactors(size: PlanSize): number[] {
  const levelCount = Math.ceil(Math.log2(getOverviewTile(size).downsampleFactor));
  return Array.from({ length: levelCount }, (_, level) => 2 ** level);
}

/** Returns the tiles of one level, which cover the plan with no overlap. */
export function listLevelTiles(size: PlanSize, downsampleFactor: number): PlanTile[] {
  const edgePx = TILE_EDGE_PX * downsampleFactor;
  const tiles: PlanTile[] = [];
  for (let y = 0; y < size.heightPx; y += edgePx) {
    for (let x = 0; x < size.widthPx; x += edgePx) {
      tiles.push({
        fileName: `${downsampleFactor}-${x}-${y}.webp`,
        x,
        y,
        widthPx: Math.min(edgePx, size.widthPx - x),
        heightPx: Math.min(edgePx, size.heightPx - y),
        downsampleFactor,
      });
    }
  }
  return tiles;
}

export function listPlanTiles(size: PlanSize): PlanTile[] {
  return [
    getOverviewTile(size),
    ...listDownsampleFactors(size).flatMap((factor) => listLevelTiles(size, factor)),
  ];
}
