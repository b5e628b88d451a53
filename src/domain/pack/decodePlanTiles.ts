import { listPlanTiles, type PlanTile } from '../plan/planTiles';
import type { PlanSize } from '../show/hall';
import { decodePlanImage } from './decodePlanImage';
import type { TiledPlan } from './pack';
import { PackError, type PackPath } from './PackError';
import type { HallRow } from './packSchema';
import { assertPlanResolution } from './validatePlanImage';

/** Image libraries round a downsampled size differently. */
const SIZE_TOLERANCE_PX = 2;

function hasTileSize(image: PlanSize, tile: PlanTile): boolean {
  return (['widthPx', 'heightPx'] as const).every(
    (edge) => Math.abs(image[edge] - tile[edge] / tile.downsampleFactor) <= SIZE_TOLERANCE_PX,
  );
}

/** File names are derived from the plan's size, so a key in the pack never becomes a path. */
export function decodePlanTiles(
  { widthPx, heightPx, files }: NonNullable<HallRow['planTiles']>,
  hallName: string,
  path: PackPath,
): TiledPlan {
  const size = { widthPx, heightPx };
  const errorDetails = { path, subject: hallName };
  assertPlanResolution(size, errorDetails);
  const tiles = listPlanTiles(size).map((tile) => {
    const image = decodePlanImage(files[tile.fileName] ?? '', hallName, path);
    if (image.extension !== 'webp' || !hasTileSize(image, tile)) {
      throw new PackError('invalidPlan', errorDetails);
    }
    return { fileName: tile.fileName, bytes: image.bytes };
  });
  return { ...size, tiles };
}
