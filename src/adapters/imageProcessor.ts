import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageProcessor } from '../platform/ImageProcessor';
import { moveToDocuments } from './documentFiles';

/** Bitmaps are released explicitly: a 12-megapixel photo holds 48 MB of native memory. */
export function createImageProcessor(): ImageProcessor {
  return {
    async resizeImage({ sourceUri, outputPath, maxEdgePx, quality }) {
      const context = ImageManipulator.manipulate(sourceUri);
      try {
        const sourceImage = await context.renderAsync();
        let outputImage = sourceImage;
        try {
          const { width, height } = sourceImage;
          if (Math.max(width, height) > maxEdgePx) {
            context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
            outputImage = await context.renderAsync();
          }
          const result = await outputImage.saveAsync({
            format: SaveFormat.JPEG,
            compress: quality,
          });
          await moveToDocuments(result.uri, outputPath);
          return { widthPx: result.width, heightPx: result.height };
        } finally {
          if (outputImage !== sourceImage) outputImage.release();
          sourceImage.release();
        }
      } finally {
        context.release();
      }
    },
  };
}
