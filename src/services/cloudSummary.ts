import { BehaviorSubject } from 'rxjs';

import { claimPendingRequest, observeReadyVisitIds } from '../database/cloudSummaryRequests';
import { getSettings } from '../database/settings';
import { getVisitRecord } from '../database/visitRecords';
import { saveRegeneratedSummary } from '../database/visitSummaries';
import { assignSourceKeys } from '../domain/summary/assignSourceKeys';
import { buildSummaryRequest, hashSummaryRequest } from '../domain/summary/buildSummaryRequest';
import type { SummaryDraft } from '../domain/summary/mergeSummary';
import { hasSummaryContent, type SummaryResponse } from '../domain/summary/summaryContract';
import type { VisitRecord } from '../domain/visit/visitRecord';
import { getInterfaceLanguage } from '../i18n';
import { createDeviceSummary } from './createDeviceSummary';
import type { Services } from './Services';

type Dependencies = Pick<Services, 'database' | 'platform' | 'i18n'>;
type CloudResult = SummaryResponse & { readonly requestHash: string };

export interface CloudSummary {
  /** The visits whose request is in flight. */
  readonly requestingVisitIds: BehaviorSubject<readonly string[]>;
  /** Sends each request that Finish visit scheduled, once the visit's clips are done. */
  watchPendingRequests(): void;
  /** Sends one request now. Saves the device summary when it fails or cloud summary is off. */
  regenerateSummary(visitId: string): Promise<void>;
}

/** Resolves with null when cloud summary is off, the visit has no text or the request fails. */
async function fetchCloudResult(
  { database, platform, i18n }: Dependencies,
  visitId: string,
): Promise<CloudResult | null> {
  const record = await getVisitRecord(database, visitId);
  const { isCloudSummaryEnabled, backendUrl } = await getSettings(database);
  if (!record || !isCloudSummaryEnabled) return null;
  const request = buildSummaryRequest(record, getInterfaceLanguage(i18n));
  if (!hasSummaryContent(request)) return null;
  try {
    if (await platform.network.isOnline()) {
      const response = await platform.summaryService.summarize(request, backendUrl);
      return { ...response, requestHash: hashSummaryRequest(request) };
    }
  } catch (error) {
    platform.logger.logError('The cloud summary request failed', error);
  }
  platform.toaster.showToast(i18n.t('cloudSummary.unavailable'), 'neutral');
  return null;
}

function createCloudDraft(
  result: CloudResult,
  deviceDraft: SummaryDraft,
  { visit, followUps }: VisitRecord,
): SummaryDraft {
  const keyPoints = visit.summary?.keyPoints ?? [];
  const knownFollowUps = [...deviceDraft.followUps, ...followUps];
  const dueDatesByKey = new Map(knownFollowUps.map((item) => [item.sourceKey, item.dueDate]));
  return {
    text: result.summary,
    keyPoints: assignSourceKeys(result.keyPoints, [...keyPoints, ...deviceDraft.keyPoints]),
    followUps: assignSourceKeys(result.followUps, [...followUps, ...deviceDraft.followUps]).map(
      (item) => ({ ...item, dueDate: dueDatesByKey.get(item.sourceKey) ?? null }),
    ),
    source: 'cloud',
    requestHash: result.requestHash,
    generatedAt: deviceDraft.generatedAt,
  };
}

export function createCloudSummary(dependencies: Dependencies): CloudSummary {
  const { database, platform } = dependencies;
  const requestingVisitIds = new BehaviorSubject<readonly string[]>([]);

  function logDatabaseError(error: unknown) {
    platform.logger.logError('Cloud summary failed to access the database', error);
  }

  async function sendRequest(visitId: string) {
    if (requestingVisitIds.value.includes(visitId)) return;
    requestingVisitIds.next([...requestingVisitIds.value, visitId]);
    try {
      const result = await fetchCloudResult(dependencies, visitId);
      await saveRegeneratedSummary(database, visitId, (record) => {
        const deviceDraft = createDeviceSummary(dependencies, record);
        return result ? createCloudDraft(result, deviceDraft, record) : deviceDraft;
      });
    } finally {
      requestingVisitIds.next(requestingVisitIds.value.filter((id) => id !== visitId));
    }
  }

  /** The claim commits first, so a process kill can lose the request but never repeat it. */
  async function sendPendingRequest(visitId: string) {
    if (await claimPendingRequest(database, visitId)) await sendRequest(visitId);
  }

  return {
    requestingVisitIds,
    watchPendingRequests() {
      observeReadyVisitIds(database).subscribe({
        next(visitIds) {
          for (const visitId of visitIds) sendPendingRequest(visitId).catch(logDatabaseError);
        },
        error: logDatabaseError,
      });
    },
    async regenerateSummary(visitId) {
      await claimPendingRequest(database, visitId);
      await sendRequest(visitId);
    },
  };
}
