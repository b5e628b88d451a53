import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Photo } from '../domain/photo/photo';
import type { Operation } from './operations';
import { getEntities, observeQuery } from './queries';
import { photosTable } from './tables';
import { insertVisitChild } from './visits';

/** Oldest first. */
export function getVisitPhotos(database: Database, visitId: string): Promise<Photo[]> {
  return getEntities(database, photosTable, Q.where('visit_id', visitId), Q.sortBy('taken_at'));
}

export function observeVisitPhotos(database: Database, visitId: string): Observable<Photo[]> {
  return observeQuery(database, [photosTable], () => getVisitPhotos(database, visitId));
}

/** Use MediaStore.savePhoto, which writes the files and supplies `keepFileOperations`. */
export function createPhoto(
  database: Database,
  fields: Omit<Photo, 'isCardRead'>,
  keepFileOperations: readonly Operation[],
): Promise<Photo> {
  const photo = { ...fields, isCardRead: false };
  return insertVisitChild(database, photosTable, photo, keepFileOperations);
}
