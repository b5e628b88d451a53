export interface ImageSize {
  readonly widthPx: number;
  readonly heightPx: number;
}

export interface ResizeRequest {
  readonly sourceUri: string;
  /** Relative to the document directory. */
  readonly outputPath: string;
  /** Upper bound of the longer edge. A smaller image is not enlarged. */
  readonly maxEdgePx: number;
  /** JPEG quality in [0, 1]. */
  readonly quality: number;
}

export interface RegionRequest {
  /** In whole pixels of the decoded image. */
  readonly region: ImageSize & { readonly x: number; readonly y: number };
  readonly outputSize: ImageSize;
  /** Relative to the document directory. */
  readonly outputPath: string;
  /** WebP quality in [0, 1]. */
  readonly quality: number;
}

/** An upright bitmap, which holds 4 bytes a pixel until it is released. */
export interface DecodedImage extends ImageSize {
  /** Writes a region as a WebP file, which keeps transparency. */
  saveRegion(request: RegionRequest): Promise<void>;
  release(): void;
}

export interface ImageProcessor {
  /** Rejects when the source cannot be decoded. */
  decodeImage(sourceUri: string): Promise<DecodedImage>;
  /** Writes an upright JPEG with no EXIF metadata. Rejects when the source cannot be decoded. */
  resizeImage(request: ResizeRequest): Promise<ImageSize>;
}
