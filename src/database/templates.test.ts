import { createTestContext } from '../../test/createTestContext';
import { createTestVisit } from '../../test/factories/records';
import { getBuiltInTemplate } from '../domain/template/builtInTemplates';
import { getEntity } from './queries';
import { visitsTable } from './tables';
import {
  createTemplate,
  deleteTemplate,
  deleteUnchangedTemplate,
  getCustomTemplates,
  moveTemplate,
  saveQuestion,
} from './templates';

const ROBOTS_TEMPLATE = getBuiltInTemplate('robots');
const [FIRST_QUESTION] = ROBOTS_TEMPLATE.questions;

async function createTemplateContext() {
  const { database } = await createTestContext();
  return { database, template: await createTemplate(database, ROBOTS_TEMPLATE) };
}

test('stores the order of templates', async () => {
  const { database, template } = await createTemplateContext();
  const secondTemplate = await createTemplate(database, ROBOTS_TEMPLATE);

  await moveTemplate(database, secondTemplate.id, -1);

  const templates = await getCustomTemplates(database);
  expect(templates.map(({ id }) => id)).toEqual([secondTemplate.id, template.id]);
});

test('leaves a past visit unchanged when its template is edited and deleted', async () => {
  const { database, template } = await createTemplateContext();
  const visit = await createTestVisit(database, { status: 'finished', template });

  await saveQuestion(
    database,
    template.id,
    { text: { en: 'New?' }, termKinds: [] },
    FIRST_QUESTION.id,
  );
  await deleteTemplate(database, template.id);

  expect((await getEntity(database, visitsTable, visit.id)).template).toEqual(template);
});

test.each([
  ['keeps the id of a corrected question', { ...FIRST_QUESTION.text, zh: '负载？' }, true],
  ['replaces the id of a question reworded in every language', { en: 'Weight?' }, false],
])('%s', async (_, text, isSameId) => {
  const { database, template } = await createTemplateContext();

  await saveQuestion(database, template.id, { text, termKinds: [] }, FIRST_QUESTION.id);

  const [{ questions }] = await getCustomTemplates(database);
  expect(questions[0].text).toEqual(text);
  expect(questions[0].id === FIRST_QUESTION.id).toBe(isSameId);
});

test('deleteUnchangedTemplate deletes a template without edits', async () => {
  const { database, template } = await createTemplateContext();

  await deleteUnchangedTemplate(database, template);

  expect(await getCustomTemplates(database)).toEqual([]);
});

test('deleteUnchangedTemplate keeps an edited template', async () => {
  const { database, template } = await createTemplateContext();
  await saveQuestion(database, template.id, { text: { en: 'Capacity?' }, termKinds: [] });

  await deleteUnchangedTemplate(database, template);

  expect(await getCustomTemplates(database)).toHaveLength(1);
});
