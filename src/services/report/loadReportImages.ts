import { assertNotAborted } from '../../domain/pack/forEachInChunks';
import type { ParseOptions } from '../../domain/pack/pack';
import { calculatePhotoEdgePx } from '../../domain/report/photoResolution';
import {
  filterDocumentPhotos,
  getImagePath,
  listDocumentPhotos,
  type ReportDocument,
} from '../../domain/report/reportDocument';
import type { Platform } from '../../platform/Platform';
import { THUMBNAIL_ENCODING } from '../mediaStore';

const JPEG_QUALITY = 0.6;

interface ImageLoadOptions<Image> extends ParseOptions {
  readonly workingDirectory: string;
  /** Runs between the photos' native calls, so that no conversion blocks the screen for long. */
  readonly convertJpeg: (jpeg: Uint8Array) => Image;
}

interface IllustratedDocument<Image> {
  /** The input document without the photos that could not be read. */
  readonly document: ReportDocument;
  readonly imagesByPath: ReadonlyMap<string, Image>;
  readonly missingPhotoCount: number;
}

/** Downscales the document's photos one at a time, so that only one is ever decoded in memory. */
export async function loadReportImages<Image>(
  { fileSystem, imageProcessor, logger }: Platform,
  document: ReportDocument,
  { workingDirectory, convertJpeg, signal, onProgress }: ImageLoadOptions<Image>,
): Promise<IllustratedDocument<Image>> {
  const photos = listDocumentPhotos(document);
  const maxEdgePx = calculatePhotoEdgePx(photos.length);
  const usesThumbnails = maxEdgePx <= THUMBNAIL_ENCODING.maxEdgePx;
  const outputPath = `${workingDirectory}/photo.jpg`;
  const imagesByPath = new Map<string, Image>();

  for (const [index, photo] of photos.entries()) {
    try {
      const sourceUri = fileSystem.getUri(usesThumbnails ? photo.thumbnailPath : photo.path);
      await imageProcessor.resizeImage({ sourceUri, outputPath, maxEdgePx, quality: JPEG_QUALITY });
      imagesByPath.set(getImagePath(photo), convertJpeg(await fileSystem.readFile(outputPath)));
    } catch (error) {
      logger.logError(`Failed to downscale photo ${photo.id}`, error);
    }
    onProgress?.((index + 1) / photos.length);
    assertNotAborted(signal);
  }
  await fileSystem.deletePath(outputPath);

  return {
    document: filterDocumentPhotos(document, (photo) => imagesByPath.has(getImagePath(photo))),
    imagesByPath,
    missingPhotoCount: photos.length - imagesByPath.size,
  };
}
