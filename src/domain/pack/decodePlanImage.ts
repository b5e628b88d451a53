import { fromBase64any } from '@exodus/bytes/base64.js';

import type { PlanImage } from './pack';
import { PackError, type PackPath } from './PackError';
import { validatePlanImage } from './validatePlanImage';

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
  return validatePlanImage(bytes, errorDetails);
}
