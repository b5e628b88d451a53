import sharp from 'sharp';

import type { FileSystem } from '../src/platform/FileSystem';
import type {
  DecodedImage,
  ImageProcessor,
  ImageSize,
  ResizeRequest,
} from '../src/platform/ImageProcessor';

export class NodeImageProcessor implements ImageProcessor {
  constructor(private readonly fileSystem: FileSystem) {}

  async decodeImage(sourceUri: string): Promise<DecodedImage> {
    const { data, info } = await sharp(await this.fileSystem.readExternalFile(sourceUri))
      .autoOrient()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return {
      widthPx: info.width,
      heightPx: info.height,
      saveRegion: async ({ region, outputSize, outputPath, quality }) => {
        const bytes = await sharp(data, { raw: info })
          .extract({
            left: region.x,
            top: region.y,
            width: region.widthPx,
            height: region.heightPx,
          })
          .resize(outputSize.widthPx, outputSize.heightPx, { fit: 'fill' })
          .webp({ quality: Math.round(quality * 100), effort: 0 })
          .toBuffer();
        await this.fileSystem.writeFile(outputPath, bytes);
      },
      // The garbage collector frees `data`.
      release: () => undefined,
    };
  }

  async resizeImage({
    sourceUri,
    outputPath,
    maxEdgePx,
    quality,
  }: ResizeRequest): Promise<ImageSize> {
    const { data, info } = await sharp(await this.fileSystem.readExternalFile(sourceUri))
      .autoOrient()
      .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer({ resolveWithObject: true });
    await this.fileSystem.writeFile(outputPath, data);
    return { widthPx: info.width, heightPx: info.height };
  }
}
