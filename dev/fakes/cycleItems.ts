/** Yields `items` in order, restarting at index 0 after the last one. */
export function* cycleItems<Item>(items: readonly [Item, ...Item[]]): Generator<Item, never> {
  while (true) yield* items;
}
