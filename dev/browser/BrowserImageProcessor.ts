import type { FileSystem } from '../../src/platform/FileSystem';
import type {
  DecodedImage,
  ImageProcessor,
  ImageSize,
  ResizeRequest,
} from '../../src/platform/ImageProcessor';

export class BrowserImageProcessor implements ImageProcessor {
  constructor(private readonly fileSystem: FileSystem) {}

  async decodeImage(sourceUri: string): Promise<DecodedImage> {
    const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
    return {
      widthPx: bitmap.width,
      heightPx: bitmap.height,
      saveRegion: async ({ region, outputSize, outputPath, quality }) => {
        const { x, y, widthPx, heightPx } = region;
        const canvas = new OffscreenCanvas(outputSize.widthPx, outputSize.heightPx);
        canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(
          await createImageBitmap(bitmap, x, y, widthPx, heightPx, {
            resizeWidth: canvas.width,
            resizeHeight: canvas.height,
            resizeQuality: 'medium',
          }),
        );
        const blob = await canvas.convertToBlob({ type: 'image/webp', quality });
        await this.fileSystem.writeFile(outputPath, new Uint8Array(await blob.arrayBuffer()));
      },
      release: () => bitmap.close(),
    };
  }

  async resizeImage({
    sourceUri,
    outputPath,
    maxEdgePx,
    quality,
  }: ResizeRequest): Promise<ImageSize> {
    const image = new Image();
    image.src = sourceUri;
    await image.decode();

    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(image.width * scale));
    canvas.height = Math.max(1, Math.round(image.height * scale));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);

    const jpegBytes = await this.fileSystem.readExternalFile(
      canvas.toDataURL('image/jpeg', quality),
    );
    await this.fileSystem.writeFile(outputPath, jpegBytes);
    return { widthPx: canvas.width, heightPx: canvas.height };
  }
}
