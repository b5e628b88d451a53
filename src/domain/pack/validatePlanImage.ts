import { imageDimensionsFromData } from 'image-dimensions';

import type { PlanSize } from '../show/hall';
import {
  BYTES_PER_MEGABYTE,
  MAX_PLAN_MEGABYTES,
  MAX_PLAN_MEGAPIXELS,
  type PlanImage,
} from './pack';
import { PackError, type PackErrorDetails } from './PackError';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

export function assertPlanByteCount(byteCount: number, errorDetails: PackErrorDetails): void {
  if (byteCount > MAX_PLAN_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new PackError('planTooLarge', errorDetails);
  }
}

export function assertPlanResolution(size: PlanSize, errorDetails: PackErrorDetails): void {
  if (size.widthPx * size.heightPx > MAX_PLAN_MEGAPIXELS * PIXELS_PER_MEGAPIXEL) {
    throw new PackError('planResolutionTooHigh', errorDetails);
  }
}

/** Checks the size and the header, so that an image too large for memory is never decoded. */
export function validatePlanImage(bytes: Uint8Array, errorDetails: PackErrorDetails): PlanImage {
  assertPlanByteCount(bytes.length, errorDetails);
  const header = imageDimensionsFromData(bytes);
  if (!header?.width || !header.height) throw new PackError('invalidPlan', errorDetails);
  const size = { widthPx: header.width, heightPx: header.height };
  assertPlanResolution(size, errorDetails);
  return { bytes, extension: header.type, ...size };
}
