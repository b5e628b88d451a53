import type { InterfaceLanguage } from '../language/language';
import type { VisitRecord } from '../visit/visitRecord';
import { buildSummaryRequest, hashSummaryRequest } from './buildSummaryRequest';
import { hasSummaryContent } from './summaryContract';

/**
 * `outdated` is a cloud summary whose input has changed. `waiting` and `eligible` are device
 * summaries: the first has a pending cloud request, and the user can request one for the second.
 */
export type SummaryStatus = 'device' | 'eligible' | 'waiting' | 'cloud' | 'outdated';

export function getSummaryStatus(
  record: VisitRecord,
  language: InterfaceLanguage,
  isCloudEnabled: boolean,
): SummaryStatus {
  const { summary, isCloudSummaryPending } = record.visit;
  const request = buildSummaryRequest(record, language);
  if (summary?.source === 'cloud') {
    return summary.requestHash === hashSummaryRequest(request) ? 'cloud' : 'outdated';
  }
  if (!isCloudEnabled || !hasSummaryContent(request)) return 'device';
  return isCloudSummaryPending ? 'waiting' : 'eligible';
}
