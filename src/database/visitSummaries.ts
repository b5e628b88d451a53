import type { Database } from '@nozbe/watermelondb';

import {
  mergeSummary,
  planFollowUpChanges,
  type SummaryDraft,
} from '../domain/summary/mergeSummary';
import type { Timestamp } from '../domain/time/time';
import type { VisitRecord } from '../domain/visit/visitRecord';
import { generateId } from './generateId';
import { commitOperations, type Operation, prepareCreate, prepareDelete } from './operations';
import { followUpsTable } from './tables';
import { getVisitRecord } from './visitRecords';
import { prepareVisitUpdate } from './visits';

/** Runs inside the writer, so that no edit or transcript commits between its read and its write. */
type CreateDraft = (record: VisitRecord) => SummaryDraft;

async function prepareSummaryUpdate(
  database: Database,
  { visit, followUps }: VisitRecord,
  draft: SummaryDraft,
  finishedAt?: Timestamp,
): Promise<Operation[]> {
  const { dismissedSourceKeys } = visit;
  const summary = mergeSummary(visit.summary, draft, dismissedSourceKeys);
  const { additions, deletedIds } = planFollowUpChanges(
    followUps,
    draft.followUps,
    dismissedSourceKeys,
  );
  return [
    ...(await prepareVisitUpdate(database, visit, { status: 'finished', finishedAt, summary })),
    ...deletedIds.map((id) => prepareDelete(followUpsTable, id)),
    ...additions.map((item, index) =>
      prepareCreate(followUpsTable, {
        ...item,
        id: generateId(),
        visitId: visit.id,
        dueDate: null,
        isDone: false,
        isEdited: false,
        // Distinct timestamps preserve the spoken order.
        createdAt: draft.generatedAt + index,
      }),
    ),
  ];
}

/** Finishes the visit and saves its summary in one batch. Does nothing unless it is active. */
export function saveFinishedVisit(
  database: Database,
  visitId: string,
  finishedAt: Timestamp,
  createDraft: CreateDraft,
): Promise<void> {
  return database.write(async () => {
    const record = await getVisitRecord(database, visitId);
    if (record?.visit.status !== 'active') return;
    await commitOperations(
      database,
      await prepareSummaryUpdate(database, record, createDraft(record), finishedAt),
    );
  });
}

/** Does nothing unless the visit is finished. */
export function saveRegeneratedSummary(
  database: Database,
  visitId: string,
  createDraft: CreateDraft,
): Promise<void> {
  return database.write(async () => {
    const record = await getVisitRecord(database, visitId);
    if (record?.visit.status !== 'finished') return;
    await commitOperations(
      database,
      await prepareSummaryUpdate(database, record, createDraft(record)),
    );
  });
}
