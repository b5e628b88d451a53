import { generateId } from '../database/generateId';
import { commitPackImport, type ImportDestination, type MergeResult } from '../database/packImport';
import { getPlanImagePath } from '../domain/media/mediaPaths';
import type { Pack, ParseOptions } from '../domain/pack/pack';
import type { StagedHall } from '../domain/pack/planMerge';
import type { Services } from './Services';

export interface ImportResult extends MergeResult {
  readonly skippedRowCount: number;
}

/** Writes the plan images, then commits every row in one batch. A failure or abort leaves nothing. */
export async function importPack(
  { database, mediaStore, platform }: Pick<Services, 'database' | 'mediaStore' | 'platform'>,
  pack: Pack,
  destination: ImportDestination,
  options: ParseOptions = {},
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
    return commitPackImport(database, packImport, keepFileOperations, options);
  });
  return { ...result, skippedRowCount: pack.skippedRowCount };
}
