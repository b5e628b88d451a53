import { INTERFACE_LANGUAGES, LANGUAGES } from '../language/language';
import { BUILT_IN_TEMPLATES } from './builtInTemplates';

describe.each(BUILT_IN_TEMPLATES)('$industry template', ({ title, questions, checkpoints }) => {
  test('has six to nine questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(6);
    expect(questions.length).toBeLessThanOrEqual(9);
  });

  test('has every question in all four languages', () => {
    expect(questions.filter(({ text }) => LANGUAGES.some((language) => !text[language]))).toEqual(
      [],
    );
  });

  test('has its title and checkpoints in both interface languages', () => {
    const labels = [title, ...checkpoints.map(({ label }) => label)];

    expect(
      labels.filter((label) => INTERFACE_LANGUAGES.some((language) => !label[language])),
    ).toEqual([]);
  });

  test('has unique question and checkpoint ids', () => {
    const ids = [...questions, ...checkpoints].map(({ id }) => id);

    expect(new Set(ids).size).toBe(ids.length);
  });

  test('asks for the unit price, lead time and certificates', () => {
    expect(questions.flatMap(({ termKinds }) => termKinds)).toEqual(
      expect.arrayContaining(['unitPrice', 'leadTime', 'certification']),
    );
  });
});
