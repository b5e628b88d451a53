import isDeepEqual from 'fast-deep-equal';

import type { Exhibitor } from '../exhibitor/exhibitor';
import type { Hall } from '../show/hall';
import { buildIdentityKey } from '../show/identityKey';
import { forEachInChunks } from './forEachInChunks';
import { hasMoved, matchExhibitors } from './matchExhibitors';
import type { PackExhibitor, ParseOptions, PlanWarning } from './pack';
import {
  planHallMerge,
  scaleStoredPositions,
  type ShowContent,
  type StagedHall,
} from './planHallMerge';
import { createPositionValidator } from './planWarnings';

export interface StagedContent {
  readonly halls: readonly StagedHall[];
  readonly exhibitors: readonly PackExhibitor[];
}

export interface MergePlan {
  readonly addedHalls: readonly Hall[];
  readonly updatedHalls: readonly Hall[];
  readonly unusedPlanPaths: readonly string[];
  readonly planWarnings: readonly PlanWarning[];
  readonly addedExhibitors: readonly Exhibitor[];
  readonly updatedExhibitors: readonly Exhibitor[];
}

type ListedFields = PackExhibitor & Pick<Exhibitor, 'hallId'>;

const INITIAL_USER_FIELDS = { note: '', isTarget: false, isVisited: false };

function mergePosition(stored: Exhibitor, imported: ListedFields): Exhibitor['position'] {
  // Coordinates are valid only for their own booth, on the plan of their own hall.
  const isSameHall = (imported.hallId ?? stored.hallId) === stored.hallId;
  if (!isSameHall || hasMoved(stored, imported)) return imported.position;
  return stored.position?.source === 'manual'
    ? stored.position
    : (imported.position ?? stored.position);
}

/** An empty imported field keeps the stored value. A manual exhibitor only has empty fields filled. */
function mergeExhibitor(stored: Exhibitor, imported: ListedFields): Exhibitor {
  const [preferred, fallback] =
    stored.source === 'manual' ? [stored, imported] : [imported, stored];
  // A list that has only local names must not replace a stored English name.
  const { name } = preferred.name === fallback.localName ? fallback : preferred;
  return {
    ...stored,
    name,
    localName:
      [preferred.localName, fallback.localName].find((value) => value && value !== name) ?? null,
    boothCode: preferred.boothCode || fallback.boothCode,
    hallId: preferred.hallId ?? fallback.hallId,
    hallName: preferred.hallName ?? fallback.hallName,
    position: mergePosition(stored, imported),
    country: preferred.country ?? fallback.country,
    categories: preferred.categories.length > 0 ? preferred.categories : fallback.categories,
    website: preferred.website ?? fallback.website,
  };
}

/** Computes the writes that merge `imported` into a show. A merge deletes no hall or exhibitor. */
export async function planMerge(
  current: ShowContent,
  imported: StagedContent,
  generateId: () => string,
  options: ParseOptions = {},
): Promise<MergePlan> {
  const { conflictingHalls, ...hallPlan } = planHallMerge(current, imported.halls, generateId);
  const hallsByName = new Map(
    [...current.halls, ...hallPlan.updatedHalls, ...hallPlan.addedHalls].map((hall) => [
      buildIdentityKey(hall.name),
      hall,
    ]),
  );
  const { validatePosition, listWarnings } = createPositionValidator(conflictingHalls);
  const matches = await matchExhibitors(current.exhibitors, imported.exhibitors, options.signal);
  const addedExhibitors: Exhibitor[] = [];
  const updatedExhibitors = scaleStoredPositions(current, hallPlan.updatedHalls);

  function planExhibitorWrite(exhibitor: PackExhibitor) {
    const hall = hallsByName.get(buildIdentityKey(exhibitor.hallName));
    const fields = {
      ...exhibitor,
      hallId: hall?.id ?? null,
      hallName: hall?.name ?? null,
      position: validatePosition(exhibitor.position, hall),
    };
    const stored = matches.get(exhibitor);
    if (stored) {
      const merged = mergeExhibitor(updatedExhibitors.get(stored.id) ?? stored, fields);
      if (isDeepEqual(merged, stored)) updatedExhibitors.delete(stored.id);
      else updatedExhibitors.set(stored.id, merged);
    } else {
      addedExhibitors.push({
        ...fields,
        ...INITIAL_USER_FIELDS,
        id: generateId(),
        showId: current.showId,
        source: 'pack',
      });
    }
  }

  await forEachInChunks(imported.exhibitors, planExhibitorWrite, options);
  return {
    ...hallPlan,
    addedExhibitors,
    updatedExhibitors: [...updatedExhibitors.values()],
    planWarnings: listWarnings(),
  };
}
