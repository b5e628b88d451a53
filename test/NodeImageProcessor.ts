import sharp from 'sharp';

import type { FileSystem } from '../src/platform/FileSystem';
import type { ImageProcessor, ImageSize, ResizeRequest } from '../src/platform/ImageProcessor';

export class NodeImageProcessor implements ImageProcessor {
  constructor(private readonly fileSystem: FileSystem) {}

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
