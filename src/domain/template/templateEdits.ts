import { LANGUAGES, type Language, type LocalizedText } from '../language/language';
import type { Checkpoint, Template } from './template';

export type MoveOffset = -1 | 1;

/** Swaps the item that has `id` with its neighbour. Returns `items` when either does not exist. */
export function moveItem<Item extends { readonly id: string }>(
  items: readonly Item[],
  id: string,
  offset: MoveOffset,
): readonly Item[] {
  const index = items.findIndex((item) => item.id === id);
  const item = items[index];
  const neighbour = items[index + offset];
  if (!item || !neighbour) return items;
  const movedItems = [...items];
  movedItems[index] = neighbour;
  movedItems[index + offset] = item;
  return movedItems;
}

export function listMissingLanguages(text: LocalizedText): Language[] {
  return LANGUAGES.filter((language) => !text[language]?.trim());
}

/** Omits blank entries, so that getLocalizedText falls back to another language. */
export function trimLocalizedText(text: LocalizedText): LocalizedText {
  const entries = LANGUAGES.map((language) => [language, text[language]?.trim()] as const);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** True when the texts are identical in at least one language. */
export function hasSharedWording(first: LocalizedText, second: LocalizedText): boolean {
  return LANGUAGES.some((language) => first[language] && first[language] === second[language]);
}

/** The editor saves labels as they are typed, so a stored checkpoint can be blank. */
export function removeBlankCheckpoints(checkpoints: readonly Checkpoint[]): Checkpoint[] {
  return checkpoints.filter(({ label }) => listMissingLanguages(label).length < LANGUAGES.length);
}

/** Returns the copy that a visit stores, which later edits of the template do not affect. */
export function createTemplateSnapshot(template: Template): Template {
  const { id, industry, title, questions, isBuiltIn } = template;
  const checkpoints = removeBlankCheckpoints(template.checkpoints);
  return { id, industry, title, questions, checkpoints, isBuiltIn };
}
