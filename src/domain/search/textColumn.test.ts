import fc from 'fast-check';

import { buildTextColumn, filterBySubstring } from './textColumn';

test('selects the same texts as String.prototype.includes', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '가'), maxLength: 4 });
  fc.assert(
    fc.property(fc.array(textArbitrary), textArbitrary, (texts, substring) => {
      expect(filterBySubstring(texts, buildTextColumn(texts), substring)).toEqual(
        texts.filter((text) => text.includes(substring)),
      );
    }),
  );
});
