import { fromBase64any } from '@exodus/bytes/base64.js';
import { imageDimensionsFromData } from 'image-dimensions';

import { BYTES_PER_MEGABYTE, MAX_PLAN_MEGABYTES, type PlanImage } from './pack';
import { PackError, type PackPath } from './PackError';

const DATA_URI_PREFIX = /^data:[^,]*,/;

/** Accepts plain, URL-safe or line-wrapped base64, and data URIs. */
export function decodePlanImage(base64: string, hallName: string, path: PackPath): PlanImage {
  const errorDetails = { path, subject: hallName };
  let bytes: Uint8Array;
  try {
    bytes = fromBase64any(base64.replace(/\s+/g, '').replace(DATA_URI_PREFIX, ''));
  } catch (cause) {
    throw new PackError('invalidPlan', errorDetails, { cause });
  }
  if (bytes.length > MAX_PLAN_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new PackError('planTooLarge', errorDetails);
  }
  const header = imageDimensionsFromData(bytes);
  if (!header?.width || !header.height) throw new PackError('invalidPlan', errorDetails);
  return { bytes, extension: header.type, widthPx: header.width, heightPx: header.height };
}
