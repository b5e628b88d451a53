import fc from 'fast-check';

import { splitQuote, splitQuoteClause, truncateQuote } from './termQuote';

function buildQuote(prefix, words, suffix) {
  return {
    language: 'zh',
    sentence: prefix + words + suffix,
    startIndex: prefix.length,
    endIndex: prefix.length + words.length,
  } as const;
}

test('truncation bounds the context and preserves the words', () => {
  const context = fc.string({ maxLength: 100, size: 'max' });
  fc.assert(
    fc.property(context, context, (prefix, suffix) => {
      const quote = truncateQuote(buildQuote(prefix, '五十台', suffix));
      expect(splitQuote(quote)[1]).toBe('五十台');
      expect(quote.sentence.length).toBeLessThan(50);
    }),
  );
});

test('a thousands separator does not end a clause', () => {
  const quote = buildQuote('Well, for 1,000 units it is ', '$5', ' each, plus tax.');

  expect(splitQuoteClause(quote)).toEqual(['for 1,000 units it is ', '$5', ' each']);
});
