import fc from 'fast-check';

import { BUILT_IN_TEMPLATES } from '../template/builtInTemplates';
import { selectTemplate } from '../template/selectTemplate';
import {
  buildFormValues,
  exhibitorDetailsSchema,
  splitCategories,
  toggleCategory,
} from './exhibitorDetails';

test('splits categories at Latin and CJK separators, without blanks or duplicates', () => {
  expect(splitCategories(' Motors,, 电机，减速机、Motors; ')).toEqual(['Motors', '电机', '减速机']);
});

test('toggles one category and keeps the others', () => {
  expect(toggleCategory('Pumps', 'Motors')).toBe('Pumps, Motors');
  expect(toggleCategory('Motors, Pumps', 'Motors')).toBe('Pumps');
});

test.each(BUILT_IN_TEMPLATES)('selects the $industry template from its title', (template) => {
  for (const title of Object.values(template.title)) {
    expect(selectTemplate(splitCategories(title)).industry).toBe(template.industry);
  }
});

test('leaves the details unchanged when the form is saved without edits', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'a电 ,、') });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, categories) => {
      const details = exhibitorDetailsSchema.parse({
        ...buildFormValues({ name: `A${text}`, hallName: text, boothCode: text }),
        categories,
      });
      expect(exhibitorDetailsSchema.parse(buildFormValues(details))).toEqual(details);
    }),
  );
});
