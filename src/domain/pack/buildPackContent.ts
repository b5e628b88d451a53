import type { BoothPosition } from '../exhibitor/exhibitor';
import { buildIdentityKey } from '../show/identityKey';
import { decodePlanImage } from './decodePlanImage';
import { decodePlanTiles } from './decodePlanTiles';
import { forEachInChunks } from './forEachInChunks';
import {
  MAX_ROW_COUNT,
  type PackContent,
  type PackExhibitor,
  type PackHall,
  type ParseOptions,
} from './pack';
import { PackError, type PackPath } from './PackError';
import { type ExhibitorRow, exhibitorRowSchema, type HallRow, parsePackValue } from './packSchema';
import { parseBoothCell } from './parseBoothCell';

/** A comma separates halls only after a digit: `E1, E4`, but not `LVCC, North Hall`. */
const HALL_LIST_SEPARATOR = /[;；，、]|(?<=\d),/;

interface HallIndex {
  readonly hallsById: Map<string, PackHall>;
  readonly hallsByName: Map<string, PackHall>;
}

function decodeHallPlan(row: HallRow, hallName: string, path: PackPath): PackHall['plan'] {
  if (row.planTiles) return decodePlanTiles(row.planTiles, hallName, [...path, 'planTiles']);
  if (!row.planImageBase64) return null;
  return decodePlanImage(row.planImageBase64, hallName, [...path, 'planImageBase64']);
}

function buildHallIndex(rows: readonly HallRow[]): HallIndex {
  const hallsById = new Map<string, PackHall>();
  const hallsByName = new Map<string, PackHall>();
  rows.forEach((row, index) => {
    const path = ['halls', index];
    const name = row.name ?? row.id;
    if (name === null) throw new PackError('invalidValue', { path, subject: 'name' });
    const idKey = buildIdentityKey(row.id ?? name);
    const nameKey = buildIdentityKey(name);
    if (hallsById.has(idKey) || hallsByName.has(nameKey)) {
      throw new PackError('duplicateHall', { path, subject: name });
    }
    const hall = { name, plan: decodeHallPlan(row, name, path) };
    hallsById.set(idKey, hall);
    hallsByName.set(nameKey, hall);
  });
  return { hallsById, hallsByName };
}

function findHall({ hallsById, hallsByName }: HallIndex, reference: string): PackHall | undefined {
  const key = buildIdentityKey(reference);
  return hallsById.get(key) ?? hallsByName.get(key);
}

/**
 * `reference` is a hall's id or name, or a list of them, of which the first applies. An undeclared
 * hall is added with no plan.
 */
function findOrAddHall(hallIndex: HallIndex, reference: string): PackHall {
  const name = reference.split(HALL_LIST_SEPARATOR)[0]?.trim() || reference;
  const knownHall = findHall(hallIndex, reference) ?? findHall(hallIndex, name);
  if (knownHall) return knownHall;
  const hall = { name, plan: null };
  hallIndex.hallsByName.set(buildIdentityKey(name), hall);
  return hall;
}

function getBoothPosition({ x, y }: ExhibitorRow): BoothPosition | null {
  return x === null || y === null ? null : { x, y, source: 'pack' };
}

/** Some lists repeat an exhibitor's row once for each of its categories. */
function combineDuplicates(first: PackExhibitor, rows: readonly PackExhibitor[]): PackExhibitor {
  const findValue = <Field extends keyof PackExhibitor>(field: Field) =>
    rows.find((row) => row[field] !== null)?.[field] ?? null;
  return {
    ...first,
    localName: findValue('localName'),
    position: findValue('position'),
    country: findValue('country'),
    website: findValue('website'),
    categories: [...new Set(rows.flatMap((row) => row.categories))],
  };
}

function deduplicateExhibitors(exhibitors: readonly PackExhibitor[]): PackExhibitor[] {
  const groups = new Map<string, [PackExhibitor, ...PackExhibitor[]]>();
  for (const exhibitor of exhibitors) {
    const key = buildIdentityKey(exhibitor.hallName, exhibitor.boothCode, exhibitor.name);
    const group = groups.get(key);
    if (group) group.push(exhibitor);
    else groups.set(key, [exhibitor]);
  }
  return [...groups.values()].map((group) =>
    group.length === 1 ? group[0] : combineDuplicates(group[0], group),
  );
}

/** Validates the rows of any file format. A thrown PackError has a path but no position. */
export async function buildPackContent(
  hallRows: readonly HallRow[],
  exhibitorRows: readonly unknown[],
  options?: ParseOptions,
): Promise<PackContent> {
  if (exhibitorRows.length > MAX_ROW_COUNT) throw new PackError('tooManyRows');
  const hallIndex = buildHallIndex(hallRows);
  const hasDefaultHall = hallRows.length === 1 && hallRows[0]?.isDefault !== false;
  const [onlyHall = null] = hasDefaultHall ? hallIndex.hallsByName.values() : [];

  const namedRows: PackExhibitor[] = [];
  const addRow = (value: unknown, index: number) => {
    const row = parsePackValue(exhibitorRowSchema, value ?? {}, ['exhibitors', index]);
    const name = row.name ?? row.localName;
    if (name === null) return;
    const location = parseBoothCell(row.booth, row.hall);
    const hall = location.hall === null ? onlyHall : findOrAddHall(hallIndex, location.hall);
    namedRows.push({
      name,
      localName: row.localName === name ? null : row.localName,
      boothCode: location.booth,
      hallName: hall?.name ?? null,
      position: getBoothPosition(row),
      country: row.country,
      categories: row.categories,
      website: row.website,
    });
  };
  await forEachInChunks(exhibitorRows, addRow, options);
  if (namedRows.length === 0) throw new PackError('noExhibitors');

  const exhibitors = deduplicateExhibitors(namedRows);
  return {
    halls: [...hallIndex.hallsByName.values()],
    exhibitors,
    skippedRowCount: exhibitorRows.length - namedRows.length,
    duplicateRowCount: namedRows.length - exhibitors.length,
  };
}
