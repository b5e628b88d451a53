import { Q, type Database } from '@nozbe/watermelondb';
import isDeepEqual from 'fast-deep-equal';
import { of, type Observable } from 'rxjs';

import { BUILT_IN_TEMPLATES } from '../domain/template/builtInTemplates';
import type { CustomTemplate, Question, Template } from '../domain/template/template';
import {
  hasSharedWording,
  moveItem,
  removeBlankCheckpoints,
  trimLocalizedText,
  type MoveOffset,
} from '../domain/template/templateEdits';
import { generateId } from './generateId';
import { commitOperations, prepareCreate, prepareDelete, prepareUpdate } from './operations';
import { getEntities, observeEntity, observeQuery } from './queries';
import { templatesTable } from './tables';
import { updateEntity, writeForEntity, writeOperations, type Changes } from './writers';

export type TemplateContent = Omit<Template, 'id' | 'isBuiltIn'>;

/** Returns the user's templates in the user's order; built-in templates are not rows. */
export function getCustomTemplates(database: Database): Promise<CustomTemplate[]> {
  return getEntities(database, templatesTable, Q.sortBy('sort_index'));
}

export function observeCustomTemplates(database: Database): Observable<CustomTemplate[]> {
  return observeQuery(database, [templatesTable], () => getCustomTemplates(database));
}

/** Emits the built-in or custom template that has `id`, or null. */
export function observeTemplate(database: Database, id: string): Observable<Template | null> {
  const builtInTemplate = BUILT_IN_TEMPLATES.find((template) => template.id === id);
  return builtInTemplate ? of(builtInTemplate) : observeEntity(database, templatesTable, id);
}

/** Appends a custom template. Item ids are kept, so answers and ticks also apply to a duplicate. */
export function createTemplate(
  database: Database,
  content: TemplateContent,
): Promise<CustomTemplate> {
  return database.write(async () => {
    const lastTemplate = (await getCustomTemplates(database)).at(-1);
    const template = {
      ...content,
      id: generateId(),
      checkpoints: removeBlankCheckpoints(content.checkpoints),
      isBuiltIn: false,
      sortIndex: lastTemplate ? lastTemplate.sortIndex + 1 : 0,
    };
    await commitOperations(database, [prepareCreate(templatesTable, template)]);
    return template;
  });
}

export function updateTemplate(
  database: Database,
  id: string,
  changes: Changes<CustomTemplate>,
): Promise<void> {
  return updateEntity(database, templatesTable, id, changes);
}

export function moveTemplate(database: Database, id: string, offset: MoveOffset): Promise<void> {
  return database.write(async () => {
    const operations = moveItem(await getCustomTemplates(database), id, offset).map(
      (template, sortIndex) => prepareUpdate(templatesTable, { ...template, sortIndex }),
    );
    await commitOperations(database, operations);
  });
}

export function deleteTemplate(database: Database, id: string): Promise<void> {
  return writeOperations(database, [prepareDelete(templatesTable, id)]);
}

/** Deletes the row only while it still equals `template`. */
export function deleteUnchangedTemplate(
  database: Database,
  template: CustomTemplate,
): Promise<void> {
  return writeForEntity(database, templatesTable, template.id, (storedTemplate) =>
    isDeepEqual(storedTemplate, template) ? [prepareDelete(templatesTable, template.id)] : [],
  );
}

/**
 * Replaces the question that has `questionId`, or appends one. A question reworded in every
 * language gets a new id, so that an answer to the previous wording is never listed under it.
 */
export function saveQuestion(
  database: Database,
  templateId: string,
  content: Omit<Question, 'id'>,
  questionId?: string,
): Promise<void> {
  const text = trimLocalizedText(content.text);
  const newQuestion = { id: generateId(), text, termKinds: content.termKinds };
  const replaceQuestion = (question: Question) =>
    hasSharedWording(question.text, text) ? { ...newQuestion, id: question.id } : newQuestion;

  return updateTemplate(database, templateId, ({ questions }) => ({
    questions: questions.some(({ id }) => id === questionId)
      ? questions.map((item) => (item.id === questionId ? replaceQuestion(item) : item))
      : [...questions, newQuestion],
  }));
}

export function deleteQuestion(
  database: Database,
  templateId: string,
  questionId: string,
): Promise<void> {
  return updateTemplate(database, templateId, ({ questions }) => ({
    questions: questions.filter(({ id }) => id !== questionId),
  }));
}
