import type { Database } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';

import type { Template } from '../domain/template/template';
import { getEntities, observeEntities } from './queries';
import { templatesTable } from './tables';
import { createEntity, updateEntity, type Changes } from './writers';

/** Returns the user's templates; built-in templates are not rows. */
export function getCustomTemplates(database: Database): Promise<Template[]> {
  return getEntities(database, templatesTable);
}

export function observeCustomTemplates(database: Database): Observable<Template[]> {
  return observeEntities(database, templatesTable);
}

export function createTemplate(
  database: Database,
  fields: Omit<Template, 'id'>,
): Promise<Template> {
  return createEntity(database, templatesTable, fields);
}

export function updateTemplate(
  database: Database,
  id: string,
  changes: Changes<Template>,
): Promise<void> {
  return updateEntity(database, templatesTable, id, changes);
}
