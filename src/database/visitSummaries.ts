import type { Database } from '@nozbe/watermelondb';

import {
  mergeSummary,
  planFollowUpChanges,
  type SummaryDraft,
} from '../domain/summary/mergeSummary';
import type { Timestamp } from '../domain/time/time';
import type { Visit } from '../domain/visit/visit';
import type { VisitRecord } from '../domain/visit/visitRecord';
import { generateId } from './generateId';
import { commitOperations, type Operation, prepareCreate, prepareDelete } from './operations';
import { getSettings } from './settings';
import { followUpsTable } from './tables';
import { prepareTermRegeneration } from './terms';
import { getVisitRecord } from './visitRecords';
import { prepareVisitUpdate } from './visits';

/**
 * Runs inside the writer, so that no edit or transcript commits between its read and its write.
 * Null keeps the stored summary.
 */
type CreateDraft = (record: VisitRecord) => SummaryDraft | null;

async function prepareSummaryUpdate(
  database: Database,
  { visit, followUps }: VisitRecord,
  draft: SummaryDraft,
): Promise<Operation[]> {
  const { dismissedSourceKeys } = visit;
  const summary = mergeSummary(visit.summary, draft, dismissedSourceKeys);
  const { additions, deletedIds } = planFollowUpChanges(
    followUps,
    draft.followUps,
    dismissedSourceKeys,
  );
  return [
    ...(await prepareVisitUpdate(database, visit, { status: 'finished', summary })),
    ...deletedIds.map((id) => prepareDelete(followUpsTable, id)),
    ...additions.map((item, index) =>
      prepareCreate(followUpsTable, {
        ...item,
        id: generateId(),
        visitId: visit.id,
        isDone: false,
        isEdited: false,
        // Distinct timestamps preserve the spoken order.
        createdAt: draft.generatedAt + index,
      }),
    ),
  ];
}

async function commitRegeneration(
  database: Database,
  record: VisitRecord,
  createDraft: CreateDraft,
  changes: Partial<Pick<Visit, 'finishedAt' | 'isCloudSummaryPending'>> = {},
): Promise<void> {
  const { terms, operations } = await prepareTermRegeneration(database, record);
  const draft = createDraft({ ...record, terms });
  const visit = { ...record.visit, ...changes };
  const summaryOperations = draft
    ? await prepareSummaryUpdate(database, { ...record, visit }, draft)
    : [];
  await commitOperations(database, [...operations, ...summaryOperations]);
}

/**
 * In one batch, finishes the visit, saves its terms and summary, and schedules the cloud request
 * when cloud summary is on. Does nothing unless the visit is active.
 */
export function saveFinishedVisit(
  database: Database,
  visitId: string,
  finishedAt: Timestamp,
  createDraft: (record: VisitRecord) => SummaryDraft,
): Promise<void> {
  return database.write(async () => {
    const record = await getVisitRecord(database, visitId);
    if (record?.visit.status !== 'active') return;
    const { isCloudSummaryEnabled } = await getSettings(database);
    await commitRegeneration(database, record, createDraft, {
      finishedAt,
      isCloudSummaryPending: isCloudSummaryEnabled,
    });
  });
}

/** Regenerates the visit's terms and, when it is finished, its summary. */
export function saveRegeneratedSummary(
  database: Database,
  visitId: string,
  createDraft: CreateDraft,
): Promise<void> {
  return database.write(async () => {
    const record = await getVisitRecord(database, visitId);
    if (!record) return;
    const isFinished = record.visit.status === 'finished';
    await commitRegeneration(database, record, isFinished ? createDraft : () => null);
  });
}
