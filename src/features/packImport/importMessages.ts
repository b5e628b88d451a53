import type { TFunction } from 'i18next';

import { MAX_PACK_MEGABYTES, MAX_PLAN_MEGABYTES, MAX_ROW_COUNT } from '../../domain/pack/pack';
import type { PackError } from '../../domain/pack/PackError';
import type { ImportResult } from '../../services/importPack';

export function formatPackError(t: TFunction, { code, details }: PackError): string {
  const cause = t(`packImport.errors.${code}`, {
    subject: details.subject,
    maxPackMegabytes: MAX_PACK_MEGABYTES,
    maxPlanMegabytes: MAX_PLAN_MEGABYTES,
    maxRowCount: MAX_ROW_COUNT,
  });
  const message = `${cause} ${t('packImport.failure.unchanged')}`;
  if (!details.position) return message;
  return `${t('packImport.failure.position', { ...details.position })}\n${message}`;
}

export function formatImportResult(
  t: TFunction,
  { isReimport, addedCount, updatedCount }: ImportResult,
): string {
  if (!isReimport) return t('packImport.result.imported', { count: addedCount });
  if (addedCount + updatedCount === 0) return t('packImport.result.unchanged');
  return t('packImport.result.merged', { addedCount, updatedCount });
}
