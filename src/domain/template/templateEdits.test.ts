import fc from 'fast-check';

import { moveItem } from './templateEdits';

test('moves an item by one index within bounds and loses none', () => {
  const idLists = fc.uniqueArray(fc.string(), { minLength: 1 });
  fc.assert(
    fc.property(idLists, fc.nat(), fc.constantFrom(-1, 1), (ids, seed, offset) => {
      const index = seed % ids.length;
      const items = ids.map((id) => ({ id }));

      const movedIds = moveItem(items, ids[index], offset).map(({ id }) => id);

      const expectedIndex = Math.min(Math.max(index + offset, 0), ids.length - 1);
      expect(movedIds.indexOf(ids[index])).toBe(expectedIndex);
      expect([...movedIds].sort()).toEqual([...ids].sort());
    }),
  );
});
