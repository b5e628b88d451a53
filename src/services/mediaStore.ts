import {
  deleteClipRow,
  deleteExhibitorRows,
  deletePhotoRow,
  deleteShowRows,
  deleteVisitRows,
} from '../database/cascadingDeletes';
import type { Database } from '../database/createDatabase';
import { generateId } from '../database/generateId';
import type { Operation } from '../database/operations';
import {
  createPendingDeletions,
  deletePendingDeletions,
  getPendingDeletions,
} from '../database/pendingDeletions';
import { createPhoto } from '../database/photos';
import { getPhotoPath, getThumbnailPath, TEMPORARY_DIRECTORY } from '../domain/media/mediaPaths';
import type { Photo, PhotoKind } from '../domain/photo/photo';
import type { Platform } from '../platform/Platform';

/** 2048 px keeps the small print of a business card or a datasheet legible. */
const PHOTO_ENCODING = { maxEdgePx: 2048, quality: 0.8 };
export const THUMBNAIL_ENCODING = { maxEdgePx: 480, quality: 0.7 };

interface NewPhoto {
  readonly visitId: string;
  readonly sourceUri: string;
  readonly kind: PhotoKind;
}

type WriteStagedFiles<Result> = (keepFileOperations: readonly Operation[]) => Promise<Result>;

/** Orders row and file changes so that termination at any point leaves no dangling path or file. */
export interface MediaStore {
  savePhoto(photo: NewPhoto): Promise<Photo>;
  /**
   * Runs `writeFilesAndRows`, which writes the files at `paths` and then commits their rows in one
   * batch with `keepFileOperations`. If that batch never commits, the files are deleted, at the
   * next launch if the process terminates. No file may exist at `paths` beforehand.
   */
  stageFiles<Result>(
    paths: readonly string[],
    writeFilesAndRows: WriteStagedFiles<Result>,
  ): Promise<Result>;
  deletePhoto(photoId: string): Promise<void>;
  deleteClip(clipId: string): Promise<void>;
  deleteVisit(visitId: string): Promise<void>;
  deleteExhibitor(exhibitorId: string): Promise<void>;
  deleteShow(showId: string): Promise<void>;
  /** Never rejects: a failure is logged, and the path stays scheduled for the next call. */
  processPendingDeletions(): Promise<void>;
  /** Call at launch, before any export starts. Never rejects. */
  clearTemporaryFiles(): Promise<void>;
}

interface MediaStoreDependencies {
  readonly database: Database;
  readonly platform: Pick<Platform, 'clock' | 'fileSystem' | 'imageProcessor' | 'logger'>;
}

export function createMediaStore({ database, platform }: MediaStoreDependencies): MediaStore {
  const { clock, fileSystem, imageProcessor, logger } = platform;
  const stagedPaths = new Set<string>();

  async function tryDeletePath(path: string): Promise<boolean> {
    try {
      await fileSystem.deletePath(path);
      return true;
    } catch (error) {
      logger.logError(`Failed to delete ${path}`, error);
      return false;
    }
  }

  async function processPendingDeletions(): Promise<void> {
    try {
      // The reader lock prevents a staged batch from committing between the query and the filter.
      const deletions = await database.read(async () =>
        (await getPendingDeletions(database)).filter(({ path }) => !stagedPaths.has(path)),
      );
      const completedIds: string[] = [];
      for (const { id, path } of deletions) {
        if (await tryDeletePath(path)) completedIds.push(id);
      }
      if (completedIds.length > 0) await deletePendingDeletions(database, completedIds);
    } catch (error) {
      logger.logError('Failed to process pending deletions', error);
    }
  }

  async function stageFiles<Result>(
    paths: readonly string[],
    writeFilesAndRows: WriteStagedFiles<Result>,
  ): Promise<Result> {
    paths.forEach((path) => stagedPaths.add(path));
    try {
      return await writeFilesAndRows(await createPendingDeletions(database, paths));
    } finally {
      paths.forEach((path) => stagedPaths.delete(path));
      await processPendingDeletions();
    }
  }

  function savePhoto({ visitId, sourceUri, kind }: NewPhoto): Promise<Photo> {
    const id = generateId();
    const takenAt = clock.getTimestamp();
    const path = getPhotoPath(visitId, id);
    const thumbnailPath = getThumbnailPath(visitId, id);
    return stageFiles([path, thumbnailPath], async (keepFileOperations) => {
      const size = await imageProcessor.resizeImage({
        sourceUri,
        outputPath: path,
        ...PHOTO_ENCODING,
      });
      await imageProcessor.resizeImage({
        sourceUri: fileSystem.getUri(path),
        outputPath: thumbnailPath,
        ...THUMBNAIL_ENCODING,
      });
      const photo = { id, visitId, path, thumbnailPath, kind, takenAt, ...size };
      return createPhoto(database, photo, keepFileOperations);
    });
  }

  return {
    savePhoto,
    stageFiles,
    deletePhoto: (photoId) => deletePhotoRow(database, photoId).then(processPendingDeletions),
    deleteClip: (clipId) => deleteClipRow(database, clipId).then(processPendingDeletions),
    deleteVisit: (visitId) => deleteVisitRows(database, visitId).then(processPendingDeletions),
    deleteExhibitor: (exhibitorId) =>
      deleteExhibitorRows(database, exhibitorId).then(processPendingDeletions),
    deleteShow: (showId) => deleteShowRows(database, showId).then(processPendingDeletions),
    processPendingDeletions,
    async clearTemporaryFiles() {
      await tryDeletePath(TEMPORARY_DIRECTORY);
    },
  };
}
