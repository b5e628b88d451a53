import { saveRegeneratedSummary } from '../database/visitSummaries';
import { createDeviceSummary } from './createDeviceSummary';
import type { Services } from './Services';

/**
 * Regenerates a finished visit's summary after its clips or notes changed. The user's edits and
 * deletions persist. Does nothing for an active or deleted visit.
 */
export function refreshSummary(
  services: Pick<Services, 'database' | 'platform' | 'i18n'>,
  visitId: string,
): Promise<void> {
  return saveRegeneratedSummary(services.database, visitId, (record) =>
    createDeviceSummary(services, record),
  );
}
