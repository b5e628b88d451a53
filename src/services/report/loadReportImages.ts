import { assertNotAborted } from '../../domain/pack/forEachInChunks';
import type { ParseOptions } from '../../domain/pack/pack';
import {
  filterDocumentPhotos,
  getImagePath,
  listDocumentPhotos,
  type ReportDocument,
} from '../../domain/report/reportDocument';
import type { Platform } from '../../platform/Platform';

/** At least 300 dpi for a 4:3 photo at its printed size. */
const REPORT_PHOTO_ENCODING = { maxEdgePx: 600, quality: 0.6 };

export interface IllustratedDocument {
  /** The input document without the photos that could not be read. */
  readonly document: ReportDocument;
  readonly jpegsByImagePath: ReadonlyMap<string, Uint8Array>;
  readonly missingPhotoCount: number;
}

/** Downscales the document's photos one at a time, so that only one is ever decoded in memory. */
export async function loadReportImages(
  { fileSystem, imageProcessor, logger }: Platform,
  document: ReportDocument,
  workingDirectory: string,
  { signal, onProgress }: ParseOptions,
): Promise<IllustratedDocument> {
  const photos = listDocumentPhotos(document);
  const outputPath = `${workingDirectory}/photo.jpg`;
  const jpegsByImagePath = new Map<string, Uint8Array>();

  for (const [index, photo] of photos.entries()) {
    try {
      await imageProcessor.resizeImage({
        sourceUri: fileSystem.getUri(photo.path),
        outputPath,
        ...REPORT_PHOTO_ENCODING,
      });
      jpegsByImagePath.set(getImagePath(photo), await fileSystem.readFile(outputPath));
    } catch (error) {
      logger.logError(`Failed to downscale photo ${photo.id}`, error);
    }
    onProgress?.((index + 1) / photos.length);
    assertNotAborted(signal);
  }
  await fileSystem.deletePath(outputPath);

  return {
    document: filterDocumentPhotos(document, (photo) => jpegsByImagePath.has(getImagePath(photo))),
    jpegsByImagePath,
    missingPhotoCount: photos.length - jpegsByImagePath.size,
  };
}
