import type { TFunction } from 'i18next';

import type { VisitRecord } from '../domain/visit/visitRecord';

/** Returns the exhibitor's name, the name typed for a quick visit, or a placeholder. */
export function getCompanyName(
  { visit, exhibitor }: Pick<VisitRecord, 'visit' | 'exhibitor'>,
  t: TFunction,
): string {
  return exhibitor?.name ?? (visit.companyName.trim() || t('common.unnamedCompany'));
}
