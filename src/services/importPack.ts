import { generateId } from '../database/generateId';
import { commitPackImport, type ImportDestination, type MergeResult } from '../database/packImport';
import { getPlanImagePath } from '../domain/media/mediaPaths';
import { BYTES_PER_MEGABYTE, MAX_PACK_MEGABYTES, type Pack } from '../domain/pack/pack';
import { PackError } from '../domain/pack/PackError';
import { parsePack } from '../domain/pack/parsePack';
import type { StagedHall } from '../domain/pack/planMerge';
import type { ExternalFile } from '../platform/FileSystem';
import type { Services } from './Services';

export interface ImportResult extends MergeResult {
  readonly skippedRowCount: number;
}

/** Reads and validates `file` without writing anything. Invalid content rejects with PackError. */
export async function readPackFile(
  { platform }: Pick<Services, 'platform'>,
  file: ExternalFile,
): Promise<Pack> {
  if (file.byteCount > MAX_PACK_MEGABYTES * BYTES_PER_MEGABYTE) throw new PackError('fileTooLarge');
  return parsePack(file.name, await platform.fileSystem.readExternalFile(file.uri));
}

/** Writes the plan images, then commits every row in one batch. A failure leaves no row or file. */
export async function importPack(
  { database, mediaStore, platform }: Pick<Services, 'database' | 'mediaStore' | 'platform'>,
  pack: Pack,
  destination: ImportDestination,
): Promise<ImportResult> {
  const planFiles = new Map<string, Uint8Array>();
  const halls = pack.halls.map(({ name, plan }): StagedHall => {
    if (!plan) return { name, plan };
    const planImagePath = getPlanImagePath(generateId(), plan.extension);
    planFiles.set(planImagePath, plan.bytes);
    return { name, plan: { planImagePath, widthPx: plan.widthPx, heightPx: plan.heightPx } };
  });
  const packImport = {
    destination,
    content: { halls, exhibitors: pack.exhibitors },
    packVersion: pack.version,
    importedAt: platform.clock.getTimestamp(),
  };

  const result = await mediaStore.stageFiles([...planFiles.keys()], async (keepFileOperations) => {
    for (const [path, bytes] of planFiles) await platform.fileSystem.writeFile(path, bytes);
    return commitPackImport(database, packImport, keepFileOperations);
  });
  return { ...result, skippedRowCount: pack.skippedRowCount };
}
