import isDeepEqual from 'fast-deep-equal';

import type { Exhibitor } from '../exhibitor/exhibitor';
import type { Hall } from '../show/hall';
import { buildIdentityKey } from '../show/identityKey';
import type { PackExhibitor } from './pack';

/** A pack's hall whose plan image has been assigned a file. */
export interface StagedHall {
  readonly name: string;
  readonly plan: Pick<Hall, 'planImagePath' | 'widthPx' | 'heightPx'> | null;
}

export interface StagedContent {
  readonly halls: readonly StagedHall[];
  readonly exhibitors: readonly PackExhibitor[];
}

interface ShowContent {
  readonly showId: string;
  readonly halls: readonly Hall[];
  readonly exhibitors: readonly Exhibitor[];
}

export interface MergePlan {
  readonly addedHalls: readonly Hall[];
  readonly updatedHalls: readonly Hall[];
  readonly replacedPlanPaths: readonly string[];
  readonly addedExhibitors: readonly Exhibitor[];
  readonly updatedExhibitors: readonly Exhibitor[];
}

/** Applied in order, each to the exhibitors that the previous keys left unmatched. */
const MATCH_KEY_BUILDERS: readonly ((exhibitor: PackExhibitor) => string)[] = [
  ({ hallName, boothCode, name }) => buildIdentityKey(hallName, boothCode, name),
  ({ boothCode, name }) => buildIdentityKey(boothCode, name),
];

const EMPTY_PLAN = { planImagePath: null, widthPx: 0, heightPx: 0, planSource: null };
const INITIAL_USER_FIELDS = { note: '', isTarget: false, isVisited: false };

function planHallMerge(
  current: ShowContent,
  importedHalls: readonly StagedHall[],
  generateId: () => string,
) {
  const hallsByName = new Map(current.halls.map((hall) => [buildIdentityKey(hall.name), hall]));
  const addedHalls: Hall[] = [];
  const updatedHalls: Hall[] = [];
  const replacedPlanPaths: string[] = [];
  for (const { name, plan } of importedHalls) {
    const storedHall = hallsByName.get(buildIdentityKey(name));
    const planFields = plan ? { ...plan, planSource: 'pack' as const } : EMPTY_PLAN;
    if (!storedHall) {
      addedHalls.push({ id: generateId(), showId: current.showId, name, ...planFields });
    } else if (plan) {
      updatedHalls.push({ ...storedHall, ...planFields });
      if (storedHall.planImagePath) replacedPlanPaths.push(storedHall.planImagePath);
    }
  }
  return { addedHalls, updatedHalls, replacedPlanPaths };
}

/** Maps imported exhibitors to stored ones, using each stored exhibitor at most once. */
function matchExhibitors(
  storedExhibitors: readonly Exhibitor[],
  importedExhibitors: readonly PackExhibitor[],
): Map<PackExhibitor, Exhibitor> {
  const matches = new Map<PackExhibitor, Exhibitor>();
  const unmatchedExhibitors = new Set(storedExhibitors);
  for (const buildKey of MATCH_KEY_BUILDERS) {
    if (unmatchedExhibitors.size === 0) break;
    const candidates = new Map(
      [...unmatchedExhibitors].map((stored) => [buildKey(stored), stored]),
    );
    for (const imported of importedExhibitors) {
      if (matches.has(imported)) continue;
      const stored = candidates.get(buildKey(imported));
      if (stored && unmatchedExhibitors.delete(stored)) matches.set(imported, stored);
    }
  }
  return matches;
}

/** An empty imported field keeps the stored value, and a position set by the user is kept. */
function mergeExhibitor(
  stored: Exhibitor,
  imported: PackExhibitor & Pick<Exhibitor, 'hallId'>,
): Exhibitor {
  const hallId = imported.hallId ?? stored.hallId;
  // Coordinates are valid only on the plan of their own hall.
  const storedPosition = hallId === stored.hallId ? stored.position : null;
  return {
    ...stored,
    name: imported.name,
    localName: imported.localName ?? stored.localName,
    boothCode: imported.boothCode,
    hallId,
    hallName: imported.hallName ?? stored.hallName,
    position:
      storedPosition?.source === 'manual' ? storedPosition : (imported.position ?? storedPosition),
    country: imported.country ?? stored.country,
    categories: imported.categories.length > 0 ? imported.categories : stored.categories,
    website: imported.website ?? stored.website,
  };
}

/** Computes the writes that merge `imported` into a show. A merge deletes no hall or exhibitor. */
export function planMerge(
  current: ShowContent,
  imported: StagedContent,
  generateId: () => string,
): MergePlan {
  const hallPlan = planHallMerge(current, imported.halls, generateId);
  const hallsByName = new Map(
    [...current.halls, ...hallPlan.addedHalls].map((hall) => [buildIdentityKey(hall.name), hall]),
  );
  const matches = matchExhibitors(current.exhibitors, imported.exhibitors);
  const addedExhibitors: Exhibitor[] = [];
  const updatedExhibitors: Exhibitor[] = [];

  for (const exhibitor of imported.exhibitors) {
    const hall = hallsByName.get(buildIdentityKey(exhibitor.hallName));
    const fields = { ...exhibitor, hallId: hall?.id ?? null, hallName: hall?.name ?? null };
    const stored = matches.get(exhibitor);
    if (stored) {
      const merged = mergeExhibitor(stored, fields);
      if (!isDeepEqual(merged, stored)) updatedExhibitors.push(merged);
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
  return { ...hallPlan, addedExhibitors, updatedExhibitors };
}
