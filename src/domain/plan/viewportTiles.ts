import type { Hall } from '../show/hall';
import { getOverviewTile, listDownsampleFactors, listLevelTiles, type PlanTile } from './planTiles';
import type { Rectangle } from './viewport';

/** 12 tiles of 4 MiB and an overview of 16 MiB bound the decoded size at 64 MiB. */
const MAX_DETAIL_TILE_COUNT = 12;

function intersectsRegion(tile: PlanTile, { x, y, width, height }: Rectangle): boolean {
  return (
    tile.x < x + width &&
    tile.x + tile.widthPx > x &&
    tile.y < y + height &&
    tile.y + tile.heightPx > y
  );
}

/**
 * Returns the overview, then the tiles that cover `region` at the coarsest level that is sharp at
 * `deviceScale`, the number of device pixels for each plan pixel.
 */
export function selectVisibleTiles(
  hall: Pick<Hall, 'widthPx' | 'heightPx'>,
  region: Rectangle,
  deviceScale: number,
): PlanTile[] {
  const overview = getOverviewTile(hall);
  let detailTiles: PlanTile[] = [];
  let selectedFactor = overview.downsampleFactor;
  for (const factor of listDownsampleFactors(hall).reverse()) {
    if (selectedFactor * deviceScale <= 1) break;
    const tiles = listLevelTiles(hall, factor).filter((tile) => intersectsRegion(tile, region));
    if (tiles.length > MAX_DETAIL_TILE_COUNT) break;
    detailTiles = tiles;
    selectedFactor = factor;
  }
  return [overview, ...detailTiles];
}
