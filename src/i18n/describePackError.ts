import type { TFunction } from 'i18next';

import {
  MAX_PACK_MEGABYTES,
  MAX_PLAN_MEGABYTES,
  MAX_PLAN_MEGAPIXELS,
  MAX_ROW_COUNT,
} from '../domain/pack/pack';
import type { PackError } from '../domain/pack/PackError';

/** Returns the cause, after a line with the position in the file when the error has one. */
export function describePackError(t: TFunction, { code, details }: PackError): string {
  const cause = t(`packErrors.causes.${code}`, {
    subject: details.subject,
    maxPackMegabytes: MAX_PACK_MEGABYTES,
    maxPlanMegabytes: MAX_PLAN_MEGABYTES,
    maxPlanMegapixels: MAX_PLAN_MEGAPIXELS,
    maxRowCount: MAX_ROW_COUNT,
  });
  return details.position
    ? `${t('packErrors.position', { ...details.position })}\n${cause}`
    : cause;
}
