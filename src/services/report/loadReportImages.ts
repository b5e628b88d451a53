import { getTemporaryPath } from '../../domain/media/mediaPaths';
import {
  getImagePath,
  listDocumentPhotos,
  type ReportDocument,
} from '../../domain/report/reportDocument';
import type { Platform } from '../../platform/Platform';

/** About 300 dpi at the printed width of a third of the page. */
const REPORT_PHOTO_ENCODING = { maxEdgePx: 680, quality: 0.65 };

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
  onProgress: (completedFraction: number) => void,
): Promise<IllustratedDocument> {
  const photos = listDocumentPhotos(document);
  const outputPath = getTemporaryPath('report-photo.jpg');
  const jpegsByImagePath = new Map<string, Uint8Array>();

  for (const [index, photo] of photos.entries()) {
    onProgress(index / photos.length);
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
  }
  await fileSystem.deletePath(outputPath);

  const blocks = document.blocks.map((block) =>
    block.type === 'images'
      ? {
          ...block,
          images: block.images.filter(({ photo }) => jpegsByImagePath.has(getImagePath(photo))),
        }
      : block,
  );
  return {
    document: { ...document, blocks },
    jpegsByImagePath,
    missingPhotoCount: photos.length - jpegsByImagePath.size,
  };
}
