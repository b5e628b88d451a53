import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { InterpreterTurn, TurnContent } from '../domain/interpreter/interpreterTurn';
import {
  commitOperations,
  type Operation,
  prepareCreate,
  prepareDeleteWhere,
  prepareUpdate,
} from './operations';
import { getEntity, observeEntities } from './queries';
import { interpreterTurnsTable } from './tables';
import { getVisit } from './visits';
import { updateEntity, writeForEntity } from './writers';

const UNATTACHED_CLAUSE = Q.where('visit_id', null);

/** Emits the unattached turns and those of `visitId`, newest first. */
export function observeTurnHistory(
  database: Database,
  visitId: string | null,
): Observable<InterpreterTurn[]> {
  return observeEntities(
    database,
    interpreterTurnsTable,
    Q.or(UNATTACHED_CLAUSE, Q.where('visit_id', visitId)),
    Q.sortBy('spoken_at', Q.desc),
  );
}

/** Inserts an unattached turn, or updates the turn with `content.id` and keeps its attachment. */
export function saveInterpreterTurn(
  database: Database,
  content: TurnContent,
): Promise<InterpreterTurn> {
  return database.write(async () => {
    const storedTurn = await getEntity(database, interpreterTurnsTable, content.id);
    const turn = { visitId: null, audioPath: null, ...storedTurn, ...content };
    const prepareWrite = storedTurn ? prepareUpdate : prepareCreate;
    await commitOperations(database, [prepareWrite(interpreterTurnsTable, turn)]);
    return turn;
  });
}

export function saveTurnTranslation(
  database: Database,
  id: string,
  translation: string,
): Promise<void> {
  return updateEntity(database, interpreterTurnsTable, id, { translation });
}

/** Commits nothing when no turn has `id`. Rejects when the visit does not exist. */
export function attachInterpreterTurn(
  database: Database,
  id: string,
  attachment: { readonly visitId: string; readonly audioPath: string | null },
  otherOperations: readonly Operation[] = [],
): Promise<void> {
  return writeForEntity(database, interpreterTurnsTable, id, async (turn) => {
    if (!(await getVisit(database, attachment.visitId))) {
      throw new Error(`Cannot attach turn ${id}: visitId ${attachment.visitId} does not exist`);
    }
    return [prepareUpdate(interpreterTurnsTable, { ...turn, ...attachment }), ...otherOperations];
  });
}

export function deleteUnattachedTurns(database: Database): Promise<void> {
  return database.write(async () =>
    commitOperations(
      database,
      await prepareDeleteWhere(database, interpreterTurnsTable, UNATTACHED_CLAUSE),
    ),
  );
}
