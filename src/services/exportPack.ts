import { getShowExhibitors } from '../database/exhibitors';
import { generateId } from '../database/generateId';
import { getShowHalls } from '../database/halls';
import { getTemporaryPath } from '../domain/media/mediaPaths';
import { type ExportedHall, formatPack } from '../domain/pack/formatPack';
import {
  BYTES_PER_MEGABYTE,
  MAX_PACK_MEGABYTES,
  MAX_ROW_COUNT,
  type PackHall,
} from '../domain/pack/pack';
import { validatePlanImage } from '../domain/pack/validatePlanImage';
import { getOverviewTile, listPlanTiles } from '../domain/plan/planTiles';
import { createFileName } from '../domain/report/fileName';
import type { Hall } from '../domain/show/hall';
import type { Show } from '../domain/show/show';
import type { FileSystem } from '../platform/FileSystem';
import type { Services } from './Services';

const BASE64_SIZE_RATIO = 4 / 3;

/** In order of preference. */
const PLAN_RESOLUTIONS = ['full', 'overview'] as const;
type PlanResolution = (typeof PLAN_RESOLUTIONS)[number];

type PackExportResult =
  | { readonly status: 'exported'; readonly path: string; readonly planResolution: PlanResolution }
  | { readonly status: 'noExhibitors' | 'tooLarge' };

/** Returns the size of the plans as base64, without reading them. */
async function countPlanBytes(
  fileSystem: FileSystem,
  halls: readonly Hall[],
  resolution: PlanResolution,
): Promise<number> {
  let totalByteCount = 0;
  for (const hall of halls) {
    if (hall.planImagePath === null) continue;
    const overviewName = getOverviewTile(hall).fileName;
    for (const { path, byteCount } of await fileSystem.listFiles(hall.planImagePath)) {
      if (resolution === 'full' || path.endsWith(overviewName)) totalByteCount += byteCount;
    }
  }
  return totalByteCount * BASE64_SIZE_RATIO;
}

async function readPlan(
  fileSystem: FileSystem,
  hall: Hall,
  resolution: PlanResolution,
): Promise<PackHall['plan']> {
  if (hall.planImagePath === null) return null;
  const readTile = async ({ fileName }: { fileName: string }) => ({
    fileName,
    bytes: await fileSystem.readFile(`${hall.planImagePath}/${fileName}`),
  });
  if (resolution === 'overview') {
    const { bytes } = await readTile(getOverviewTile(hall));
    return validatePlanImage(bytes, { subject: hall.name });
  }
  const tiles = await Promise.all(listPlanTiles(hall).map(readTile));
  return { widthPx: hall.widthPx, heightPx: hall.heightPx, tiles };
}

/** Writes the show's exhibitors, plans and positions to a temporary file of at most `maxByteCount`. */
export async function exportPack(
  { database, platform: { fileSystem } }: Pick<Services, 'database' | 'platform'>,
  show: Show,
  maxByteCount = MAX_PACK_MEGABYTES * BYTES_PER_MEGABYTE,
): Promise<PackExportResult> {
  const exhibitors = await getShowExhibitors(database, show.id);
  if (exhibitors.length === 0) return { status: 'noExhibitors' };
  if (exhibitors.length > MAX_ROW_COUNT) return { status: 'tooLarge' };
  const halls = await getShowHalls(database, show.id);

  for (const planResolution of PLAN_RESOLUTIONS) {
    if ((await countPlanBytes(fileSystem, halls, planResolution)) > maxByteCount) continue;
    const exportedHalls: ExportedHall[] = [];
    for (const hall of halls) {
      exportedHalls.push({ hall, plan: await readPlan(fileSystem, hall, planResolution) });
    }
    const bytes = new TextEncoder().encode(formatPack(show, exportedHalls, exhibitors));
    if (bytes.length > maxByteCount) continue;
    const path = getTemporaryPath(`pack-${generateId()}/${createFileName(show.name, 'json')}`);
    await fileSystem.writeFile(path, bytes);
    return { status: 'exported', path, planResolution };
  }
  return { status: 'tooLarge' };
}
