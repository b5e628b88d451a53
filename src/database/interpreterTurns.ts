import { Q, type Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { InterpreterTurn } from '../domain/interpreter/interpreterTurn';
import { getEntities, observeQuery } from './queries';
import { interpreterTurnsTable } from './tables';
import { createEntity } from './writers';

/** Oldest first. */
export function getVisitInterpreterTurns(
  database: Database,
  visitId: string,
): Promise<InterpreterTurn[]> {
  return getEntities(
    database,
    interpreterTurnsTable,
    Q.where('visit_id', visitId),
    Q.sortBy('spoken_at'),
  );
}

export function observeVisitInterpreterTurns(
  database: Database,
  visitId: string,
): Observable<InterpreterTurn[]> {
  return observeQuery(database, [interpreterTurnsTable], () =>
    getVisitInterpreterTurns(database, visitId),
  );
}

export function createInterpreterTurn(
  database: Database,
  fields: Omit<InterpreterTurn, 'id'>,
): Promise<InterpreterTurn> {
  return createEntity(database, interpreterTurnsTable, fields);
}
