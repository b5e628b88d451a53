import type { Exhibitor } from '../exhibitor/exhibitor';
import { buildIdentityKey } from '../show/identityKey';
import { forEachInChunks } from './forEachInChunks';
import type { PackExhibitor } from './pack';

type BuildMatchKey = (exhibitor: PackExhibitor) => string;

/** Applied in order, each to the exhibitors that the previous keys left unmatched. */
const MATCH_KEY_BUILDERS: readonly BuildMatchKey[] = [
  ({ hallName, boothCode, name }) => buildIdentityKey(hallName, boothCode, name),
  ({ boothCode, name }) => buildIdentityKey(boothCode, name),
  // A later list may add the English name of an exhibitor that had only a local one.
  ({ boothCode, name, localName }) => buildIdentityKey(boothCode, localName ?? name),
  ({ name }) => buildIdentityKey(name),
];

function isConflicting(first: string | null, second: string | null): boolean {
  if (!first || !second || first === second) return false;
  return buildIdentityKey(first) !== buildIdentityKey(second);
}

/** A hall or booth that only one side has is not a move. */
export function hasMoved(stored: PackExhibitor, imported: PackExhibitor): boolean {
  return (
    isConflicting(stored.boothCode, imported.boothCode) ||
    isConflicting(stored.hallName, imported.hallName)
  );
}

async function groupByKey<Item extends PackExhibitor>(
  exhibitors: readonly Item[],
  buildKey: BuildMatchKey,
  signal?: AbortSignal,
): Promise<Map<string, Item[]>> {
  const groups = new Map<string, Item[]>();
  const addToGroup = (exhibitor: Item) => {
    const key = buildKey(exhibitor);
    const group = groups.get(key);
    if (group) group.push(exhibitor);
    else groups.set(key, [exhibitor]);
  };
  await forEachInChunks(exhibitors, addToGroup, { signal });
  return groups;
}

/** Returns undefined when the match is ambiguous. A manual exhibitor at another booth never matches. */
function selectMatch(
  candidates: readonly Exhibitor[],
  imported: PackExhibitor,
): Exhibitor | undefined {
  const packCandidates = candidates.filter(({ source }) => source === 'pack');
  const eligibleCandidates =
    packCandidates.length > 0
      ? packCandidates
      : candidates.filter((manual) => !hasMoved(manual, imported));
  return eligibleCandidates.length === 1 ? eligibleCandidates[0] : undefined;
}

/** Maps imported exhibitors one-to-one to stored ones, by keys that are unique on both sides. */
export async function matchExhibitors(
  storedExhibitors: readonly Exhibitor[],
  importedExhibitors: readonly PackExhibitor[],
  signal?: AbortSignal,
): Promise<Map<PackExhibitor, Exhibitor>> {
  const matches = new Map<PackExhibitor, Exhibitor>();
  const unmatchedExhibitors = new Set(storedExhibitors);
  for (const buildKey of MATCH_KEY_BUILDERS) {
    if (unmatchedExhibitors.size === 0 || matches.size === importedExhibitors.length) break;
    const storedGroups = await groupByKey(storedExhibitors, buildKey, signal);
    const importedGroups = await groupByKey(importedExhibitors, buildKey, signal);
    for (const [key, [imported, duplicate]] of importedGroups) {
      if (!imported || duplicate || matches.has(imported)) continue;
      const stored = selectMatch(storedGroups.get(key) ?? [], imported);
      if (stored && unmatchedExhibitors.delete(stored)) matches.set(imported, stored);
    }
  }
  return matches;
}
