import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { ImageProcessor, RegionRequest } from '../platform/ImageProcessor';
import { moveToDocuments } from './documentFiles';

async function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveRegion(
  sourceImage: ImageRef,
  { region, outputSize, outputPath, quality }: RegionRequest,
): Promise<void> {
  const outputImage = await renderAndRelease(
    ImageManipulator.manipulate(sourceImage)
      .crop({
        originX: region.x,
        originY: region.y,
        width: region.widthPx,
        height: region.heightPx,
      })
      .resize({ width: outputSize.widthPx, height: outputSize.heightPx }),
  );
  try {
    const { uri } = await outputImage.saveAsync({ format: SaveFormat.WEBP, compress: quality });
    await moveToDocuments(uri, outputPath);
  } finally {
    outputImage.release();
  }
}

/** Bitmaps are released explicitly: a 12-megapixel photo holds 48 MB of native memory. */
export function createImageProcessor(): ImageProcessor {
  return {
    async decodeImage(sourceUri) {
      const image = await renderAndRelease(ImageManipulator.manipulate(sourceUri));
      return {
        widthPx: image.width,
        heightPx: image.height,
        saveRegion: (request) => saveRegion(image, request),
        release: () => image.release(),
      };
    },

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
