import { Q, type Database } from '@nozbe/watermelondb';

import { getVisitDirectory } from '../domain/media/mediaPaths';
import { preparePhotoDetachment } from './businessCards';
import type { Entity, Table } from './defineTable';
import { prepareUnusedHallDelete } from './exhibitorHalls';
import { getExhibitorVisitIds } from './exhibitors';
import { getShowHalls } from './halls';
import { prepareDelete, prepareDeleteWhere, type Operation } from './operations';
import { preparePendingDeletion } from './pendingDeletions';
import { VISIT_CHILD_TABLES } from './schema';
import {
  clipsTable,
  exhibitorsTable,
  hallsTable,
  interpreterTurnsTable,
  photosTable,
  showsTable,
  visitsTable,
} from './tables';
import { getShowVisits, prepareVisitedFlagUpdates } from './visits';
import { writeForEntity } from './writers';

// Each function deletes rows and schedules their files in one batch. MediaStore deletes the files.

const SHOW_CHILD_TABLES = [hallsTable, exhibitorsTable];

async function prepareChildDeletes(
  database: Database,
  tables: readonly Table<Entity>[],
  parentClause: Q.Clause,
): Promise<Operation[]> {
  const operations = await Promise.all(
    tables.map((table) => prepareDeleteWhere(database, table, parentClause)),
  );
  return operations.flat();
}

async function prepareVisitDeletes(database: Database, visitIds: string[]): Promise<Operation[]> {
  return [
    ...(await prepareChildDeletes(
      database,
      VISIT_CHILD_TABLES,
      Q.where('visit_id', Q.oneOf(visitIds)),
    )),
    ...visitIds.map((id) => prepareDelete(visitsTable, id)),
    ...visitIds.map((id) => preparePendingDeletion(getVisitDirectory(id))),
  ];
}

export function deletePhotoRow(database: Database, id: string): Promise<void> {
  return writeForEntity(database, photosTable, id, async (photo) => [
    ...(await preparePhotoDetachment(database, id)),
    prepareDelete(photosTable, id),
    preparePendingDeletion(photo.path),
    preparePendingDeletion(photo.thumbnailPath),
  ]);
}

export function deleteClipRow(database: Database, id: string): Promise<void> {
  return writeForEntity(database, clipsTable, id, (clip) => [
    prepareDelete(clipsTable, id),
    preparePendingDeletion(clip.audioPath),
  ]);
}

export function deleteInterpreterTurnRow(database: Database, id: string): Promise<void> {
  return writeForEntity(database, interpreterTurnsTable, id, ({ audioPath }) => [
    prepareDelete(interpreterTurnsTable, id),
    ...(audioPath === null ? [] : [preparePendingDeletion(audioPath)]),
  ]);
}

export function deleteVisitRows(database: Database, id: string): Promise<void> {
  return writeForEntity(database, visitsTable, id, async (visit) => [
    ...(await prepareVisitDeletes(database, [id])),
    ...(await prepareVisitedFlagUpdates(database, visit, null)),
  ]);
}

export function deleteExhibitorRows(database: Database, id: string): Promise<void> {
  return writeForEntity(database, exhibitorsTable, id, async (exhibitor) => [
    ...(await prepareVisitDeletes(database, await getExhibitorVisitIds(database, id))),
    ...(await prepareUnusedHallDelete(database, exhibitor)),
    prepareDelete(exhibitorsTable, id),
  ]);
}

export function deleteShowRows(database: Database, id: string): Promise<void> {
  return writeForEntity(database, showsTable, id, async () => {
    const visitIds = (await getShowVisits(database, id)).map((visit) => visit.id);
    const planPaths = (await getShowHalls(database, id)).flatMap(
      (hall) => hall.planImagePath ?? [],
    );
    return [
      ...(await prepareVisitDeletes(database, visitIds)),
      ...(await prepareChildDeletes(database, SHOW_CHILD_TABLES, Q.where('show_id', id))),
      ...planPaths.map(preparePendingDeletion),
      prepareDelete(showsTable, id),
    ];
  });
}
