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

export interface ImageProcessor {
  /** Writes an upright JPEG with no EXIF metadata. Rejects when the source cannot be decoded. */
  resizeImage(request: ResizeRequest): Promise<ImageSize>;
}
