import { saveRegeneratedSummary } from '../database/visitSummaries';
import { createDeviceSummary } from './createDeviceSummary';
import type { Services } from './Services';

/**
 * Regenerates a visit's terms and, once it is finished, its device summary. The user's edits and
 * deletions persist. A cloud summary stays until the user regenerates it.
 */
export function refreshSummary(
  services: Pick<Services, 'database' | 'platform' | 'i18n'>,
  visitId: string,
): Promise<void> {
  return saveRegeneratedSummary(services.database, visitId, (record) =>
    record.visit.summary?.source === 'cloud' ? null : createDeviceSummary(services, record),
  );
}
