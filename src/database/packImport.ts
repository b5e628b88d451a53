import type { Database } from '@nozbe/watermelondb';

import { assertNotAborted, forEachInChunks } from '../domain/pack/forEachInChunks';
import type { ParseOptions, PlanWarning } from '../domain/pack/pack';
import { type MergePlan, planMerge, type StagedContent } from '../domain/pack/planMerge';
import { scaleProgress } from '../domain/pack/scaleProgress';
import type { Show } from '../domain/show/show';
import { buildNewShow, isSameShow, type ShowDetails } from '../domain/show/showDetails';
import type { Timestamp } from '../domain/time/time';
import { getShowExhibitors } from './exhibitors';
import { generateId } from './generateId';
import { getShowHalls } from './halls';
import { commitOperations, type Operation, prepareCreate, prepareUpdate } from './operations';
import { preparePendingDeletion } from './pendingDeletions';
import { getShow, getShows } from './shows';
import { exhibitorsTable, hallsTable, showsTable } from './tables';

/** A stored show, or the details of a show that is created unless its name and dates exist. */
export type ImportDestination = { readonly showId: string } | ShowDetails;

interface PackImport {
  readonly destination: ImportDestination;
  readonly content: StagedContent;
  readonly packVersion: string | null;
  readonly importedAt: Timestamp;
}

export interface MergeResult {
  readonly showId: string;
  /** True when the show already had exhibitors. */
  readonly isReimport: boolean;
  readonly addedCount: number;
  readonly updatedCount: number;
  readonly planWarnings: readonly PlanWarning[];
}

async function resolveShow(
  database: Database,
  { destination, importedAt }: PackImport,
): Promise<{ show: Show; isStored: boolean }> {
  if ('showId' in destination) {
    const show = await getShow(database, destination.showId);
    if (!show) throw new Error(`Cannot import: showId ${destination.showId} does not exist`);
    return { show, isStored: true };
  }
  const storedShow = (await getShows(database)).find((show) => isSameShow(show, destination));
  if (!storedShow) {
    return {
      show: { ...buildNewShow(destination, importedAt), id: generateId() },
      isStored: false,
    };
  }
  // The user may have edited these fields, so an import only fills empty ones.
  const city = storedShow.city ?? destination.city;
  const counterpartLanguage = storedShow.counterpartLanguage ?? destination.counterpartLanguage;
  return { show: { ...storedShow, city, counterpartLanguage }, isStored: true };
}

/** Runs in chunks, because preparing a row derives its search keys. */
async function prepareExhibitorWrites(
  { addedExhibitors, updatedExhibitors }: MergePlan,
  options: ParseOptions,
): Promise<Operation[]> {
  const operations: Operation[] = [];
  await forEachInChunks(
    [...addedExhibitors, ...updatedExhibitors],
    (exhibitor, index) => {
      const prepareWrite = index < addedExhibitors.length ? prepareCreate : prepareUpdate;
      operations.push(prepareWrite(exhibitorsTable, exhibitor));
    },
    options,
  );
  return operations;
}

/**
 * Merges the content into its show and commits `otherOperations`, all in one transaction. Progress
 * reaches 1 when the transaction starts; from then on `options.signal` has no effect.
 */
export function commitPackImport(
  database: Database,
  packImport: PackImport,
  otherOperations: readonly Operation[],
  options: ParseOptions,
): Promise<MergeResult> {
  const { content, packVersion, importedAt } = packImport;
  return database.write(async () => {
    const { show, isStored } = await resolveShow(database, packImport);
    const halls = await getShowHalls(database, show.id);
    const exhibitors = await getShowExhibitors(database, show.id);
    const plan = await planMerge(
      { showId: show.id, halls, exhibitors },
      content,
      generateId,
      scaleProgress(options, 0, 0.2),
    );
    const exhibitorOperations = await prepareExhibitorWrites(
      plan,
      scaleProgress(options, 0.2, 0.99),
    );
    const prepareShowWrite = isStored ? prepareUpdate : prepareCreate;

    assertNotAborted(options.signal);
    options.onProgress?.(1);
    await commitOperations(database, [
      prepareShowWrite(showsTable, {
        ...show,
        importedAt,
        packVersion: packVersion ?? show.packVersion,
      }),
      ...plan.addedHalls.map((hall) => prepareCreate(hallsTable, hall)),
      ...plan.updatedHalls.map((hall) => prepareUpdate(hallsTable, hall)),
      ...plan.unusedPlanPaths.map(preparePendingDeletion),
      ...exhibitorOperations,
      ...otherOperations,
    ]);
    return {
      showId: show.id,
      isReimport: exhibitors.length > 0,
      addedCount: plan.addedExhibitors.length,
      updatedCount: plan.updatedExhibitors.length,
      planWarnings: plan.planWarnings,
    };
  });
}
