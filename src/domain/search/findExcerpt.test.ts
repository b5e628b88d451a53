import fc from 'fast-check';

import { buildClip, buildVisit } from '../../../test/factories/entities';
import { findExcerpt } from './findExcerpt';

function buildRecord(notes, ...clips) {
  return {
    visit: buildVisit({ notes }),
    clips: clips.map(buildClip),
    turns: [],
    followUps: [],
    contacts: [],
  };
}

test('returns null when no text contains a term', () => {
  expect(findExcerpt(buildRecord('Friendly staff'), ['hengli'])).toBeNull();
});

test('prefers the text that contains the most terms', () => {
  const record = buildRecord('Encoder price is high', { translation: 'The price is 850 yuan.' });

  expect(findExcerpt(record, ['price', 'encoder'])).toEqual({
    source: 'notes',
    text: 'Encoder price is high',
  });
});

test('starts a long text at a word boundary before the match', () => {
  const record = buildRecord('They showed several older models,\nand then the new Müller gearbox.');

  expect(findExcerpt(record, ['muller']).text).toBe('…and then the new Müller gearbox.');
});

test('truncates a text without spaces on both sides', () => {
  const transcript = `${'很'.repeat(200)}起订量${'好'.repeat(200)}`;

  expect(findExcerpt(buildRecord('', { transcript }), ['起订量']).text).toMatch(/^…很+起订量好+…$/);
});

test('contains the match and splits no surrogate pair, for any surrounding text', () => {
  const context = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(context, context, (prefix, suffix) => {
      const { text } = findExcerpt(buildRecord(`${prefix} EtherCAT ${suffix}`), ['ethercat']);

      expect(text).toContain('EtherCAT');
      expect(text.isWellFormed()).toBe(true);
    }),
  );
});
