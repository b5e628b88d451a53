import { generateId } from '../database/generateId';
import { clearHallPlan, commitManualPlan, type PlanDestination } from '../database/hallPlans';
import { getPlanDirectory } from '../domain/media/mediaPaths';
import { assertNotAborted } from '../domain/pack/forEachInChunks';
import type { ParseOptions, PlanImage, TiledPlan } from '../domain/pack/pack';
import { PackError } from '../domain/pack/PackError';
import { assertPlanByteCount, validatePlanImage } from '../domain/pack/validatePlanImage';
import { listPlanTiles } from '../domain/plan/planTiles';
import type { Hall, StoredPlan } from '../domain/show/hall';
import type { DecodedImage } from '../platform/ImageProcessor';
import type { Platform } from '../platform/Platform';
import type { Services } from './Services';

export interface PlanFile {
  readonly uri: string;
  /** When known, an oversized file is refused before it is read. */
  readonly byteCount?: number;
}

interface PlanWriteRequest {
  readonly image: PlanImage | TiledPlan;
  readonly hallName: string;
  /** Must be staged with the media store, which deletes it after a failure. */
  readonly outputDirectory: string;
}

const TILE_QUALITY = 0.9;

async function writeTiles(
  image: DecodedImage,
  outputDirectory: string,
  { signal, onProgress }: ParseOptions,
): Promise<void> {
  const tiles = listPlanTiles(image);
  for (const [index, tile] of tiles.entries()) {
    await image.saveRegion({
      region: tile,
      outputSize: {
        widthPx: Math.max(1, Math.round(tile.widthPx / tile.downsampleFactor)),
        heightPx: Math.max(1, Math.round(tile.heightPx / tile.downsampleFactor)),
      },
      outputPath: `${outputDirectory}/${tile.fileName}`,
      quality: TILE_QUALITY,
    });
    onProgress?.((index + 1) / tiles.length);
    assertNotAborted(signal);
  }
}

function decodePlanFile(
  { fileSystem, imageProcessor }: Platform,
  path: string,
  hallName: string,
): Promise<DecodedImage> {
  return imageProcessor.decodeImage(fileSystem.getUri(path)).catch((cause: unknown) => {
    throw new PackError('invalidPlan', { subject: hallName }, { cause });
  });
}

/** Writes each tile unchanged, and decodes it only to detect corruption. */
async function copyTiles(
  platform: Platform,
  { widthPx, heightPx, tiles }: TiledPlan,
  { hallName, outputDirectory }: PlanWriteRequest,
  { signal, onProgress }: ParseOptions,
): Promise<StoredPlan> {
  for (const [index, { fileName, bytes }] of tiles.entries()) {
    assertNotAborted(signal);
    const tilePath = `${outputDirectory}/${fileName}`;
    await platform.fileSystem.writeFile(tilePath, bytes);
    (await decodePlanFile(platform, tilePath, hallName)).release();
    onProgress?.((index + 1) / tiles.length);
  }
  return { planImagePath: outputDirectory, widthPx, heightPx };
}

/** Decodes the image once and writes its tiles. A corrupt image rejects with a PackError. */
export async function writePlanFiles(
  { platform }: Pick<Services, 'platform'>,
  request: PlanWriteRequest,
  options: ParseOptions,
): Promise<StoredPlan> {
  const { image, hallName, outputDirectory } = request;
  if ('tiles' in image) return copyTiles(platform, image, request, options);

  const { fileSystem } = platform;
  const sourcePath = `${outputDirectory}/source.${image.extension}`;
  await fileSystem.writeFile(sourcePath, image.bytes);
  const decodedImage = await decodePlanFile(platform, sourcePath, hallName);
  // EXIF rotation can make this size differ from the one in the image's header.
  const { widthPx, heightPx } = decodedImage;
  try {
    await writeTiles(decodedImage, outputDirectory, options);
  } finally {
    decodedImage.release();
  }
  await fileSystem.deletePath(sourcePath);
  return { planImagePath: outputDirectory, widthPx, heightPx };
}

/** Makes `file` a hall's plan. An unusable image rejects with a PackError and changes nothing. */
export async function addPlan(
  services: Pick<Services, 'database' | 'mediaStore' | 'platform'>,
  file: PlanFile,
  destination: PlanDestination,
  options: ParseOptions = {},
): Promise<Hall> {
  const { database, mediaStore, platform } = services;
  const { hallName } = destination;
  assertPlanByteCount(file.byteCount ?? 0, { subject: hallName });
  const bytes = await platform.fileSystem.readExternalFile(file.uri);
  const image = validatePlanImage(bytes, { subject: hallName });
  const outputDirectory = getPlanDirectory(generateId());
  return mediaStore.stageFiles([outputDirectory], async (keepFileOperations) => {
    const plan = await writePlanFiles(services, { image, hallName, outputDirectory }, options);
    return commitManualPlan(database, destination, plan, keepFileOperations);
  });
}

export async function removePlan(
  { database, mediaStore }: Pick<Services, 'database' | 'mediaStore'>,
  hallId: string,
): Promise<void> {
  await clearHallPlan(database, hallId);
  await mediaStore.processPendingDeletions();
}
