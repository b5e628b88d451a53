import type { Database } from '@nozbe/watermelondb';

import type { FollowUp } from '../domain/followUp/followUp';
import type { KeyPoint } from '../domain/summary/summary';
import type { Visit } from '../domain/visit/visit';
import { prepareCreate, prepareDelete, prepareUpdate } from './operations';
import { getEntity } from './queries';
import { followUpsTable, visitsTable } from './tables';
import { updateVisit } from './visits';
import { writeForEntity } from './writers';

// Each function records that the change is the user's, so that regeneration does not undo it.

function appendDismissedKey(visit: Visit, sourceKey: string | null | undefined): readonly string[] {
  return sourceKey ? [...visit.dismissedSourceKeys, sourceKey] : visit.dismissedSourceKeys;
}

export function saveSummaryText(database: Database, visitId: string, text: string): Promise<void> {
  return updateVisit(database, visitId, ({ summary }) => ({
    summary: summary && { ...summary, text, isTextEdited: true },
  }));
}

/** Appends the key point when the summary has none with `id`. */
export function saveKeyPoint(
  database: Database,
  visitId: string,
  { id, text }: Pick<KeyPoint, 'id' | 'text'>,
): Promise<void> {
  return updateVisit(database, visitId, ({ summary }) => {
    if (!summary) return {};
    const keyPointsById = new Map(summary.keyPoints.map((keyPoint) => [keyPoint.id, keyPoint]));
    const sourceKey = keyPointsById.get(id)?.sourceKey ?? null;
    keyPointsById.set(id, { id, text, sourceKey, isEdited: true });
    return { summary: { ...summary, keyPoints: [...keyPointsById.values()] } };
  });
}

export function deleteKeyPoint(
  database: Database,
  visitId: string,
  keyPointId: string,
): Promise<void> {
  return updateVisit(database, visitId, (visit) => {
    if (!visit.summary) return {};
    const { keyPoints } = visit.summary;
    return {
      summary: { ...visit.summary, keyPoints: keyPoints.filter(({ id }) => id !== keyPointId) },
      dismissedSourceKeys: appendDismissedKey(
        visit,
        keyPoints.find(({ id }) => id === keyPointId)?.sourceKey,
      ),
    };
  });
}

/** Inserts the follow-up when no row has `fields.id`; otherwise changes only its text. */
export function saveFollowUp(
  database: Database,
  fields: Pick<FollowUp, 'id' | 'visitId' | 'text' | 'createdAt'>,
): Promise<void> {
  return writeForEntity(database, visitsTable, fields.visitId, async () => {
    const current = await getEntity(database, followUpsTable, fields.id);
    return [
      current
        ? prepareUpdate(followUpsTable, { ...current, text: fields.text, isEdited: true })
        : prepareCreate(followUpsTable, {
            ...fields,
            dueDate: null,
            isDone: false,
            sourceKey: null,
            isEdited: true,
          }),
    ];
  });
}

export function deleteFollowUp(
  database: Database,
  visitId: string,
  followUpId: string,
): Promise<void> {
  return writeForEntity(database, visitsTable, visitId, async (visit) => {
    const followUp = await getEntity(database, followUpsTable, followUpId);
    const dismissedSourceKeys = appendDismissedKey(visit, followUp?.sourceKey);
    return [
      prepareDelete(followUpsTable, followUpId),
      prepareUpdate(visitsTable, { ...visit, dismissedSourceKeys }),
    ];
  });
}
