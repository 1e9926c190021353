import { sample, type Random } from '../random';

export const shuffled = <Item>(items: readonly Item[], random: Random): Item[] => sample(items, items.length, random);

/** Those that pass come first, and each group keeps its order. */
export function preferring<Item>(items: readonly Item[], isPreferred: (item: Item) => boolean): Item[] {
  return [...items.filter(isPreferred), ...items.filter((item) => !isPreferred(item))];
}

/** The first thing that `attempt` makes of an item. Later items are never tried. */
export function firstOf<Item, Result>(
  items: Iterable<Item>,
  attempt: (item: Item) => Result | undefined,
): Result | undefined {
  for (const item of items) {
    const result = attempt(item);
    if (result !== undefined) return result;
  }
  return undefined;
}

/** Up to `count` items, in order, each of which fits with those before it. */
export function gather<Item>(
  items: Iterable<Item>,
  count: number,
  fits: (item: Item, gathered: Item[]) => boolean,
): Item[] {
  const gathered: Item[] = [];
  for (const item of items) {
    if (gathered.length >= count) break;
    if (fits(item, gathered)) gathered.push(item);
  }
  return gathered;
}

/**
 * The items in their order, but for those that move so that no key comes twice running, where that can be helped.
 * `lastKey` is that of whatever stands before them.
 */
export function spreadOut<Item>(items: readonly Item[], keyOf: (item: Item) => string, lastKey?: string): Item[] {
  const keys = items.map(keyOf);
  const isCrowded = (key: string): boolean => keys.filter((other) => other === key).length * 2 > keys.length;
  const free = keys.filter((key) => key !== lastKey);
  const key = free.find(isCrowded) ?? free[0] ?? keys[0];
  if (key === undefined) return [];
  const rest = [...items];
  return [...rest.splice(keys.indexOf(key), 1), ...spreadOut(rest, keyOf, key)];
}
