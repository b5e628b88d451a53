import { generateId } from '../database/generateId';
import { commitPackImport, type ImportDestination, type MergeResult } from '../database/packImport';
import { getPlanDirectory } from '../domain/media/mediaPaths';
import type { Pack, ParseOptions } from '../domain/pack/pack';
import type { StagedHall } from '../domain/pack/planHallMerge';
import { scaleProgress } from '../domain/pack/scaleProgress';
import { writePlanFiles } from './planImages';
import type { Services } from './Services';

const PLAN_PROGRESS_SHARE = 0.7;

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
  const planRequests = pack.halls.flatMap(({ name, plan }) =>
    plan ? { hallName: name, image: plan, outputDirectory: getPlanDirectory(generateId()) } : [],
  );
  const planDirectories = planRequests.map(({ outputDirectory }) => outputDirectory);
  const getPlanProgress = (planCount: number) =>
    (PLAN_PROGRESS_SHARE * planCount) / Math.max(1, planRequests.length);

  const result = await mediaStore.stageFiles(planDirectories, async (keepFileOperations) => {
    const halls = pack.halls.flatMap(({ name, plan }): StagedHall[] =>
      plan ? [] : [{ name, plan }],
    );
    // Sequential, so that only one decoded image is in memory.
    for (const [index, request] of planRequests.entries()) {
      const planOptions = scaleProgress(
        options,
        getPlanProgress(index),
        getPlanProgress(index + 1),
      );
      const plan = await writePlanFiles({ platform }, request, planOptions);
      halls.push({ name: request.hallName, plan });
    }
    const packImport = {
      destination,
      content: { halls, exhibitors: pack.exhibitors },
      packVersion: pack.version,
      importedAt: platform.clock.getTimestamp(),
    };
    const commitOptions = scaleProgress(options, getPlanProgress(planRequests.length), 1);
    return commitPackImport(database, packImport, keepFileOperations, commitOptions);
  });
  return { ...result, skippedRowCount: pack.skippedRowCount };
}
