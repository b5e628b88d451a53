import { en } from './en';
import { ko } from './ko';

const PLACEHOLDER_NAME = /(?<=\{\{)\w+/g;

/** Returns `key name` for each placeholder. Korean has no `_one` plural forms. */
function listPlaceholders(node, key = '') {
  if (typeof node !== 'string') {
    return Object.entries(node).flatMap(([name, child]) =>
      listPlaceholders(child, `${key}.${name}`),
    );
  }
  const names = key.endsWith('_one') ? [] : new Set(node.match(PLACEHOLDER_NAME));
  return [...names].map((name) => `${key} ${name}`);
}

test('each Korean message has the placeholders of its English message', () => {
  expect(listPlaceholders(ko).sort()).toEqual(listPlaceholders(en).sort());
});
